import { describeReading } from '../scripts/lib/import/report.js';
import { openSheetFile } from '../scripts/lib/import/sheetFile.js';
import { CATEGORIES } from '../src/domain/categories.js';
import { categoryKey, guessCategory } from '../src/domain/sheets/columns/categoryWords.js';
import { planRows } from '../src/domain/sheets/plan.js';
import { guessChoices, guessTab, readSheet } from '../src/domain/sheets/readSheet.js';

function mostMentionedCategory(tab) {
  const mentions = tab.rows.flatMap(({ cells }) => cells.map(categoryKey).map(guessCategory));
  const count = (category) => mentions.filter((mention) => mention === category).length;
  return CATEGORIES.toSorted((a, b) => count(b) - count(a))[0];
}

/** A sheet's rows as an editor would get them by accepting every offer that the import makes. */
export async function readSheetListings(file, today) {
  const tab = guessTab(await openSheetFile(file));
  const category = mostMentionedCategory(tab);
  const choices = { ...guessChoices(tab), category, acceptsYears: true, https: true };
  const reading = await readSheet(tab, choices, { today });
  return {
    rows: await planRows(reading.rows, { today }),
    notes: describeReading(reading, choices),
  };
}
