// Words for changes that the server refused for good. A refusal is `{ kind, id, value, reason, title }`.
import { plural } from '../text.js';
import { TOO_MANY_FAVORITES } from './favorites.js';
import { APPLICATION_LIMITS } from './stages.js';

const nameOf = ({ title }) => (title ? `“${title}”` : 'An opportunity');

const SENTENCES = {
  unavailable: (first, count) =>
    count === 1
      ? `${nameOf(first)} is no longer available, so it wasn’t saved`
      : `${count} opportunities are no longer available, so they weren’t saved`,
  full: () => TOO_MANY_FAVORITES,
  unseenWork: (first, count) =>
    count === 1
      ? `${nameOf(first)} stays in Favorites, as you worked on it on another device`
      : `${count} opportunities stay in Favorites, as you worked on them on another device`,
  checklistFull: (first) =>
    `${nameOf(first)} has ${APPLICATION_LIMITS.steps} steps with those from another device, so no more fit`,
};

const notAccepted = (_, count) => `${plural(count, 'change')} couldn’t be saved`;

export function describeRefusals(refusals) {
  return [...new Set(refusals.map(({ reason }) => reason))]
    .map((reason) => {
      const alike = refusals.filter((refusal) => refusal.reason === reason);
      return (SENTENCES[reason] ?? notAccepted)(alike[0], new Set(alike.map(({ id }) => id)).size);
    })
    .join('. ');
}

/** What the member had typed in the refused changes. */
export const refusedText = (refusals) =>
  refusals
    .filter(({ kind, value }) => (kind === 'note' || kind === 'step') && value)
    .map(({ value }) => value)
    .join('\n\n');
