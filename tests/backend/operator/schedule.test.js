import { waitFor } from '../../../scripts/lib/waitFor.js';
import { judgeStatus } from '../../../scripts/projectCheck/judgeStatus.js';
import { instance } from '../../support/backend.js';
import { createCronDatabase, hasPgCron } from './cronDatabase.js';

let database;

/** Has pg_cron run every job now, and gives each one's outcome by name. */
async function runEveryJob() {
  await database.sql(`truncate cron.job_run_details;
    select cron.alter_job(jobid, schedule := '@reboot') from cron.job`);
  database.restart();
  return waitFor('the jobs to end', async () => {
    const runs = await database.sql(
      'select jobname, status from cron.job_run_details join cron.job using (jobid) where end_time is not null',
    );
    return runs.length === 3 && Object.fromEntries(runs.map((run) => [run.jobname, run.status]));
  });
}

const requests = () => database.sql('select * from net.requests order by url');

const check = async () =>
  judgeStatus((await database.sql('select project_status()'))[0].project_status, instance.url);

/** Runs the statements that a finding of project:check advises. */
const follow = ({ advice }) =>
  database.sql(advice.replace(/^.*/, '').replace('YOUR_SECRET_KEY', instance.secretKey));

const fillVault = async () => follow((await check()).Vault);

(hasPgCron ? describe : describe.skip)('on PostgreSQL with pg_cron', () => {
  let scheduled;

  beforeAll(async () => {
    database = createCronDatabase();
    await database.start();
    scheduled = await database.sql('select jobname, schedule from cron.job order by jobid');
    await runEveryJob();
  });

  afterAll(() => database.remove());

  beforeEach(() =>
    database.sql('truncate net.requests, vault.secrets, private.notice_jobs, cron.job_run_details'),
  );

  test('the migrations schedule the reminders for 09:00 UTC, and delivery for every minute', async () => {
    expect(scheduled).toEqual([
      { jobname: 'deadline-reminders', schedule: '0 9 * * *' },
      { jobname: 'continue-delivery', schedule: '* * * * *' },
      { jobname: 'prune-cron-history', schedule: '0 3 * * *' },
    ]);
    expect((await check()).Schedule.level).toBe('ok');
  });

  test('with an empty Vault the daily job fails, and project:check says why', async () => {
    expect(await runEveryJob()).toMatchObject({ 'deadline-reminders': 'failed' });
    expect(await check()).toMatchObject({
      Vault: { level: 'FIX', fact: expect.stringContaining('project_url, secret_key') },
      'Daily job': { level: 'FIX', fact: expect.stringContaining('to Vault') },
    });
  });

  test('with Vault filled as advised, every job runs, and an idle minute calls nothing', async () => {
    await fillVault();
    expect((await check()).Vault.level).toBe('ok');
    expect(Object.values(await runEveryJob())).toEqual(Array(3).fill('succeeded'));
    expect(await requests()).toMatchObject([
      { url: `${instance.url}/functions/v1/deadline-reminders` },
    ]);
  });

  test('waiting notices call continue-delivery, and the real functions take both requests', async () => {
    await fillVault();
    await database.sql(
      "insert into private.notice_jobs (item_ids, kind) values (array[gen_random_uuid()], 'new_item')",
    );
    await runEveryJob();
    const replies = [];
    for (const { url, headers, body } of await requests()) {
      const response = await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
      replies.push(await response.json());
    }
    expect(replies).toMatchObject([{ started: true }, { created: expect.any(Number) }]);
  });

  test('a placeholder left in Vault is named, and the key itself is never in the status', async () => {
    await database.sql("select vault.create_secret('YOUR_SECRET_KEY', 'secret_key')");
    expect((await check()).Vault.fact).toContain('secret_key');
    await fillVault();
    expect(JSON.stringify(await database.sql('select project_status()'))).not.toContain(
      instance.secretKey,
    );
  });

  test('a job that was switched off is named, with the statement that resumes it', async () => {
    await database.sql(
      "select cron.alter_job(jobid, active := false) from cron.job where jobname = 'continue-delivery'",
    );
    const { Schedule } = await check();
    expect(Schedule).toMatchObject({ level: 'FIX', fact: 'Switched off: continue-delivery.' });
    await follow(Schedule);
    expect((await check()).Schedule.level).toBe('ok');
  });
});
