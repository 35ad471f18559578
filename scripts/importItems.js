import { randomUUID } from 'node:crypto';
import { localToday } from '../src/domain/dates.js';
import { createMatcher, planRows } from '../src/domain/sheets/plan.js';
import { readSheet } from '../src/domain/sheets/readSheet.js';
import { createStoring } from '../src/domain/sheets/storeRows.js';
import { chosenProject } from './lib/chosenProject.js';
import { choicesFrom, chooseTab, readOptions, USAGE } from './lib/import/options.js';
import {
  describeCounts,
  describeProblems,
  describeQuestions,
  describeReading,
  toResult,
} from './lib/import/report.js';
import { openSheetFile, typedPath } from './lib/import/sheetFile.js';
import { sheetServer } from './lib/import/sheetServer.js';
import { runScript } from './lib/runScript.js';
import { connectAsOperator, postToFunction } from './lib/supabaseClients.js';

/** Stores the rows that were read, and gives each as it turned out. */
async function store(rows, options, today) {
  const project = await chosenProject(options, USAGE);
  const server = sheetServer(connectAsOperator(project));
  try {
    const matches = await createMatcher(server.matchRows)(rows);
    const planned = await planRows(rows, { matches, today });
    const chosen = planned.filter(({ action }) => options.update || action !== 'update');
    const { run, total, outcome } = createStoring(chosen, server, randomUUID);
    await run((done) => done < total && console.error(`Stored ${done} of ${total}`));
    // Also with nothing left to update: a run that stopped part way has notices waiting.
    if (options.update) {
      await postToFunction(project, 'continue-delivery', { apikey: project.secretKey });
    }
    const refused = new Map(outcome.refused.map((row) => [row.number, row]));
    return planned.map((row) => refused.get(row.number) ?? row);
  } catch (cause) {
    throw new Error(`The import into ${project.url} stopped. Run it again to go on`, { cause });
  }
}

runScript(async () => {
  const options = readOptions();
  if (options.help) return console.log(USAGE);
  const today = localToday();

  const tabs = await openSheetFile(typedPath(options.file));
  const tab = chooseTab(tabs, options);
  const choices = choicesFrom(tab, options);
  const reading = await readSheet(tab, choices, { today });
  const otherTabs = tabs.filter((other) => other !== tab);
  const notes = [
    ...describeReading(reading, choices),
    ...describeQuestions(reading, choices, otherTabs),
  ];
  console[options.json ? 'error' : 'log'](notes.join('\n'));

  if (!choices.fields.includes('title')) {
    throw new Error('No column holds the titles. Name it with --column NAME=title.');
  }
  const { order } = reading.questions;
  if (order && !choices.dateOrder && !options['dry-run']) {
    throw new Error(
      `Nothing was imported: ${order.text} could be ${order.readings.join(' or ')}. Say which with --dates.`,
    );
  }

  const rows = options['dry-run']
    ? await planRows(reading.rows, { today })
    : await store(reading.rows, options, today);
  const results = rows.map((row) => toResult(row, options));
  if (options.json) return console.log(JSON.stringify(results, null, 2));
  console.log([...describeProblems(results), describeCounts(rows, options)].join('\n'));
});
