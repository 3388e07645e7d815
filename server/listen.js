import { setTimeout as pause } from 'node:timers/promises';
import { SECOND } from '#rules/time.js';
import { buildApp } from './app.js';
import { OperatorError } from './operator-error.js';

// Docker kills a process ten seconds after asking it to stop.
const GRACE = 8 * SECOND;

// Past Node's 511, a burst of connections makes the next person's wait a second to try again.
const BACKLOG = 4096;

const hints = {
  EADDRINUSE: ({ port }) => `Port ${port} is in use. Set PORT to another.`,
  EACCES: ({ port }) => `This user may not listen on port ${port}. Set PORT to 1024 or above.`,
  EADDRNOTAVAIL: ({ host }) => `${host} is not an address of this machine. Check HOST.`,
};

async function drain(app) {
  // Node closes only the connections that are idle now, and keeps the others alive afterwards.
  const reaper = setInterval(() => app.server.closeIdleConnections(), 50);
  await Promise.race([app.close(), pause(GRACE, null, { ref: false })]);
  clearInterval(reaper);
  app.server.closeAllConnections();
}

/** Starts serving. `stop` lets requests under way finish, then closes the database. */
export async function listen(context) {
  const { settings } = context;
  const app = await buildApp(context);
  const stop = async () => {
    await drain(app);
    await context.close();
  };
  const url = await app
    .listen({ port: settings.port, host: settings.host, backlog: BACKLOG })
    .catch(async (error) => {
      await stop();
      throw hints[error.code] ? new OperatorError(hints[error.code](settings)) : error;
    });
  settings.publicUrl ??= url;
  return { app, url, stop };
}
