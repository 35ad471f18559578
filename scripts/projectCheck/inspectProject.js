import { readdirSync } from 'node:fs';
import { fault, fine, note } from './findings.js';
import { judgeStatus, PUSH_MIGRATIONS } from './judgeStatus.js';

const WHERE_KEYS_ARE = 'Copy it from the dashboard, under Project Settings > API Keys.';

async function get(url, path, apikey) {
  const response = await fetch(url + path, {
    headers: { apikey },
    // A redirect would carry the key to another host.
    redirect: 'manual',
    signal: AbortSignal.timeout(30_000),
  }).catch((error) => {
    throw new Error(
      `${url} does not answer. Check EXPO_PUBLIC_SUPABASE_URL, and that the project is not paused`,
      { cause: error.cause ?? error },
    );
  });
  return { status: response.status, body: await response.json().catch(() => null) };
}

async function inspectDatabase({ url, secretKey }) {
  const { status, body } = await get(url, '/rest/v1/rpc/project_status', secretKey);
  if (body?.migrations) return judgeStatus(body, url);
  if (body?.code === 'PGRST202') {
    const fact = 'They are not all applied, so the rest of the database was not checked.';
    return { Migrations: fault(fact, PUSH_MIGRATIONS) };
  }
  const finding = [401, 403].includes(status)
    ? fault('SUPABASE_SECRET_KEY is not a secret key of this project.', WHERE_KEYS_ARE)
    : fault(
        `It answered ${status}: ${body?.message ?? 'not as a Supabase project does.'}`,
        'Check EXPO_PUBLIC_SUPABASE_URL, and the project’s health in the dashboard.',
      );
  return { Database: finding };
}

async function inspectFunctions({ url, secretKey }) {
  const names = readdirSync('supabase/functions').filter((name) => /^[a-z]/.test(name));
  // Ours answer a GET with 405 and do nothing. Any other answer is the platform's.
  const replies = await Promise.all(
    names.map(async (name) => ({ name, ...(await get(url, `/functions/v1/${name}`, secretKey)) })),
  );
  const broken = replies
    .filter(({ status }) => status !== 405)
    .map(
      ({ name, status }) => `${name} ${status === 404 ? 'is not deployed' : `answers ${status}`}`,
    );
  return broken.length > 0
    ? fault(`${broken.join('; ')}.`, 'Run `supabase functions deploy` from this folder.')
    : fine(`All ${names.length} are deployed.`);
}

async function inspectSignIn({ url, publishableKey }) {
  const { status, body } = await get(url, '/auth/v1/settings', publishableKey);
  const turnOn = 'Turn it on in the dashboard, under Authentication.';
  if (status === 401) {
    return fault(
      'EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY is not a key of this project.',
      WHERE_KEYS_ARE,
    );
  }
  if (!body?.external) return fault(`Auth answered ${status}, without its settings.`);
  if (!body.external.email) return fault('Sign-in by e-mail is off.', turnOn);
  if (body.disable_signup) return note('Sign-up is off, so nobody new can join.', turnOn);
  if (body.mailer_autoconfirm) {
    return note('E-mail confirmation is off, so anyone can sign up with any address.', turnOn);
  }
  return fine('The app’s key works, and new addresses are confirmed.');
}

/** Findings by topic. Every request is a GET. */
export async function inspectProject(project) {
  const [database, functions, signIn] = await Promise.all(
    [inspectDatabase, inspectFunctions, inspectSignIn].map((inspect) => inspect(project)),
  );
  return { 'Sign-in': signIn, Functions: functions, ...database };
}
