import { sql } from 'kysely';
import { limits } from '#rules/limits.js';
import { DAY } from '#rules/time.js';
import { inTransaction } from '#server/database/transaction.js';
import { refuse as refuseGenerally } from '#server/http/errors.js';
import { defineRefusals } from '#server/http/refusals.js';
import { withinRateLimit } from '#server/core/quotas.js';
import { viewerOf } from '#server/core/viewer.js';

const reportQuota = { name: 'reports', limit: limits.reportsPerDay, window: DAY };

const refuse = defineRefusals({
  ownContent: {
    status: 400,
    en: 'You cannot report what you wrote yourself.',
    de: 'Du kannst nicht melden, was du selbst geschrieben hast.',
  },
  tooManyReports: {
    status: 429,
    en: `You can send ${limits.reportsPerDay} reports a day. Try again tomorrow.`,
    de: `Du kannst ${limits.reportsPerDay} Meldungen am Tag senden. Versuche es morgen erneut.`,
  },
});

// Only what the reporter can see may be reported. A block leaves past messages in sight.
const targets = {
  message: {
    column: 'messageId',
    find: (user, id) => sql`
      select sender_id as author_id from messages m join conversations c on c.id = conversation_id
      where m.id = ${id} and kind <> 'erased' and ${user.id} in (seeker_id, provider_id)`,
  },
  recommendation: {
    column: 'recommendationId',
    find: (user, id) => sql`
      select author_id from recommendations r where id = ${id} and ${viewerOf(user).sees}`,
  },
};

/** Reporting the same thing again rewords the first report. */
export const fileReport = (outer, user, { kind, targetId, ...complaint }) =>
  inTransaction(outer, async (context) => {
    const { db, clock, log } = context;
    const { column, find } = targets[kind];
    const [target] = (await find(user, targetId).execute(db)).rows;
    if (!target) throw refuseGenerally.notFound();
    if (target.authorId === user.id) throw refuse.ownContent();
    if (!(await withinRateLimit(context, reportQuota, user.id))) {
      throw refuse.tooManyReports();
    }
    const { id } = await db
      .insertInto('reports')
      .values({ reporterId: user.id, [column]: targetId, ...complaint, createdAt: clock.now() })
      .onConflict((conflict) => conflict.columns([column, 'reporterId']).doUpdateSet(complaint))
      .returning('id')
      .executeTakeFirst();
    log.info({ reportId: id, kind }, 'report received: see `goodword reports`');
  });
