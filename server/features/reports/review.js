import { sql } from 'kysely';
import { inTransaction } from '#server/database/transaction.js';
import { OperatorError } from '#server/operator-error.js';
import { kinds } from './kinds.js';

const contentOf = async ({ db }, { kind, targetId }) =>
  (await kinds[kind].content(targetId).execute(db)).rows[0];

const noContent = { text: null, fileId: null, fileName: null, professional: null };

/** Oldest first, each with the content that it is about. */
export async function listReports(context, { all = false }) {
  const { rows } = await sql`
    select reports.id, state, reason, details, reports.created_at, kind, target_id, author_id,
      reporter.display_name as reporter, author.display_name as author
    from reports
    join users reporter on reporter.id = reporter_id
    join users author on author.id = author_id
    where ${all} or state = 'open'
    order by reports.id`.execute(context.db);
  const reports = [];
  for (const row of rows)
    reports.push({ ...row, ...noContent, ...(await contentOf(context, row)) });
  return reports;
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

/** Removes the content, and closes every report about it. */
export const takeDownReported = (outer, { id }) =>
  inTransaction(outer, async (context) => {
    const { kind, targetId, authorId } = await requireReport(context, id);
    if (await contentOf(context, { kind, targetId })) await kinds[kind].takeDown(context, targetId);
    const closed = await context.db
      .updateTable('reports')
      .set({ state: 'taken-down' })
      .where((where) => where.and({ kind, targetId, authorId }))
      .returning('id')
      .execute();
    return { kind, closed: closed.length };
  });

/** A complaint may quote what it is about, so it goes when that does. */
export async function forgetOrphanedReports({ db }) {
  for (const [kind, { table }] of Object.entries(kinds)) {
    await db
      .deleteFrom('reports')
      .where('kind', '=', kind)
      .where(sql`not exists (select from ${sql.table(table)} where id = target_id)`)
      .execute();
  }
}
