import { htmlToText, withoutMarkup } from '../item/htmlText.js';
import { cleanItem, ITEM_LIMITS, validateItem } from '../item/itemRules.js';
import { capitalize, cleanParagraphs } from '../text.js';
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

// Many rows have the same dates, which are worked out once.
function createDatesReader({ columns, choices, dateColumns, today }) {
  const { fields, dateOrder, acceptsYears } = choices;
  const dated = DATE_FIELDS.flatMap((field) => columnsOf(fields, field));
  const rollingColumn = fields.indexOf('rolling');
  const labels = fields.map((field, column) => {
    const isOneOfSeveral = columnsOf(fields, field).length > 1;
    return (isOneOfSeveral && asLabel(columns[column].heading)) || FIELDS[field]?.label;
  });

  const read = oncePerText((key) => {
    const [rolling, ...texts] = JSON.parse(key);
    const cells = { rolling, deadline: [], startDate: [], endDate: [] };
    dated.forEach((column, index) => {
      const [field, label, text] = [fields[column], labels[column], texts[index]];
      if (isBlank(text)) return;
      cells[field].push({ ...dateColumns.read(column, text, dateOrder), field, label, text });
    });
    return readDates(cells, { today, acceptsYears });
  });
  return (cells) =>
    read(
      JSON.stringify([
        YES.test(cells[rollingColumn] ?? ''),
        ...dated.map((column) => cells[column]),
      ]),
    );
}

function withLines(item, lines) {
  if (lines.length === 0) return item;
  const added = htmlToText(lines.join('\n'), { keepAddresses: true });
  return { ...item, description: cleanParagraphs(`${item.description}\n\n${added}`) };
}

/**
 * Gives the reader of a table's rows. It makes `{ number, fault }`, or else `{ number, item, notes }`
 * with what identifies the row (`id`, `firstLinks`) and what the sheet itself `says`.
 */
export function createRowReader({ columns, choices, dateColumns, categoryWords, today }) {
  const at = Object.fromEntries(
    Object.keys(FIELDS).map((field) => [field, columnsOf(choices.fields, field)]),
  );
  const datesOf = createDatesReader({ columns, choices, dateColumns, today });
  const lineStarts = columns.map(({ heading }) => heading && `${asLabel(heading)}: `);
  const linkLabels = columns.map(({ name }) => labelUnder(name));
  const categories = new Map(categoryWords.map(({ key, category }) => [key, category]));
  const categoryOf = oncePerText((cell) => categories.get(categoryKey(cell)));

  return ({ number, cells, fault }) => {
    if (fault) return { number, fault };
    const { dates, lines, notes: dateNotes } = datesOf(cells);
    // A note with no message only records that one of the sheet's questions bears on this row.
    const notes = [...dateNotes];
    const note = (kind, message) => notes.push({ kind, message });
    const cellOf = (field, nth = 0) => cells[at[field][nth]] ?? '';
    const id = UUID.exec(cellOf('id').toLowerCase())?.[0];
    // In Foothold's own export, "TBA" or "<b>" is what an editor typed.
    const textOf = (field) => (id || !isBlank(cellOf(field)) ? cellOf(field) : '');

    const linkCells = at.link.map((column, nth) => ({
      text: cells[column],
      label: cellOf('linkLabel', nth),
      usualLabel: linkLabels[column],
    }));
    const { links, firstLinks } = readLinks(linkCells, choices, note);

    const details = at.detail
      .filter((column) => !isBlank(cells[column]))
      .map((column) => lineStarts[column] + cells[column])
      .sort();
    const category = categoryOf(cellOf('category'));
    if (!category) note('category');
    if (columns.length > 3 && cells.filter(Boolean).length === 1) {
      note('look', 'Has only a title, so it may be a heading or a total');
    }
    const raw = {
      title: textOf('title'),
      category: category ?? choices.category,
      organizer: textOf('organizer'),
      description: textOf('description'),
      ...dates,
      links,
    };
    const content = cleanItem(id ? raw : withoutMarkup(raw));
    const item = withLines(content, [...details, ...lines]);
    const says = {
      category: Boolean(category),
      categoryWord: cellOf('category'),
      description: Boolean(content.description),
      labels: links.map(({ isLabelled }) => isLabelled),
    };
    const itemFault = faultIn(item);
    return itemFault
      ? { number, title: item.title.slice(0, ITEM_LIMITS.title.max), fault: itemFault }
      : { number, item, notes, id, firstLinks, says };
  };
}
