import { callAsMember, callAsGuest } from './connection/api';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export const OpportunityService = {
  /** The feed is the same for everyone, so it never waits for a session. */
  loadFeedPage: ({ today, category, search }, after) =>
    callAsGuest((client) =>
      client.rpc('feed_page', {
        p_today: today,
        p_category: category,
        p_search: search || null,
        p_after_deadline: after?.deadline,
        p_after_published_at: after?.publishedAt,
        p_after_id: after?.id,
      }),
    ),

  /** The item as that member (or a guest) may see it, or null. */
  async load(memberId, id) {
    if (!UUID.test(id)) return null;
    const build = (client) => client.rpc('get_opportunity', { p_id: id });
    return memberId ? callAsMember(memberId, build) : callAsGuest(build);
  },
};
