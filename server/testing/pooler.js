import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmod, writeFile } from 'node:fs/promises';
import { delimiter, join } from 'node:path';
import { unprivilegedUser } from './cluster.js';
import { removeFolder, scratchFolder } from './scratch.js';
import { freePort } from './wait.js';

/** A PgBouncer of its own on loopback, in session mode, in front of the database at `databaseUrl`. */
export async function startPooler(databaseUrl) {
  const url = new URL(databaseUrl);
  const [user, password] = [url.username, url.password].map(decodeURIComponent);
  const folder = await scratchFolder();
  const port = await freePort();
  await chmod(folder, 0o755);
  await writeFile(join(folder, 'users'), `"${user}" "${password}"\n`);
  const settings = [
    '[databases]',
    `* = host=${url.hostname} port=${url.port || 5432}`,
    '[pgbouncer]',
    'pool_mode = session',
    'listen_addr = 127.0.0.1',
    `listen_port = ${port}`,
    'unix_socket_dir =',
    'auth_type = scram-sha-256',
    'auth_file = users',
  ];
  await writeFile(join(folder, 'pgbouncer.ini'), settings.join('\n'));

  // Debian keeps it off an ordinary user's PATH.
  const env = { PATH: [process.env.PATH, '/usr/sbin'].join(delimiter) };
  const options = { cwd: folder, env, stdio: ['ignore', 'ignore', 'pipe'], ...unprivilegedUser() };
  const pooler = spawn('pgbouncer', ['pgbouncer.ini'], options);
  const abandon = () => pooler.kill('SIGKILL');
  process.once('exit', abandon);
  await new Promise((resolve, reject) => {
    let log = '';
    pooler.stderr.on('data', (text) => {
      log = log.slice(-4000) + text;
      if (log.includes('process up')) resolve();
    });
    pooler.on('error', () =>
      reject(new Error('This needs PgBouncer. Install it, or add it to PATH.')),
    );
    pooler.on('close', () => reject(new Error(`PgBouncer did not start.\n${log}`)));
  });

  return {
    url: Object.assign(url, { hostname: '127.0.0.1', port }).href,
    async stop() {
      process.off('exit', abandon);
      if (abandon()) await once(pooler, 'exit');
      await removeFolder(folder);
    },
  };
}
