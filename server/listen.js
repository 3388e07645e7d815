import { buildApp } from './app.js';
import { OperatorError } from './operator-error.js';

/** Starts serving. `stop` lets requests under way finish, then closes the database. */
export async function listen(context) {
  const { settings } = context;
  const app = await buildApp(context);
  const stop = async () => {
    await app.close();
    await context.close();
  };
  const url = await app
    .listen({ port: settings.port, host: settings.host })
    .catch(async (error) => {
      await stop();
      const hint = `Port ${settings.port} is in use. Set PORT to another.`;
      throw error.code === 'EADDRINUSE' ? new OperatorError(hint) : error;
    });
  settings.publicUrl ??= url;
  return { app, url, stop };
}
