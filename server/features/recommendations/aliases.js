import { sql } from 'kysely';
import { announceFeedChange } from '#server/core/announce.js';
import { mailboxHash } from '#server/core/mailboxes.js';
import { takeTurn } from '#server/core/turns.js';
import { inTransaction } from '#server/database/transaction.js';
import { isOnlyVoice } from './verification.js';

/**
 * Only a hash of an address is kept, so an account's mailbox can be learned only as it signs in.
 * What its aliases then turn out to have said twice, or of their own profile, is pending again.
 */
export async function learnMailbox(outer, user, email) {
  const hash = mailboxHash(outer, email);
  if (user.mailboxHash === hash) return;
  await inTransaction(outer, async (context) => {
    const { db } = context;
    await db.updateTable('users').set({ mailboxHash: hash }).where('id', '=', user.id).execute();
    await takeTurn(context, hash);
    const { rows } = await sql`
      update recommendations r set state = 'pending' from users author
      where author.id = r.author_id and author.mailbox_hash = ${hash}
        and r.state = 'verified' and not ${isOnlyVoice}
      returning r.author_id`.execute(db);
    for (const authorId of new Set(rows.map((row) => row.authorId))) {
      await announceFeedChange(context, authorId);
    }
  });
}
