import { sql } from 'kysely';
import { DAY, later } from '#rules/time.js';
import { inTransaction } from '#server/database/transaction.js';
import { removeFiles } from './store.js';

const UNATTACHED_LIFE = DAY;
const BATCH = 200;

const unattached = sql`
  not exists (select from users where photo_id = media.id)
  and not exists (select from gallery_images where media_id = media.id)
  and not exists (select from messages where media_id = media.id)`;

/** Files go before the commit, so a crash leaves records to try again with, never stray files. */
async function removeWhere({ db, storage }, narrow) {
  const removed = await narrow(db.deleteFrom('media')).returning('id').execute();
  for (const { id } of removed) await removeFiles(storage, id);
}

export const removeUploadsOf = (outer, userId) =>
  inTransaction(outer, (context) =>
    removeWhere(context, (query) => query.where('uploadedBy', '=', userId)),
  );

const removeUnattachedBatch = (outer, before) =>
  inTransaction(outer, async (context) => {
    const locked = await context.db
      .selectFrom('media')
      .select('id')
      .where('createdAt', '<', before)
      .where(unattached)
      .limit(BATCH)
      .forUpdate()
      .skipLocked()
      .execute();
    const ids = locked.map(({ id }) => id);
    // Asked again under the lock, since one may have been attached a moment ago.
    if (ids.length > 0)
      await removeWhere(context, (query) => query.where('id', 'in', ids).where(unattached));
    return ids.length;
  });

export async function removeUnattached(context) {
  const before = later(context.clock.now(), -UNATTACHED_LIFE);
  while ((await removeUnattachedBatch(context, before)) === BATCH);
  await context.storage.removeDraftsBefore(before);
}
