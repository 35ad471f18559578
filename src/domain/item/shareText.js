import { formatFullDay } from '../dates.js';

/** With `webUrl`, the link is the item's own page, which opens for someone without the app. */
export const shareText = ({ id, title, deadline, rolling, links }, webUrl) =>
  [
    title,
    deadline && `Deadline: ${formatFullDay(deadline)}`,
    rolling && 'Rolling deadline',
    webUrl ? `${webUrl}/opportunity/${id}` : links?.[0]?.url,
  ]
    .filter(Boolean)
    .join('\n');
