// What a workbook holds besides its values, which are all that its reader gives.
import { decodeXML } from 'entities/decode';
import { oncePerText } from '../cells/textCell.js';
import { requireWithin } from '../limits.js';

const ROW_OR_CELL = /<(?:\w+:)?(row|c)(\s[^<>]*)>/g;
const LINK_FORMULA = /<(?:\w+:)?c(\s[^<>]*)><(?:\w+:)?f\b[^<>]*>HYPERLINK\(([^<]*)/g;

const attributesOf = (tag) =>
  Object.fromEntries(
    Array.from(tag.matchAll(/\s([\w:]+)="([^"]*)"/g), ([, name, value]) => [
      name,
      decodeXML(value),
    ]),
  );

const tagsIn = (xml, name) =>
  (xml.match(new RegExp(`<(\\w+:)?${name}\\s[^<>]*>`, 'g')) ?? []).map(attributesOf);

/** "B7" is row 7, column 1. */
function placeOf(reference) {
  const [, letters, digits] = /^([A-Z]+)(\d+)$/.exec(reference);
  const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
  return { row: Number(digits), column: column - 1 };
}

/** "B7:C9" is rows 7 to 9 of column 1. */
function stretchOf(range) {
  const [first, last = first] = range.split(':').map(placeOf);
  return { ...first, lastRow: last.row };
}

function targetsOf(readPart, path) {
  const relations = tagsIn(readPart(`${path.replace(/^.*\//, '$&_rels/')}.rels`), 'Relationship');
  return new Map(relations.map(({ Id, Target }) => [Id, Target]));
}

function extentOf(xml) {
  const extent = { rows: 0, columns: 0, formattedRows: 0 };
  for (const [, tag, attributes] of xml.matchAll(ROW_OR_CELL)) {
    const reference = /\sr="(\w+)"/.exec(attributes)?.[1];
    if (!reference) continue;
    if (tag === 'row') extent.formattedRows = Math.max(extent.formattedRows, Number(reference));
    else if (!attributes.endsWith('/')) {
      const { row, column } = placeOf(reference);
      extent.rows = Math.max(extent.rows, row);
      extent.columns = Math.max(extent.columns, column + 1);
    }
  }
  return extent;
}

function linksOf(xml, targets) {
  const attached = tagsIn(xml, 'hyperlink')
    .filter((link) => targets.has(link['r:id']))
    .map((link) => [
      link.ref,
      [targets.get(link['r:id']), link.location].filter(Boolean).join('#'),
    ]);
  const computed = Array.from(xml.matchAll(LINK_FORMULA), ([, attributes, values]) => [
    attributesOf(attributes).r,
    /^"([^"]+)"\s*[,)]/.exec(decodeXML(values))?.[1],
  ]);
  return [...attached, ...computed]
    .filter(([, address]) => /^https?:/i.test(address))
    .map(([range, address]) => ({ ...stretchOf(range), address }));
}

/** Each tab's `{ path, xml, extent, merges, links }`, by name. `readPart` gives a file's text. */
export function describeTabs(readPart) {
  const paths = targetsOf(readPart, 'xl/workbook.xml');
  const tabs = tagsIn(readPart('xl/workbook.xml'), 'sheet');
  requireWithin('tabs', tabs.length);
  const describe = oncePerText((path) => {
    const xml = readPart(path);
    const merges = tagsIn(xml, 'mergeCell').map(({ ref }) => stretchOf(ref));
    const links = linksOf(xml, targetsOf(readPart, path));
    return { path, xml, extent: extentOf(xml), merges, links };
  });
  return new Map(
    tabs.map((tab) => [tab.name, describe(`xl/${paths.get(tab['r:id']).replace(/^\/xl\//, '')}`)]),
  );
}
