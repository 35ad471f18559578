// node scripts/test.js [STAGE [arguments for its runner]]
import { exportApp, settingsFor } from './lib/appBuild.js';
import { ensureBrowser } from './lib/browser.js';
import { startSupabase, stopSupabase } from './lib/localSupabase.js';
import { runScript } from './lib/runScript.js';
import { run, runTool } from './lib/runTool.js';

const [chosen, ...runnerArgs] = process.argv.slice(2);

const jest = (projects, env, ...args) =>
  runTool(['jest', ...runnerArgs, ...args, '--selectProjects', ...projects], { env });

const withSupabase = (instance) => ({ FOOTHOLD_TEST_SUPABASE: JSON.stringify(instance) });

async function backend(env, ...args) {
  const instance = await startSupabase('test');
  await jest(['backend'], { ...withSupabase(instance), ...env }, ...args, '--runInBand');
}

async function playwright(...projects) {
  const instance = await startSupabase('test');
  const fakePush = { EXPO_PUBLIC_FAKE_PUSH_URL: `http://127.0.0.1:${instance.pushPort}` };
  const env = {
    ...withSupabase(instance),
    FOOTHOLD_CONFIRMING_SUPABASE: JSON.stringify(await startSupabase('confirming')),
    FOOTHOLD_BUILD: await exportApp('test', {
      settings: {
        ...settingsFor(instance),
        ...fakePush,
        EXPO_PUBLIC_WEB_URL: 'https://foothold.example.org',
      },
    }),
    FOOTHOLD_UNSET_BUILD: await exportApp('unset'),
    CHROME_PATH: await ensureBrowser(),
  };
  await runTool(['playwright', 'test', ...runnerArgs, '--project', ...projects], { env });
}

const STAGES = {
  lint: () => run('npm', ['run', 'lint']),
  unit: () => jest(['unit']),
  backend,
  async phone() {
    const instance = await startSupabase('test');
    const env = {
      ...withSupabase(instance),
      ...settingsFor(instance),
      EXPO_PUBLIC_USE_RN_FETCH: '1',
    };
    await jest(['ios', 'android'], env, '--runInBand');
  },
  flows: () => playwright('flows', 'slow', 'tours'),
  screenshots: () => playwright('screenshots-*'),
  queue: () => backend({ QUEUE_SCHEDULES: '400' }, 'outboxModel'),
  bundles: () => jest(['bundles']),
  toolchain: () => jest(['toolchain']),
};

async function runAll() {
  try {
    for (const stage of ['lint', 'unit', 'backend', 'phone', 'flows']) await STAGES[stage]();
  } finally {
    await Promise.all(['test', 'confirming'].map(stopSupabase));
  }
}

runScript(async () => {
  if (chosen && !STAGES[chosen])
    throw new Error(`Choose a stage: ${Object.keys(STAGES).join(', ')}`);
  await (STAGES[chosen] ?? runAll)();
});
