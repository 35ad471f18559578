import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs a program with its output shown, and throws if it fails. */
export async function run(program, args, { env, ...options } = {}) {
  const child = spawn(program, args, {
    stdio: 'inherit',
    env: { ...process.env, ...env },
    // npx is a batch file on Windows.
    shell: process.platform === 'win32',
    ...options,
  });
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`Failed: ${program} ${args.join(' ')}`);
}

/** Runs a tool from node_modules. */
export const runTool = (args, options) => run('npx', ['--no-install', ...args], options);
