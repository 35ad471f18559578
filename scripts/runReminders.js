import { parseArgs } from 'node:util';
import { plural } from '../src/domain/text.js';
import { chosenProject } from './lib/chosenProject.js';
import { runScript } from './lib/runScript.js';
import { postToFunction } from './lib/supabaseClients.js';

const USAGE = `Runs the daily deadline reminders now. A second run reminds nobody twice.

  SUPABASE_SECRET_KEY=… npm run reminders:run   on the project at EXPO_PUBLIC_SUPABASE_URL
  npm run reminders:run -- --demo               on the demo's local Supabase`;

runScript(async () => {
  const { values } = parseArgs({
    options: { demo: { type: 'boolean' }, help: { type: 'boolean' } },
  });
  if (values.help) return console.log(USAGE);

  const project = await chosenProject(values, USAGE);
  const { status, body } = await postToFunction(project, 'deadline-reminders', {
    apikey: project.secretKey,
  });
  if (status !== 200) throw new Error(`${project.url} answered ${status}. ${body?.error ?? ''}`);
  console.log(
    `Made ${plural(body.created, 'reminder')}${body.more ? ', with more under way' : ''}.`,
  );
});
