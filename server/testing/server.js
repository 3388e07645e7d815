import { decodeJwt } from 'jose';
import { later, MINUTE, SECOND } from '#rules/time.js';
import { openContext } from '#server/context.js';
import { signAccessToken } from '#server/core/sessions.js';
import { listen } from '#server/listen.js';
import { readSettings } from '#server/settings.js';
import { movableClock } from './clock.js';
import { peopleOn } from './people.js';
import { migratedData } from './scratch.js';

/**
 * The real server on `port` or a free one, with empty data and a clock that can be moved.
 * `settings` overrides what the environment gave, and `replacements` swaps gateways.
 * `data`, from `scratchData`, is served in place of new data, and removed on `close`.
 */
export async function startTestServer({
  mode = 'test',
  port = '0',
  env,
  settings,
  replacements,
  data,
} = {}) {
  data ??= await migratedData();
  const clock = movableClock();
  let running;

  async function start() {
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

  await start();
  const { url } = running;
  port = new URL(url).port;
  const { keys } = running.context;

  function renew(token) {
    const { sid, sub, exp } = decodeJwt(token);
    if (exp * SECOND > later(clock.now(), 10 * MINUTE)) return token;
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
      await start();
    },
    async close() {
      await stop();
      await data.remove();
    },
  };
}
