import { events } from '#rules/events.js';
import { quoteStanding } from '#rules/quotes.js';
import { afterCommit, inTransaction } from '#server/database/transaction.js';
import { defineRefusals } from '#server/http/refusals.js';
import { findUser, person } from '#server/core/users.js';
import { holdOwnUpload } from '#server/core/uploads.js';
import { requireWithinStorage } from '#server/core/stored-bytes.js';
import { notifyUser } from '#server/core/notify.js';
import { recheckPending } from '#server/features/recommendations/verification.js';
import { presentMessages } from './history.js';
import { membersOf, readColumn, requireConversation, requireOpen } from './membership.js';

const PREVIEW_LENGTH = 140;

const refuse = defineRefusals({
  idTaken: {
    status: 409,
    field: 'id',
    en: 'Another message already has this id.',
    de: 'Eine andere Nachricht hat bereits diese ID.',
  },
  attachmentUnknown: {
    status: 400,
    field: 'mediaId',
    en: 'The attachment is no longer on the server. Send it again.',
    de: 'Der Anhang liegt nicht mehr auf dem Server. Sende ihn erneut.',
  },
});

/** The message as first stored, if this sender has sent this id here before. */
export async function alreadySent(context, conversation, senderId, id) {
  const row = await context.db
    .selectFrom('messages')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) return null;
  if (row.senderId !== senderId || row.conversationId !== conversation.id) throw refuse.idTaken();
  return (await presentMessages(context, [row]))[0];
}

/** The events go first, so that a query that fails costs only the notification. */
async function announce(context, conversation, message) {
  context.realtime.emit(membersOf(conversation), events.messageNew, message);
  if (message.quote)
    context.realtime.emit(membersOf(conversation), events.quoteUpdate, message.quote);
  const sender = await findUser(context, message.senderId);
  await notifyUser(context, conversation.otherId, {
    kind: message.quote ? 'quotes' : 'messages',
    event: message.kind === 'decision' ? quoteStanding(message.quote) : message.kind,
    from: person(sender),
    conversationId: conversation.id,
    text: [...message.text].slice(0, PREVIEW_LENGTH).join(''),
  });
}

/** Gives a message the next number of a conversation that the caller has locked. */
export async function appendMessage(context, conversation, columns) {
  const { db, clock } = context;
  const seq = conversation.lastSeq + 1;
  const createdAt = clock.now();
  const row = await db
    .insertInto('messages')
    .values({ ...columns, conversationId: conversation.id, seq, createdAt })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!row) throw refuse.idTaken();
  if (row.kind !== 'decision') await requireWithinStorage(context, row.senderId);

  // A message from an outbox must not mark as read what its sender has yet to see.
  const caughtUp = conversation.readSeq === conversation.lastSeq;
  await db
    .updateTable('conversations')
    .set({
      lastSeq: seq,
      lastMessageAt: createdAt,
      ...(caughtUp && { [readColumn(conversation, row.senderId)]: seq }),
    })
    .where('id', '=', conversation.id)
    .execute();

  if (seq === 1)
    for (const userId of membersOf(conversation)) await recheckPending(context, userId);

  const [message] = await presentMessages(context, [row]);
  await afterCommit(context, (committed) => announce(committed, conversation, message));
  return message;
}

/** Resolves once the message is committed. Sending the same id again changes nothing. */
export const sendMessage = (outer, senderId, { conversationId, id, text, mediaId }) =>
  inTransaction(outer, async (context) => {
    const conversation = await requireConversation(context, senderId, conversationId, {
      lock: true,
    });
    // Asked first: a message that got through before a block is delivered, not refused.
    const repeated = await alreadySent(context, conversation, senderId, id);
    if (repeated) return repeated;

    requireOpen(conversation);
    const kind = mediaId ? await holdOwnUpload(context, senderId, mediaId) : 'text';
    if (!kind) throw refuse.attachmentUnknown();
    return appendMessage(context, conversation, { id, senderId, kind, text, mediaId });
  });

/** Moves the user's read mark forwards, never back or past the last message. */
export async function markRead(context, userId, { conversationId, seq: wanted }) {
  const conversation = await requireConversation(context, userId, conversationId);
  const column = readColumn(conversation, userId);
  const seq = Math.max(conversation.readSeq, Math.min(wanted, conversation.lastSeq));
  await context.db
    .updateTable('conversations')
    .set(column, seq)
    .where('id', '=', conversationId)
    .where(column, '<', seq)
    .execute();

  const mark = { conversationId, userId, seq };
  context.realtime.emit(
    conversation.closed ? [userId] : membersOf(conversation),
    events.read,
    mark,
  );
  return mark;
}
