import { removeUploadsOf } from '../media/removal.js';

/** Erases what a user wrote, quoted and uploaded. Empty messages stay, to keep the numbering whole. */
export async function eraseChatsAndUploads(context, userId) {
  const { db } = context;
  const asProvider = db.selectFrom('conversations').select('id').where('providerId', '=', userId);
  const theirQuotes = db
    .selectFrom('quotes')
    .select('id')
    .where('conversationId', 'in', asProvider);
  await db
    .updateTable('messages')
    .set({ kind: 'erased', text: '', mediaId: null, quoteId: null })
    .where((where) =>
      where.or([where('senderId', '=', userId), where('quoteId', 'in', theirQuotes)]),
    )
    .execute();
  await db.deleteFrom('quotes').where('conversationId', 'in', asProvider).execute();
  await removeUploadsOf(context, userId);
}
