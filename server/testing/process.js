import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { settingDescriptions } from '#server/settings.js';
import { peopleOn } from './people.js';

const cli = fileURLToPath(new URL('../cli.js', import.meta.url));
// Tests put off optimising the embedded database's code, and benchmarks don't.
const wasmFlags = process.execArgv.filter((flag) => flag.startsWith('--wasm-'));

function launch(args, env, nodeFlags = []) {
  // The settings of whoever runs the tests stay out.
  const unset = Object.fromEntries(settingDescriptions.map(({ name }) => [name, '']));
  const child = spawn(process.execPath, [...wasmFlags, ...nodeFlags, cli, ...args], {
    env: { ...process.env, ...unset, PORT: '0', LOG_LEVEL: 'error', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const output = { stdout: '', stderr: '' };
  for (const name of Object.keys(output)) {
    child[name].setEncoding('utf8').on('data', (text) => (output[name] += text));
  }
  const abandon = () => child.kill('SIGKILL');
  process.on('exit', abandon);
  const ended = once(child, 'close').then(([code]) => {
    process.off('exit', abandon);
    return { code, ...output };
  });
  return { child, output, ended };
}

/** Runs `goodword` to its end. Gives `{ code, stdout, stderr }`. */
export const runCommand = (args, env) => launch(args, env).ended;

/**
 * `goodword` as a process of its own, on a free port. `output` holds what it has printed, and
 * `stop` gives what `runCommand` does. The people helpers need the default `args`.
 */
export async function startServerProcess({ args = ['serve', '--test'], env, nodeFlags } = {}) {
  const { child, output, ended } = launch(args, env, nodeFlags);
  const url = await new Promise((resolve, reject) => {
    function look() {
      const [, address] = output.stderr.match(/listening at (http\S+)\s/) ?? [];
      if (!address) return;
      child.stderr.off('data', look);
      resolve(address);
    }
    child.stderr.on('data', look);
    ended.then(({ stderr }) => reject(new Error(`The server did not start.\n${stderr}`)));
  });
  return {
    url,
    pid: child.pid,
    megabytes: () => Math.round(execFileSync('ps', ['-o', 'rss=', '-p', child.pid]) / 1024),
    output,
    ended,
    ...peopleOn(url),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
