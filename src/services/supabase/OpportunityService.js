import { isInstant } from '../../domain/dates';
import { titleMatcher } from '../../domain/feed/search';
import { orNull, shaped } from '../../domain/shapes';
import { isItem, isItemList } from '../../domain/storage/storedShapes';
import { callAsGuest, callAsMember } from './connection/api';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

const cursorAt = (item, search) => ({
  p_after_deadline: item.deadline,
  p_after_start_date: item.startDate,
  p_after_published_at: item.publishedAt,
  p_after_id: item.id,
  p_after_related: !titleMatcher(search)(item),
});

export const OpportunityService = {
  /** The feed is the same for everyone, so it never waits for a session. */
  loadFeedPage: ({ today, view, category, organizer, search }, after) =>
    callAsGuest(
      (client) =>
        client.rpc('feed_page', {
          p_today: today,
          p_view: view,
          p_category: category,
          p_organizer: organizer,
          p_search: search || null,
          p_with_related: true,
          ...(after && cursorAt(after, search)),
        }),
      { expect: isItemList },
    ),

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
