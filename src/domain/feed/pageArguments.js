import { titleMatcher } from './search.js';

const cursorAt = (item, search) => ({
  p_after_deadline: item.deadline,
  p_after_start_date: item.startDate,
  p_after_published_at: item.publishedAt,
  p_after_id: item.id,
  p_after_related: !titleMatcher(search)(item),
});

/** feed_page's arguments for the page that follows the item `after`, or for the first. */
export const pageArguments = ({ today, view, category, organizer, search }, after) => ({
  p_today: today,
  p_view: view,
  p_category: category,
  p_organizer: organizer,
  p_search: search || null,
  p_with_related: true,
  ...(after && cursorAt(after, search)),
});
