import { pageArguments } from '../../../src/domain/feed/pageArguments.js';
import { guestClient } from '../../support/backend.js';
import { TODAY } from '../../support/items.js';
import { dataOf, readAllPages } from '../helpers.js';

export const guest = guestClient();

/** Every page for these criteria, asked for as the app does. */
export async function readFeed(criteria) {
  const loadPage = (after) =>
    dataOf(guest.rpc('feed_page', pageArguments({ today: TODAY, ...criteria }, after)));
  return (await readAllPages(loadPage)).flat();
}
