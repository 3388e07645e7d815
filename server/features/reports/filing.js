import { sql } from 'kysely';
import { limits } from '#rules/limits.js';
import { DAY } from '#rules/time.js';
import { inTransaction } from '#server/database/transaction.js';
import { refuse as refuseGenerally } from '#server/http/errors.js';
import { defineRefusals } from '#server/http/refusals.js';
import { withinRateLimit } from '#server/core/quotas.js';
import { kinds } from './kinds.js';

const reportQuota = { name: 'reports', limit: limits.reportsPerDay, window: DAY };

const refuse = defineRefusals({
  ownContent: {
    status: 400,
    en: 'You cannot report yourself, or what is your own.',
    de: 'Du kannst weder dich selbst noch eigene Inhalte melden.',
  },
  tooManyReports: {
    status: 429,
    en: `You can send ${limits.reportsPerDay} reports a day. Try again tomorrow.`,
    de: `Du kannst ${limits.reportsPerDay} Meldungen am Tag senden. Versuche es morgen erneut.`,
  },
});

/** Reporting the same thing again rewords the report that is still open. */
export const fileReport = (outer, user, { kind, targetId, ...complaint }) =>
  inTransaction(outer, async (context) => {
    const { db, clock, log } = context;
    const [target] = (await kinds[kind].authorSeenBy(user, targetId).execute(db)).rows;
    if (!target) throw refuseGenerally.notFound();
    if (target.authorId === user.id) throw refuse.ownContent();
    if (!(await withinRateLimit(context, reportQuota, user.id))) {
      throw refuse.tooManyReports();
    }
    const { id } = await db
      .insertInto('reports')
      .values({
        reporterId: user.id,
        kind,
        targetId,
        authorId: target.authorId,
        ...complaint,
        createdAt: clock.now(),
      })
      .onConflict((conflict) =>
        conflict
          .columns(['kind', 'targetId', 'reporterId'])
          .where('state', '=', sql.lit('open'))
          .doUpdateSet(complaint),
      )
      .returning('id')
      .executeTakeFirst();
    log.info({ reportId: id, kind }, 'report received: see `goodword reports`');
  });
