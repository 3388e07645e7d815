import { sql } from 'kysely';
import { MINUTE } from '#rules/time.js';

const SWEEP_LOCK = 7_001;

/**
 * Timed upkeep. A sweep works out what is due from the database and the clock alone,
 * so a restart loses none, and the first round after one catches up.
 */
export function createSweeps(context) {
  const sweeps = [];
  let timer;
  let round = Promise.resolve();

  async function runDue(force) {
    for (const sweep of sweeps) {
      if (!force && Date.now() < sweep.dueAt) continue;
      sweep.dueAt = Date.now() + sweep.every;
      try {
        await sweep.run(context);
      } catch (error) {
        if (force) throw error;
        context.log.error({ err: error, sweep: sweep.name }, 'sweep failed');
      }
    }
  }

  // The lock is held by a connection of its own, so it goes when a process dies.
  const asOnlyProcess = (work) =>
    context.settings.databaseUrl
      ? context.db.transaction().execute(async (holder) => {
          const lock = sql`select pg_try_advisory_xact_lock(${SWEEP_LOCK}) as won`;
          if ((await lock.execute(holder)).rows[0].won) await work();
        })
      : work();

  function tick() {
    round = asOnlyProcess(() => runDue(false))
      .catch((error) => context.log.error({ err: error }, 'sweeps could not start'))
      .then(() => (timer = setTimeout(tick, MINUTE / 2).unref()));
  }

  return {
    add: (name, run, { every = 0 } = {}) => sweeps.push({ name, run, every, dueAt: 0 }),
    start: tick,
    runAll: () => runDue(true),
    async stop() {
      await round;
      clearTimeout(timer);
    },
  };
}
