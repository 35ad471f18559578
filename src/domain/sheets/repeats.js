import { foldText } from '../feed/search.js';
import { linkKey } from '../item/linkKey.js';
import { listInWords } from '../text.js';
import { oncePerText } from './cells/textCell.js';
import { changesBetween } from './updates.js';

function describeRepeat(first, row) {
  const differences = changesBetween(first.item, row.item).map(({ label }) => label.toLowerCase());
  const but = differences.length > 0 ? `, apart from its ${listInWords(differences)}` : '';
  return `Repeats row ${first.number}${but}`;
}

/** Gives a check to pass each row through in turn. It refuses a repeat, and marks a shared link. */
export function createRepeatCheck() {
  const byIdentity = new Map();
  const byLink = new Map();
  const foldOrganizer = oncePerText(foldText);

  return (row) => {
    if (row.fault) return row;
    const { title, organizer } = row.item;
    const link = linkKey(row.firstLinks[0]);
    const content = [foldText(title), foldOrganizer(organizer ?? ''), link].join('\n');
    const first = byIdentity.get(row.id ?? content);
    if (first) return { number: row.number, title, fault: describeRepeat(first, row) };
    byIdentity.set(content, row);
    if (row.id) byIdentity.set(row.id, row);

    if (byLink.has(link)) return { ...row, sharesLinkWith: byLink.get(link) };
    if (link) byLink.set(link, row.number);
    return row;
  };
}
