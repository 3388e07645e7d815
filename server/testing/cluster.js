import { execFile, execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './wait.js';

// Debian and Homebrew keep the server's programs off the PATH, in a folder for each version.
const versionFolders = ['/usr/lib/postgresql', '/opt/homebrew/opt', '/usr/local/opt'];

function findPrograms() {
  const newestFirst = (a, b) => b.localeCompare(a, 'en', { numeric: true });
  const versions = versionFolders
    .filter(existsSync)
    .flatMap((parent) => readdirSync(parent).map((name) => join(parent, name, 'bin')))
    .sort(newestFirst);
  const folder = [...process.env.PATH.split(delimiter), ...versions].find(
    (path) => existsSync(join(path, 'initdb')) && existsSync(join(path, 'postgres')),
  );
  if (!folder) throw new Error('This needs PostgreSQL 15 or later. Install it, or add it to PATH.');
  return folder;
}

// PostgreSQL and PgBouncer refuse to run as root.
export function unprivilegedUser() {
  if (process.getuid?.() !== 0) return null;
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/**
 * A PostgreSQL of its own on loopback, in a folder that `stop` removes. `settings` are
 * postgresql.conf's. `restart` can run `whileDown` between the shutdown and the start, and with
 * `crash` it ends the server at once, so that it must recover from its log.
 */
export async function startCluster({ settings = {} } = {}) {
  const programs = findPrograms();
  const folder = await mkdtemp(join(tmpdir(), 'goodword-cluster-'));
  const user = unprivilegedUser();
  const options = { cwd: folder, ...user, env: { ...process.env, LC_ALL: 'C' } };
  const password = randomUUID();
  await writeFile(join(folder, 'password'), password);
  if (user) await chown(folder, user.uid, user.gid);
  const setUp = '-D data -U postgres --pwfile=password -A scram-sha-256 -E UTF8 --no-locale -N';
  await promisify(execFile)(join(programs, 'initdb'), setUp.split(' '), options);

  const port = await freePort();
  const flags = Object.entries({
    ...settings,
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
  }).map(([name, value]) => `--${name}=${value}`);
  let server;

  const start = () =>
    new Promise((resolve, reject) => {
      const stdio = ['ignore', 'ignore', 'pipe'];
      server = spawn(join(programs, 'postgres'), ['-D', 'data', ...flags], { ...options, stdio });
      let log = '';
      server.stderr.on('data', (text) => {
        log = log.slice(-4000) + text;
        if (log.includes('ready to accept connections')) resolve();
      });
      server.on('error', reject);
      server.on('close', () => reject(new Error(`PostgreSQL did not start.\n${log}`)));
    });

  async function halt(signal) {
    if (server.kill(signal)) await once(server, 'exit');
  }

  function abandon() {
    server.kill('SIGQUIT');
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  }

  process.once('exit', abandon);
  await start();
  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    async restart({ crash = false, whileDown } = {}) {
      await halt(crash ? 'SIGQUIT' : 'SIGINT');
      try {
        await whileDown?.();
      } finally {
        await start();
      }
    },
    async stop() {
      process.off('exit', abandon);
      await halt('SIGQUIT');
      await rm(folder, { recursive: true, force: true });
    },
  };
}
