import { formatFullDay } from '../dates.js';

export const shareText = ({ title, deadline, links }) =>
  [title, deadline && `Deadline: ${formatFullDay(deadline)}`, links[0]?.url]
    .filter(Boolean)
    .join('\n');
