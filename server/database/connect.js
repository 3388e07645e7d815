import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { clientConfig } from './client-config.js';
import { PreparingClient } from './prepared.js';

// Counts and minor units stay far below 2^53.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

const standalone = (connectionString) => ({
  // Compiling a query costs more than any of ours takes to run.
  poolConfig: { ...clientConfig(connectionString), options: '-c jit=off' },
  close: async () => {},
});

/** PostgreSQL at `databaseUrl`, or else the embedded one in `dataDir`. Both take the same SQL. */
export async function connect({ databaseUrl, dataDir }, log) {
  const engine = databaseUrl
    ? standalone(databaseUrl)
    : await (await import('./embedded.js')).openEmbedded(dataDir);

  const pool = new pg.Pool({ ...engine.poolConfig, types, Client: PreparingClient });
  // A dropped connection fails its query and leaves the pool. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) =>
    client.on('error', (error) => log.warn({ err: error }, 'database connection lost')),
  );

  const db = new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return {
    db,
    pool,
    async close() {
      await pool.end();
      await engine.close();
    },
  };
}
