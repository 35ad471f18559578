// Two builds of the `supabase` command exist. The stock one runs in Docker, takes its ports from
// config.toml and catches mail in Mailpit. The light one runs on the host, takes --port and writes
// mail to its log. Only this module knows the difference.
import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import which from 'which';

/** The stock CLI that every config and command is checked against. */
export const CLI_VERSION = '3.5.0';

/** All that the tooling asks of the stock CLI. Each acts on the local stack alone. */
export const COMMANDS = {
  start: 'start',
  stop: 'stop',
  reset: 'db reset',
  migrate: 'migration up --include-all',
  status: 'status -o json',
};

const NEEDS =
  `Foothold needs the Supabase CLI, version ${CLI_VERSION} or later, with Docker running:\n` +
  'https://supabase.com/docs/guides/local-development/cli/getting-started';

// A real gateway or project named in the shell must not leak into a local instance, and the
// experimental stack would pick its own ports.
const WITHHELD = /^(PUSH_GATEWAY_|SUPABASE_(PROJECT_ID$|EXPERIMENTAL_STACK_)|NODE_OPTIONS$)/;

async function run(args) {
  const command = await which('supabase', { nothrow: true });
  if (!command) throw new Error(`The \`supabase\` command is not on your PATH. ${NEEDS}`);
  const env = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !WITHHELD.test(name)),
  );
  try {
    return (await promisify(execFile)(command, args, { env, maxBuffer: Infinity })).stdout;
  } catch ({ message, stdout = '' }) {
    throw new Error(`${message}${stdout}\n${NEEDS}`);
  }
}

/** The commands for the instance in `workdir`. */
export async function openCli({ workdir, ports }) {
  const isLight = /--port\b/.test(await run(['--help']));
  const target = ['--workdir', workdir, ...(isLight ? ['--port', String(ports.api)] : [])];
  const supabase = (command) => run([...command.split(' '), ...target]);

  return {
    // How functions name this machine, and where a server must listen for them to reach it.
    hostName: isLight ? '127.0.0.1' : 'host.docker.internal',
    listenOn: !isLight && process.platform === 'linux' ? '0.0.0.0' : '127.0.0.1',
    stop: () => supabase(COMMANDS.stop),
    reset: () => supabase(COMMANDS.reset),
    async start() {
      await supabase(COMMANDS.start);
      if (!isLight) await supabase(COMMANDS.migrate);
    },
    async status() {
      const status = JSON.parse(await supabase(COMMANDS.status));
      return {
        url: status.API_URL,
        publishableKey: status.PUBLISHABLE_KEY ?? status.ANON_KEY,
        secretKey: status.SECRET_KEY ?? status.SERVICE_ROLE_KEY,
        dbUrl: status.DB_URL,
        mailbox: isLight
          ? (await supabase('status')).match(/^Log.*?: (.+)$/m)[1]
          : status.MAILPIT_URL,
      };
    },
  };
}

async function newestInMailpit(url, address) {
  const get = async (path) => (await fetch(`${url}/api/v1/${path}`)).json();
  const { messages } = await get(`search?query=${encodeURIComponent(`to:"${address}"`)}`);
  const newest = messages.find(({ To }) => To.some(({ Address }) => Address === address));
  return newest && (await get(`message/${newest.ID}`)).Text;
}

async function newestInLog(file, address) {
  const mails = (await readFile(file, 'utf8')).split(/^To: /m);
  return mails.findLast((mail) => mail.startsWith(`${address}\n`))?.slice(address.length);
}

/** The text of the last mail that the instance sent to `address`, if any. */
export const readNewestMail = ({ mailbox }, address) =>
  mailbox.startsWith('http://') ? newestInMailpit(mailbox, address) : newestInLog(mailbox, address);
