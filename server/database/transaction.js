const DEADLOCK = '40P01';
const ATTEMPTS = 4;

/**
 * Runs `work` with a context whose `db` is a transaction, or joins the one under way.
 * Use only that context inside: the embedded database has a single connection.
 */
export async function inTransaction(context, work) {
  if (context.db.isTransaction) return work(context);
  for (let attempt = 1; ; attempt += 1) {
    const effects = [];
    let result;
    try {
      result = await context.db.transaction().execute((db) => work({ ...context, db, effects }));
    } catch (error) {
      if (error.code === DEADLOCK && attempt < ATTEMPTS) continue;
      throw error;
    }
    for (const effect of effects) await afterCommit(context, effect);
    return result;
  }
}

/** Holds back an event or notification until the write is safe. Its failure fails no request. */
export async function afterCommit(context, effect) {
  if (context.effects) return void context.effects.push(effect);
  try {
    await effect(context);
  } catch (error) {
    context.log.error({ err: error }, 'follow-up to a write failed');
  }
}
