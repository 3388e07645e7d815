import { SECOND } from '#rules/time.js';

/** How to reach PostgreSQL. Keep-alive ends the wait for a host that went without a word. */
export const clientConfig = (connectionString) => ({
  connectionString,
  connectionTimeoutMillis: 5 * SECOND,
  keepAlive: true,
  keepAliveInitialDelayMillis: 30 * SECOND,
});
