import { sql } from 'kysely';
import { presentQuote } from '#server/features/chat/quote-shapes.js';

/** The last quote that each of these professionals sent to the user, by the professional's id. */
export async function latestQuotes({ db, clock }, user, professionalIds) {
  const rows = await db
    .selectFrom('conversations as c')
    .innerJoin('quotes as q', 'q.conversationId', 'c.id')
    .innerJoin('messages as m', (join) =>
      join.onRef('m.quoteId', '=', 'q.id').on('m.kind', '=', 'quote'),
    )
    .distinctOn('c.professionalId')
    .selectAll('q')
    .select('c.professionalId')
    .where('c.seekerId', '=', user.id)
    .where('c.professionalId', '=', sql`any(${professionalIds}::uuid[])`)
    .orderBy('c.professionalId')
    .orderBy('m.seq', 'desc')
    .execute();
  return new Map(rows.map((row) => [row.professionalId, presentQuote(row, clock.now())]));
}
