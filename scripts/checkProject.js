import { parseArgs } from 'node:util';
import { chosenProject } from './lib/chosenProject.js';
import { runScript } from './lib/runScript.js';
import { countFaults, describeFindings } from './projectCheck/findings.js';
import { inspectProject } from './projectCheck/inspectProject.js';

const USAGE = `Says what a project is missing, and how to fix it. It changes nothing.

  SUPABASE_SECRET_KEY=… npm run project:check   the project at EXPO_PUBLIC_SUPABASE_URL
  npm run project:check -- --demo               the demo's local Supabase`;

runScript(async () => {
  const { values } = parseArgs({
    options: { demo: { type: 'boolean' }, help: { type: 'boolean' } },
  });
  if (values.help) return console.log(USAGE);

  const project = await chosenProject(values, USAGE);
  console.log(`Checking ${project.url}\n`);
  const findings = await inspectProject(project);
  console.log(describeFindings(findings));
  if (countFaults(findings) > 0) process.exitCode = 1;
});
