import Papa from 'papaparse';
import { giveWay } from '../batches.js';
import { countNamedFields } from '../columns/headings.js';
import { requireWithin, SheetError } from '../limits.js';
import { HEADER_WITHIN } from '../table.js';
import { unescapeCell } from '../writeCsv.js';

const SEPARATORS = ['\t', ',', ';', '|'];
const CHUNK_SIZE = 2 ** 18;

// The parser's own guess goes by even rows, which a title above the header upsets.
function separatorOf(text) {
  const readings = ['', ...SEPARATORS].map((delimiter) => {
    const options = { delimiter, newline: '\n', preview: HEADER_WITHIN, skipEmptyLines: true };
    const { data, meta } = Papa.parse(text.slice(0, CHUNK_SIZE), options);
    return { separator: meta.delimiter, fields: Math.max(1, ...data.map(countNamedFields)) };
  });
  return readings.reduce((best, next) => (next.fields > best.fields ? next : best)).separator;
}

// Spreadsheets copy `"Be Bold" Award` as it is, and people type a space before an opening quote.
function mendQuotes(text, separator) {
  const inCell = `[^${separator}\\n]`;
  const plain = `[^"${separator}\\n]`;
  const start = `(^|[${separator}])`;
  const opensWithQuote = new RegExp(`${start}("${plain}+" *(?! )${plain}${inCell}*)`, 'gm');
  const spacedQuote = new RegExp(
    `${start} +(?="${plain}[^"\\n]*(""[^"\\n]*)*" *([${separator}]|$))`,
    'gm',
  );
  return text
    .replace(opensWithQuote, (_, before, cell) => `${before}"${cell.replaceAll('"', '""')}"`)
    .replace(spacedQuote, '$1');
}

/** The filled rows of CSV or TSV text. */
export function readDelimited(source) {
  const text = source.replace(/\r\n?/g, '\n');
  const delimiter = separatorOf(text);
  const rows = [];
  let rowsRead = 0;

  function take({ data, errors }) {
    // An error past the chunk's last whole row is met again with the next chunk.
    const broken = errors.find((error) => error.type === 'Quotes' && error.row < data.length);
    if (broken) {
      throw new SheetError(
        `Row ${rowsRead + broken.row + 1} has a stray quotation mark, so the cells after it can’t be told apart. Close it or remove it.`,
      );
    }
    for (const typed of data) {
      rowsRead += 1;
      const cells = typed.map((cell) => unescapeCell(cell).trim());
      if (cells.some(Boolean)) rows.push({ number: rowsRead, cells });
    }
    requireWithin('rows', rows.length - HEADER_WITHIN);
  }

  return new Promise((resolve, reject) => {
    Papa.parse(mendQuotes(text, delimiter), {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_SIZE,
      chunk(results, parser) {
        parser.pause();
        giveWay()
          .then(() => take(results))
          .then(() => parser.resume(), reject);
      },
      complete: () => resolve(rows),
    });
  });
}
