import { CATEGORY_LABELS } from '../categories.js';
import { toCsv } from './writeCsv.js';

const COLUMNS = {
  Title: (item) => item.title,
  Category: (item) => CATEGORY_LABELS[item.category],
  Organizer: (item) => item.organizer,
  Deadline: (item) => (item.rolling ? 'Rolling' : item.deadline),
  'Start date': (item) => item.startDate,
  'End date': (item) => item.endDate,
  Description: (item) => item.description,
};

const linkColumns = (_, index) => [
  [`Link ${index + 1}`, (item) => item.links[index]?.url],
  [`Link ${index + 1} label`, (item) => item.links[index]?.label],
];

/** Items as a CSV file that imports back unchanged. */
export function itemsToCsv(items) {
  const mostLinks = items.reduce((most, item) => Math.max(most, item.links.length), 1);
  const columns = [
    ...Object.entries(COLUMNS),
    ...Array.from({ length: mostLinks }, linkColumns).flat(),
    ['Status', (item) => item.status],
    ['Foothold id', (item) => item.id],
  ];
  return toCsv(
    columns.map(([name]) => name),
    items.map((item) => columns.map(([, cellOf]) => cellOf(item))),
  );
}
