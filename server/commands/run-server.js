import { listen } from '../listen.js';
import { acceptTasks } from '../operator/control.js';

/** Serves until the process is told to stop, then finishes what is under way. */
export async function runServer(context, { afterStop } = {}) {
  const { app, url, stop } = await listen(context);
  const stopTasks = context.settings.databaseUrl ? undefined : await acceptTasks(context);
  app.sweeps.start();

  let stopping;
  const shutDown = async () => {
    await stopTasks?.();
    await stop();
    await afterStop?.();
    process.exit(0);
  };
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= shutDown()));
  return url;
}
