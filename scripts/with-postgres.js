// Runs a command with TEST_DATABASE_URL set to a scratch PostgreSQL.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startCluster } from '#server/testing/cluster.js';

const [command, ...args] = process.argv.slice(2);
const cluster = await startCluster({
  settings: {
    max_connections: 200,
    fsync: 'off',
    full_page_writes: 'off',
    wal_level: 'minimal',
    max_wal_senders: 0,
  },
});
const env = { ...process.env, TEST_DATABASE_URL: cluster.url };
const [code] = await once(spawn(command, args, { env, stdio: 'inherit' }), 'exit');
await cluster.stop();
process.exitCode = code ?? 1;
