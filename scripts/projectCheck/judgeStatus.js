// Each judge reads the reply of project_status(). Times are compared by the server's clock.
import { readdirSync } from 'node:fs';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { plural } from '../../src/domain/text.js';
import { fault, fine, note } from './findings.js';

const JOBS = ['deadline-reminders', 'continue-delivery', 'prune-cron-history'];
const DAILY_JOB_LATE_MINUTES = 25 * 60;
const BACKLOG_MINUTES = 15;

export const PUSH_MIGRATIONS = 'Run `supabase db push --remote` from this folder.';

const inSqlEditor = (...statements) => ['In the SQL editor:', ...statements].join('\n  ');

function judgeMigrations({ migrations: applied }) {
  const versions = readdirSync('supabase/migrations').flatMap((file) => file.match(/^\d+/) ?? []);
  const missing = versions.filter((version) => !applied.includes(version));
  if (missing.length > 0) return fault(`Not applied: ${missing.join(', ')}.`, PUSH_MIGRATIONS);
  if (applied.some((version) => version > versions.at(-1))) {
    return note('The project has newer ones than this folder.', 'Update this copy of Foothold.');
  }
  return fine(`All ${versions.length} are applied.`);
}

function judgeVault({ vault: { projectUrl, hasSecretKey } }, url) {
  const wrong = [
    projectUrl?.replace(/\/+$/, '') !== url && ['project_url', url],
    !hasSecretKey && ['secret_key', 'YOUR_SECRET_KEY'],
  ].filter(Boolean);
  if (wrong.length === 0) return fine('It holds the project’s address and a secret key.');
  return fault(
    `Missing or wrong: ${wrong.map(([name]) => name).join(', ')}. The schedule cannot call the functions.`,
    inSqlEditor(
      ...wrong.flatMap(([name, value]) => [
        `delete from vault.secrets where name = '${name}';`,
        `select vault.create_secret('${value}', '${name}');`,
      ]),
    ),
  );
}

function judgeSchedule({ jobs }) {
  const missing = JOBS.filter((name) => !jobs[name]);
  if (missing.length > 0) {
    return fault(
      `Not scheduled: ${missing.join(', ')}.`,
      'Enable pg_cron and pg_net in the dashboard, under Database > Extensions. Then run the\n' +
        'last block of supabase/migrations/20270107001100_schedule.sql in the SQL editor.',
    );
  }
  const paused = JOBS.filter((name) => !jobs[name].active);
  const resume = (name) =>
    `select cron.alter_job(jobid, active := true) from cron.job where jobname = '${name}';`;
  return paused.length > 0
    ? fault(`Switched off: ${paused.join(', ')}.`, inSqlEditor(...paused.map(resume)))
    : fine(`All ${JOBS.length} jobs are scheduled.`);
}

function judgeDailyJob({ now, installedAt, remindersRanAt: ranAt, jobs }) {
  const ago = (time) => `${formatDistanceStrict(time, now)} ago`;
  const catchUp = 'Then catch up with `npm run reminders:run`.';
  const tried = jobs['deadline-reminders']?.lastRun;
  // pg_cron reports success once the request is queued. Only the function knows that it came.
  const hasArrived = !tried || (ranAt && new Date(ranAt) >= new Date(tried.at));
  if (!hasArrived && tried.failed) {
    const [reason] = tried.message.split('\n');
    return fault(`It failed ${ago(tried.at)}: ${reason}`, `Mend that. ${catchUp}`);
  }
  if (!hasArrived && differenceInMinutes(now, tried.at) >= 2) {
    return fault(
      `The schedule called it ${ago(tried.at)}, and the function did not run.`,
      `Check that Vault’s secret_key is still a key of this project.\n${catchUp}`,
    );
  }
  const fact = ranAt ? `It last ran ${ago(ranAt)}.` : 'It has not run yet.';
  if (differenceInMinutes(now, ranAt ?? installedAt) > DAILY_JOB_LATE_MINUTES) {
    return fault(`${fact} Nobody is being reminded.`, `Mend what is listed above. ${catchUp}`);
  }
  return ranAt ? fine(fact) : note(fact, 'Check again after 09:00 UTC.');
}

const judgeEditors = ({ editors }) =>
  editors > 0
    ? fine(`${plural(editors, 'editor')}.`)
    : fault(
        'There is none, so nothing can be published.',
        `Sign up in the app. ${inSqlEditor(
          "update public.profiles set is_editor = true where email = 'you@example.org';",
        )}`,
      );

const judgeGateway = ({ hasGateway }) =>
  hasGateway
    ? fine('The functions have one.')
    : note(
        'The functions have not recorded one. Phones alert by their own alarms and background checks.',
        'For instant pushes, see docs/push.md. `npm run reminders:run` records a new gateway.',
      );

function judgeBacklog({ now, noticesWaitingSince, pushesWaitingSince }) {
  const isStuck = (since) => since && differenceInMinutes(now, since) >= BACKLOG_MINUTES;
  const waited = (what, since) => `${what} have waited for ${formatDistanceStrict(since, now)}.`;
  const readLogs = 'The logs of continue-delivery, under Edge Functions, say why.';
  if (isStuck(noticesWaitingSince)) {
    return fault(waited('Notices', noticesWaitingSince), `Mend what is listed above. ${readLogs}`);
  }
  if (isStuck(pushesWaitingSince)) {
    return fault(
      waited('Pushes', pushesWaitingSince),
      `Check that the gateway is up and takes PUSH_GATEWAY_SECRET.\n${readLogs}`,
    );
  }
  return fine('Nothing is held up.');
}

export const judgeStatus = (status, url) => ({
  Migrations: judgeMigrations(status),
  Vault: judgeVault(status, url),
  Schedule: judgeSchedule(status),
  'Daily job': judgeDailyJob(status),
  Editors: judgeEditors(status),
  Gateway: judgeGateway(status),
  Delivery: judgeBacklog(status),
});
