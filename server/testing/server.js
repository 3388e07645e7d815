import { decodeJwt } from 'jose';
import { openContext } from '#server/context.js';
import { signAccessToken } from '#server/core/sessions.js';
import { listen } from '#server/listen.js';
import { readSettings } from '#server/settings.js';
import { movableClock } from './clock.js';
import { peopleOn } from './people.js';
import { migratedData } from './scratch.js';

/**
 * The real server on a free port, with empty data and a clock that can be moved.
 * `settings` overrides what the environment gave, and `replacements` swaps gateways.
 * `data`, from `scratchData`, is served in place of new data, and removed on `close`.
 */
export async function startTestServer({ mode = 'test', env, settings, replacements, data } = {}) {
  data ??= await migratedData();
  const clock = movableClock();
  let running;

  async function start(port) {
    const read = readSettings(mode, { LOG_LEVEL: 'error', PORT: port, ...data.env, ...env });
    const context = await openContext({ ...read, ...settings }, { clock, ...replacements });
    running = { context, ...(await listen(context)) };
  }

  async function stop() {
    if (!running) return;
    running.app.server.closeAllConnections();
    await running.stop();
    running = null;
  }

  await start('0');
  const { url } = running;
  const { keys } = running.context;

  function renew(token) {
    const { sid, sub } = decodeJwt(token);
    return signAccessToken({ keys, clock }, { id: sid, userId: sub });
  }

  return {
    url,
    clock,
    env: data.env,
    ...peopleOn(url, renew),
    get context() {
      return running.context;
    },
    get app() {
      return running.app;
    },
    sweep: () => running.app.sweeps.runAll(),
    stop,
    async restart() {
      await stop();
      await start(new URL(url).port);
    },
    async close() {
      await stop();
      await data.remove();
    },
  };
}
