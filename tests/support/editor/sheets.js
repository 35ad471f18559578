import { strToU8, zipSync } from 'fflate';
import { openFile, openText } from '../../../src/domain/sheets/files/openSheet.js';
import { planRows } from '../../../src/domain/sheets/plan.js';
import { guessChoices, guessTab, readSheet } from '../../../src/domain/sheets/readSheet.js';
import { toCsv } from '../../../src/domain/sheets/writeCsv.js';

const TODAY = '2027-01-07';

/** Reads text or bytes as an import does. `match` stands where the server is asked. */
export async function preview(source, { match, today = TODAY, ...choices } = {}) {
  const tab = guessTab(await (typeof source === 'string' ? openText : openFile)(source));
  const chosen = { ...guessChoices(tab), category: 'grant', ...choices };
  const reading = await readSheet(tab, chosen, { today });
  const rows = await planRows(reading.rows, { today, matches: await match?.(reading.rows) });
  const fields = reading.table.columns.map(({ name }, index) => [name, chosen.fields[index]]);
  return {
    ...reading,
    rows,
    items: rows.map(({ item }) => item),
    fields: Object.fromEntries(fields),
  };
}

/** A CSV file's text, with this many rows that are ready to publish. */
export const season = (length, deadline = '2999-03-02') =>
  toCsv(
    ['Title', 'Category', 'Deadline', 'Description', 'Link'],
    Array.from({ length }, (_, index) => [
      `Travel Grant ${index + 1}`,
      'Grant',
      deadline,
      'Pays for one conference.',
      `https://example.org/grants/${index + 1}`,
    ]),
  );

const escapeXml = (text) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

function cellXml(value, reference) {
  if (value === null) return '';
  if (value.dayCount) return `<c r="${reference}" s="1"><v>${value.dayCount}</v></c>`;
  if (value.iso) return `<c r="${reference}" t="d"><v>${value.iso}</v></c>`;
  if (value.formula)
    return `<c r="${reference}" t="str"><f>${escapeXml(value.formula)}</f><v>${value.text}</v></c>`;
  return `<c r="${reference}" t="inlineStr"><is><t>${escapeXml(value.text ?? value)}</t></is></c>`;
}

const relations = (entries) =>
  `<Relationships>${entries
    .map(
      ([id, type, target]) =>
        `<Relationship Id="${id}" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/${type}" Target="${escapeXml(target)}"/>`,
    )
    .join('')}</Relationships>`;

function tabParts({ rows, firstRow = 1, merges = [] }, index) {
  const links = [];
  const data = rows.map((cells, offset) => {
    const xml = cells.map((value, column) => {
      const reference = `${String.fromCharCode(65 + column)}${firstRow + offset}`;
      if (value?.href) links.push([reference, 'hyperlink', value.href]);
      return cellXml(value, reference);
    });
    return `<row r="${firstRow + offset}">${xml.join('')}</row>`;
  });
  const tail = [
    ...merges.map((range) => `<mergeCell ref="${range}"/>`),
    ...links.map(([reference]) => `<hyperlink ref="${reference}" r:id="${reference}"/>`),
  ];
  return [
    [
      `xl/worksheets/sheet${index}.xml`,
      `<worksheet><sheetData>${data.join('')}</sheetData>${tail.join('')}</worksheet>`,
    ],
    [`xl/worksheets/_rels/sheet${index}.xml.rels`, relations(links)],
  ];
}

/** An xlsx file. A cell is text, null, `{ dayCount }`, `{ iso }`, or `{ text }` with `href` or `formula`. */
export function workbook(...tabs) {
  const listed = tabs.map(
    ({ name = 'List' }, index) =>
      `<sheet name="${name}" sheetId="${index + 1}" r:id="tab${index}"/>`,
  );
  const parts = [
    ['xl/workbook.xml', `<workbook><sheets>${listed.join('')}</sheets></workbook>`],
    [
      'xl/_rels/workbook.xml.rels',
      relations(
        tabs.map((_, index) => [`tab${index}`, 'worksheet', `worksheets/sheet${index}.xml`]),
      ),
    ],
    [
      'xl/styles.xml',
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ],
    ...tabs.flatMap(tabParts),
  ];
  return zipSync(Object.fromEntries(parts.map(([path, xml]) => [path, strToU8(xml)])));
}
