import { cleanItem, ITEM_LIMITS, validateItem } from '../item/itemRules.js';
import { capitalize } from '../text.js';
import { labelUnder, readLinks } from './cells/linkCell.js';
import { readDates } from './cells/rowDates.js';
import { isBlank, oncePerText } from './cells/textCell.js';
import { categoryKey } from './columns/categoryWords.js';
import { columnsOf, DATE_FIELDS, FIELDS } from './columns/fields.js';

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const YES = /^(y|yes|true|1|x|✓|rolling)$/i;

/** "award_amount" and "AWARD AMOUNT:" are both "Award amount". */
const asLabel = (heading) =>
  capitalize(
    heading
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .replace(/[_:\s]+/g, ' ')
      .trim()
      .toLowerCase(),
  );

function faultIn(item) {
  const { category, ...errors } = validateItem(item);
  const [path, message] = Object.entries(errors)[0] ?? [];
  if (!path) return undefined;
  return item.title
    ? `${FIELDS[path]?.label ?? FIELDS.linkLabel.label}: ${message}`
    : 'Has no title';
}

/**
 * Gives the reader of a table's rows. It makes `{ number, fault }`, or else `{ number, item, notes }`
 * with what identifies the row (`id`, `firstLinks`) and what the sheet itself `says`.
 */
export function createRowReader({ columns, choices, dateColumns, categoryWords, today }) {
  const at = Object.fromEntries(
    Object.keys(FIELDS).map((field) => [field, columnsOf(choices.fields, field)]),
  );
  const dateReaders = choices.fields.map((field, column) =>
    oncePerText((text) => ({ ...dateColumns.read(column, text, choices.dateOrder), field, text })),
  );
  const lineStarts = columns.map(({ heading }) => heading && `${asLabel(heading)}: `);
  const linkLabels = columns.map(({ name }) => labelUnder(name));
  const categories = new Map(categoryWords.map(({ key, category }) => [key, category]));
  const categoryOf = oncePerText((cell) => categories.get(categoryKey(cell)));

  return ({ number, cells, fault }) => {
    if (fault) return { number, fault };
    // A note with no message only records that one of the sheet's questions bears on this row.
    const notes = [];
    const note = (kind, message, example) => notes.push({ kind, message, example });
    const cellOf = (field, nth = 0) => cells[at[field][nth]] ?? '';
    const filled = (field) => at[field].filter((column) => !isBlank(cells[column]));
    const id = UUID.exec(cellOf('id').toLowerCase())?.[0];
    // In Foothold's own export, "TBA" is what an editor typed.
    const textOf = (field) => (id || !isBlank(cellOf(field)) ? cellOf(field) : '');

    const dateCells = { rolling: YES.test(cellOf('rolling')) };
    for (const field of DATE_FIELDS) {
      dateCells[field] = filled(field).map((column) => dateReaders[column](cells[column]));
    }
    const { dates, lines } = readDates(
      dateCells,
      { today, acceptsYears: choices.acceptsYears },
      note,
    );

    const linkCells = at.link.map((column, nth) => ({
      text: cells[column],
      label: cellOf('linkLabel', nth),
      usualLabel: linkLabels[column],
    }));
    const { links, firstLinks } = readLinks(linkCells, choices, note);

    const details = filled('detail')
      .map((column) => lineStarts[column] + cells[column])
      .sort();
    const category = categoryOf(cellOf('category'));
    if (!category) note('category');
    if (columns.length > 3 && cells.filter(Boolean).length === 1) {
      note('look', 'Has only a title, so it may be a heading or a total');
    }
    const item = cleanItem({
      title: textOf('title'),
      category: category ?? choices.category,
      organizer: textOf('organizer'),
      description: [textOf('description'), [...details, ...lines].join('\n')].join('\n\n'),
      ...dates,
      links,
    });
    const says = {
      category: Boolean(category),
      categoryWord: cellOf('category'),
      description: Boolean(textOf('description')),
      labels: links.map(({ isLabelled }) => isLabelled),
    };
    const itemFault = faultIn(item);
    return itemFault
      ? { number, title: item.title.slice(0, ITEM_LIMITS.title.max), fault: itemFault }
      : { number, item, notes, id, firstLinks, says };
  };
}
