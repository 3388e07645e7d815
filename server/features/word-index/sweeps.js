import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';
import { SECOND } from '#rules/time.js';
import { rebuildSome, requireCurrentWords } from './rebuild.js';

// A small database is done before the first request. A large one is searched by its old words meanwhile.
const LONGEST_WAIT = 5 * SECOND;

export default async function wordIndexUpkeep(app) {
  const context = { ...app.context, db: app.context.patientDb };
  let isStopping = false;
  let running = null;

  async function rebuild() {
    while (!isStopping && (await rebuildSome(context))) await nextTurn();
  }
  function resume() {
    running ??= rebuild()
      .catch((error) => context.log.error({ err: error }, 'rebuilding the search words failed'))
      .finally(() => (running = null));
    return running;
  }

  app.addHook('onReady', async () => {
    await requireCurrentWords(context);
    await Promise.race([resume(), pause(LONGEST_WAIT, null, { ref: false })]);
  });
  // Picks up after a fault, without holding up the other sweeps.
  app.sweeps.add('word index', () => void resume());
  app.addHook('preClose', async () => {
    isStopping = true;
    await running;
  });
}
