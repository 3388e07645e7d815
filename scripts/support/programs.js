import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));
export const mobile = join(root, 'mobile');
export const expo = join(mobile, 'node_modules/expo/bin/cli');
export const offlineExpo = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

// Tests and bundlers make much short-lived garbage, and run little Wasm that repays optimising.
export const thrift = [
  '--min-semi-space-size=64',
  '--max-semi-space-size=64',
  '--single-threaded-gc',
  '--wasm-tiering-budget=100000000',
];

/** Starts a Node program in the project's root. `env` adds to this process's. */
export const startNode = (args, { env, ...options } = {}) =>
  spawn(process.execPath, args, {
    cwd: root,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });

export async function succeeds(args, options) {
  const [code] = await once(startNode(args, options), 'exit');
  return code === 0;
}

/** Runs a Node program, and ends this one if it fails. The program has said why. */
export async function run(args, options) {
  if (!(await succeeds(args, options))) process.exit(1);
}

/** npm hands SIGTERM to its shell, and Debian's dies without passing it on. So watch for that. */
export function stopWhenNpmDoes() {
  const shell = process.ppid;
  const check = () => process.ppid !== shell && process.kill(process.pid, 'SIGTERM');
  if (process.env.npm_lifecycle_event) setInterval(check, 250).unref();
}
