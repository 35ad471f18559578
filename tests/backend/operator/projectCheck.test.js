import { spawnSync } from 'node:child_process';
import { settingsFor } from '../../../scripts/lib/appBuild.js';
import { inspectProject } from '../../../scripts/projectCheck/inspectProject.js';
import { judgeStatus } from '../../../scripts/projectCheck/judgeStatus.js';
import { createMember, guestClient, instance, operator } from '../../support/backend.js';

const runCommand = (settings) =>
  spawnSync(process.execPath, ['scripts/checkProject.js'], {
    env: {
      ...process.env,
      ...settingsFor(instance),
      SUPABASE_SECRET_KEY: instance.secretKey,
      ...settings,
    },
    encoding: 'utf8',
  });

const hoursAgo = (hours) => new Date(Date.now() - hours * 3_600_000).toISOString();

afterEach(() => jest.restoreAllMocks());

test('the command passes what is there, names what is not with its fix, and exits 1', async () => {
  await createMember({ editor: true });
  const { stdout, status } = runCommand();
  for (const topic of ['Functions', 'Migrations', 'Editors']) {
    expect(stdout).toMatch(new RegExp(`^ok +${topic}`, 'm'));
  }
  expect(stdout).toMatch(/^FIX +Vault/m);
  expect(stdout).toContain(`select vault.create_secret('${instance.url}', 'project_url');`);
  expect(stdout).not.toContain(instance.secretKey);
  expect(status).toBe(1);
});

test.each([
  [{ SUPABASE_SECRET_KEY: '' }, 'Set EXPO_PUBLIC_SUPABASE_URL'],
  [{ SUPABASE_SECRET_KEY: instance.publishableKey }, 'SUPABASE_SECRET_KEY is not a secret key'],
])('the settings %j are named as the cause', (settings, words) => {
  const { stdout, stderr, status } = runCommand(settings);
  expect(stdout + stderr).toContain(words);
  expect(status).toBe(1);
});

test('a 1.0.0 project is told to push its migrations and deploy its functions', async () => {
  // The real server answers, as it does for names that it lacks.
  const send = fetch;
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, init) =>
      send(url.replace(/project_status|start-delivery/, 'absent'), init),
    );
  expect(await inspectProject(instance)).toMatchObject({
    Migrations: { level: 'FIX', advice: expect.stringContaining('supabase db push --remote') },
    Functions: { level: 'FIX', fact: 'start-delivery is not deployed.' },
  });
});

const calledAt = (at) => ({ 'deadline-reminders': { lastRun: { at, failed: false } } });

test.each([
  ['Migrations', 'FIX', /Not applied: 20270107000200/, { migrations: ['20270107000100'] }],
  ['Editors', 'FIX', /none/, { editors: 0 }],
  ['Gateway', 'note', /not recorded/, { hasGateway: false }],
  ['Gateway', 'ok', /have one/, { hasGateway: true }],
  [
    'Vault',
    'FIX',
    /wrong: project_url\./,
    { vault: { projectUrl: 'https://a.example', hasSecretKey: true } },
  ],
  ['Daily job', 'ok', /23 hours ago/, { remindersRanAt: hoursAgo(23) }],
  ['Daily job', 'FIX', /2 days ago/, { remindersRanAt: hoursAgo(48) }],
  ['Daily job', 'note', /not run yet/, { remindersRanAt: null, installedAt: hoursAgo(2) }],
  ['Daily job', 'FIX', /not run yet/, { remindersRanAt: null, installedAt: hoursAgo(30) }],
  ['Daily job', 'FIX', /did not run/, { remindersRanAt: hoursAgo(5), jobs: calledAt(hoursAgo(1)) }],
  ['Delivery', 'ok', /Nothing/, { noticesWaitingSince: hoursAgo(0), pushesWaitingSince: null }],
  ['Delivery', 'FIX', /Notices .* 2 hours/, { noticesWaitingSince: hoursAgo(2) }],
  ['Delivery', 'FIX', /Pushes/, { noticesWaitingSince: null, pushesWaitingSince: hoursAgo(2) }],
])('%s is "%s", saying %s', async (topic, level, fact, difference) => {
  const { data } = await operator.rpc('project_status');
  const findings = judgeStatus({ ...data, jobs: {}, ...difference }, instance.url);
  expect(findings[topic]).toMatchObject({ level, fact: expect.stringMatching(fact) });
});

test('only the operator may read the project’s status', async () => {
  for (const client of [guestClient(), (await createMember({ editor: true })).client]) {
    expect((await client.rpc('project_status')).error.code).toBe('42501');
  }
});
