import { sql } from 'kysely';
import { inTransaction } from '#server/database/transaction.js';
import { OperatorError } from '#server/operator-error.js';
import { takeDownMessage } from '#server/features/chat/erasure.js';
import { announceFeedChange } from '#server/core/announce.js';

/** Oldest first, each with the content that it is about. */
export async function listReports({ db }, { all = false }) {
  const { rows } = await sql`
    select reports.id, reports.state, reason, details, reports.created_at,
      case when m.id is null then 'recommendation' else 'message' end as kind,
      reporter.display_name as reporter, author.display_name as author, author.id as author_id,
      coalesce(r.text, quotes.description, m.text) as text,
      media.id as file_id, media.name as file_name, p.slug as professional
    from reports
    left join messages m on m.id = message_id
    left join quotes on quotes.id = m.quote_id and m.kind = 'quote'
    left join media on media.id = m.media_id
    left join recommendations r on r.id = recommendation_id
    left join professionals p on p.id = r.professional_id
    join users reporter on reporter.id = reporter_id
    join users author on author.id = coalesce(m.sender_id, r.author_id)
    where ${all} or reports.state = 'open'
    order by reports.id`.execute(db);
  return rows;
}

async function requireReport({ db }, id) {
  const report = await db
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
  if (!report) throw new OperatorError(`There is no report ${id}. List them: goodword reports`);
  if (report.state === 'taken-down') {
    throw new OperatorError(`What report ${id} is about has been taken down already.`);
  }
  return report;
}

export const dismissReport = (outer, { id }) =>
  inTransaction(outer, async (context) => {
    await requireReport(context, id);
    await context.db
      .updateTable('reports')
      .set('state', 'dismissed')
      .where('id', '=', id)
      .execute();
  });

async function takeDownRecommendation(context, id) {
  const { authorId } = await context.db
    .updateTable('recommendations')
    .set({ state: 'rejected' })
    .where('id', '=', id)
    .returning('authorId')
    .executeTakeFirst();
  await announceFeedChange(context, authorId);
}

/** Removes the content, and closes every report about it. */
export const takeDownReported = (outer, { id }) =>
  inTransaction(outer, async (context) => {
    const { messageId, recommendationId } = await requireReport(context, id);
    if (messageId) await takeDownMessage(context, messageId);
    else await takeDownRecommendation(context, recommendationId);
    const closed = await context.db
      .updateTable('reports')
      .set({ state: 'taken-down' })
      .where((where) => where.and({ messageId, recommendationId }))
      .returning('id')
      .execute();
    return { kind: messageId ? 'message' : 'recommendation', closed: closed.length };
  });
