import { sampleItems } from '../../dev/sampleItems.js';
import { localToday } from '../../src/domain/dates.js';
import { selectFeed } from '../../src/domain/feed/feed.js';
import { insertItems } from './backend.js';

/** Stores the demo's items, and gives the open ones in the feed's order. */
export const insertSamples = async () =>
  selectFeed(
    (await insertItems(sampleItems(localToday()))).filter(({ status }) => status === 'published'),
    { today: localToday() },
  );
