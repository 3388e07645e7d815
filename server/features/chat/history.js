import { presentMedia } from '#server/core/media-shapes.js';
import { presentQuote } from './quote-shapes.js';
import { requireConversation } from './membership.js';

async function byId(db, table, wanted, present) {
  const ids = wanted.filter(Boolean);
  if (ids.length === 0) return new Map();
  const rows = await db.selectFrom(table).selectAll().where('id', 'in', ids).execute();
  return new Map(rows.map((row) => [row.id, present(row)]));
}

/** Message rows with their files, and their quotes as those stand now. */
export async function presentMessages({ db, clock }, rows) {
  const files = await byId(
    db,
    'media',
    rows.map((row) => row.mediaId),
    presentMedia,
  );
  const quotes = await byId(
    db,
    'quotes',
    rows.map((row) => row.quoteId),
    (row) => presentQuote(row, clock.now()),
  );
  return rows.map(({ mediaId, quoteId, ...message }) => ({
    ...message,
    media: files.get(mediaId) ?? null,
    quote: quotes.get(quoteId) ?? null,
  }));
}

/**
 * A page of messages, oldest first: the last one, the one before `cursor`, or the one following
 * `after`. Messages are numbered without gaps, so a page is a range however long the history.
 */
export async function messagePage(context, userId, conversationId, { limit, cursor, after }) {
  const { lastSeq } = await requireConversation(context, userId, conversationId);
  const forwards = after !== undefined;
  const last = Math.min(lastSeq, forwards ? after + limit : (cursor ?? Infinity) - 1);
  const beforeFirst = forwards ? after : Math.max(0, last - limit);

  const rows = await context.db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .where('seq', '>', beforeFirst)
    .where('seq', '<=', last)
    .orderBy('seq')
    .execute();
  const next = forwards ? last < lastSeq && last : beforeFirst > 0 && beforeFirst + 1;
  return {
    items: await presentMessages(context, rows),
    nextCursor: next ? String(next) : null,
    lastSeq,
    serverTime: context.clock.now(),
  };
}
