import { events } from '#rules/events.js';
import { afterCommit } from '#server/database/transaction.js';
import { presentMessages } from './history.js';
import { membersOf } from './membership.js';

const emptied = { kind: 'erased', text: '', mediaId: null, quoteId: null };

/** Erases what a user wrote and quoted. Empty messages stay, to keep the numbering whole. */
export async function eraseChats({ db }, userId) {
  const asProvider = db.selectFrom('conversations').select('id').where('providerId', '=', userId);
  const theirQuotes = db
    .selectFrom('quotes')
    .select('id')
    .where('conversationId', 'in', asProvider);
  await db
    .updateTable('messages')
    .set(emptied)
    .where((where) =>
      where.or([where('senderId', '=', userId), where('quoteId', 'in', theirQuotes)]),
    )
    .execute();
  await db.deleteFrom('quotes').where('conversationId', 'in', asProvider).execute();
}

/** Empties one message, and with a quote also the answer to it. A file is left to the sweep. */
export async function takeDownMessage(context, id) {
  const { db } = context;
  const message = await db
    .selectFrom('messages')
    .innerJoin('conversations', 'conversations.id', 'conversationId')
    .select(['kind', 'quoteId', 'seekerId', 'providerId'])
    .where('messages.id', '=', id)
    .executeTakeFirst();
  const isQuote = message.kind === 'quote';
  const rows = await db
    .updateTable('messages')
    .set(emptied)
    .where((where) => where.and(isQuote ? { quoteId: message.quoteId } : { id }))
    .returningAll()
    .execute();
  if (isQuote) await db.deleteFrom('quotes').where('id', '=', message.quoteId).execute();
  for (const erased of await presentMessages(context, rows)) {
    await afterCommit(context, ({ realtime }) =>
      realtime.emit(membersOf(message), events.messageNew, erased),
    );
  }
}
