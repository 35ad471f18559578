import { isInstant } from '../../domain/dates';
import { pageArguments } from '../../domain/feed/pageArguments';
import { orNull, shaped } from '../../domain/shapes';
import { isItem, isItemList } from '../../domain/storage/storedShapes';
import { callAsGuest, callAsMember } from './connection/api';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export const OpportunityService = {
  /** The feed is the same for everyone, so it never waits for a session. */
  loadFeedPage: (criteria, after) =>
    callAsGuest((client) => client.rpc('feed_page', pageArguments(criteria, after)), {
      expect: isItemList,
    }),

  /** `{ count, countedAt }`: the open items published after `since`, and the server's time. */
  countNew: (today, since) =>
    callAsGuest((client) => client.rpc('count_new_items', { p_today: today, p_since: since }), {
      expect: shaped({ count: Number.isInteger, countedAt: isInstant }),
    }),

  /** The item as that member (or a guest) may see it, or null. */
  async load(memberId, id) {
    if (!UUID.test(id)) return null;
    const build = (client) => client.rpc('get_opportunity', { p_id: id });
    const options = { expect: orNull(isItem) };
    return memberId ? callAsMember(memberId, build, options) : callAsGuest(build, options);
  },
};
