import pg from 'pg';
import { MINUTE } from '#rules/time.js';
import { clientConfig } from './client-config.js';
import { queryBuilderFor } from './dialect.js';
import { pipelined } from './pipelined-pool.js';
import { PreparingClient } from './prepared.js';

// Counts and minor units stay far below 2^53.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

// Set after connecting, since poolers such as PgBouncer refuse them as start-up parameters.
// Compiling a query costs more than any of ours takes to run.
const SESSION = 'set jit = off';
const TIMEOUTS = "set lock_timeout = '2s'; set statement_timeout = '10s'";

// A new connection plans each prepared statement afresh, several times. This outlasts the pause
// between two refreshes of one open app.
const KEPT_IDLE = 3 * MINUTE;

function standalone(connectionString) {
  const configWith = (settings) => ({
    ...clientConfig(connectionString),
    onConnect: (client) => client.query(settings),
  });
  return {
    poolConfig: configWith(SESSION),
    timedPoolConfig: { ...configWith(`${SESSION}; ${TIMEOUTS}`), idleTimeoutMillis: KEPT_IDLE },
    close: async () => {},
  };
}

function openPool(config, log) {
  const pool = new pg.Pool({ ...config, types, Client: PreparingClient });
  // A dropped connection fails its query and leaves the pool. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) =>
    client.on('error', (error) => log.warn({ err: error }, 'database connection lost')),
  );
  return { db: queryBuilderFor(config.pipeline ? pipelined(pool) : pool), pool };
}

/**
 * PostgreSQL at `databaseUrl`, or else the embedded one in `dataDir`. Both take the same SQL.
 * `timedDb` is for requests: it gives up on a held lock or a long statement. `db` waits, as
 * migrations, backups and upkeep must. The embedded database has one session, and no timeouts.
 */
export async function connect({ databaseUrl, dataDir }, log) {
  const engine = databaseUrl
    ? standalone(databaseUrl)
    : await (await import('./embedded.js')).openEmbedded(dataDir);
  const patient = openPool(engine.poolConfig, log);
  const timed = engine.timedPoolConfig && openPool(engine.timedPoolConfig, log);
  return {
    ...patient,
    timedDb: (timed ?? patient).db,
    async close() {
      await Promise.all([patient.pool.end(), timed?.pool.end()]);
      await engine.close();
    },
  };
}
