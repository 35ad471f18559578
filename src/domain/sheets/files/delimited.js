import Papa from 'papaparse';
import { giveWay } from '../batches.js';
import { countNamedFields } from '../columns/headings.js';
import { requireWithin, SheetError } from '../limits.js';
import { HEADER_WITHIN } from '../table.js';
import { unescapeCell } from '../writeCsv.js';

const SEPARATORS = ['\t', ',', ';', '|'];
const CHUNK_SIZE = 2 ** 18;
// A row that spans chunks is parsed again with each of them.
const MOST_CHUNKS = 8;
const LONGEST_MENDED = 50_000;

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
  const some = `{0,${LONGEST_MENDED}}`;
  const opensWithQuote = new RegExp(
    `${start}("${plain}+" *(?! )${plain}${inCell}${some})(?!${inCell})`,
    'gm',
  );
  const spacedQuote = new RegExp(
    `${start} +(?="${plain}[^"\\n]*(?:""[^"\\n]*)${some}" *([${separator}]|$))`,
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
    // One error in an unfinished row can be only the chunk's end, cutting in after a closing quote.
    const [broken, another] = errors;
    if (another || broken?.row < data.length) {
      throw new SheetError(
        `Row ${rowsRead + broken.row + 1} has a stray quotation mark, so the cells after it can’t be told apart. Close it or remove it.`,
      );
    }
    for (const typed of data) {
      rowsRead += 1;
      if (!typed.some(Boolean)) continue;
      const cells = typed.map((cell) => unescapeCell(cell).trim());
      if (cells.some(Boolean)) rows.push({ number: rowsRead, cells });
    }
    requireWithin('rows', rows.length - HEADER_WITHIN);
  }

  return new Promise((resolve, reject) => {
    Papa.parse(mendQuotes(text, delimiter), {
      delimiter,
      newline: '\n',
      chunkSize: Math.max(CHUNK_SIZE, Math.ceil(text.length / MOST_CHUNKS)),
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
