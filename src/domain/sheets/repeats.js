import { foldText } from '../feed/search.js';
import { linkKey } from '../item/linkKey.js';
import { listInWords } from '../text.js';
import { changesBetween } from './updates.js';

function describeRepeat(first, row) {
  const differences = changesBetween(first.item, row.item).map(({ label }) => label.toLowerCase());
  const but = differences.length > 0 ? `, apart from its ${listInWords(differences)}` : '';
  return `Repeats row ${first.number}${but}`;
}

const contentOf = ({ item }, link) =>
  [foldText(item.title), foldText(item.organizer ?? ''), link].join('\n');

/** Gives a check to pass each row through in turn. It refuses a repeat, and marks a shared link. */
export function createRepeatCheck() {
  const byIdentity = new Map();
  const byLink = new Map();

  return (row) => {
    if (row.fault) return row;
    const link = linkKey(row.firstLinks[0]);
    const sharer = byLink.get(link);
    // Folding is slow, so words are compared only once two rows have the same link, or none.
    if (sharer) byIdentity.set(contentOf(sharer, link), sharer);
    const identities = [row.id, sharer && contentOf(row, link)].filter(Boolean);
    const first = byIdentity.get(identities[0]);
    if (first)
      return { number: row.number, title: row.item.title, fault: describeRepeat(first, row) };

    identities.forEach((identity) => byIdentity.set(identity, row));
    if (!sharer) byLink.set(link, row);
    return sharer && link ? { ...row, sharesLinkWith: sharer.number } : row;
  };
}
