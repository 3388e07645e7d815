import { sql } from 'kysely';
import { limits } from '#rules/limits.js';
import { DAY, later } from '#rules/time.js';
import { inTransaction } from '#server/database/transaction.js';
import { eraseChats } from '#server/features/chat/erasure.js';
import { removeUploadsOf } from '#server/features/media/removal.js';

// Until then, signing in shows the deletion status. The days to spare keep the promise through
// an outage.
const ERASE_AFTER = (limits.erasureDays - 2) * DAY;

/** Rows that go with a user, by the columns that name them. A test finds any that are missing. */
export const ownedRows = {
  reports: ['reporterId', 'authorId'],
  noticeAddresses: ['userId'],
  reminders: ['userId'],
  answers: ['authorId'],
  askMarks: ['userId'],
  askRecipients: ['userId'],
  asks: ['authorId'],
  recommendations: ['authorId'],
  sentLists: ['senderId', 'recipientId'],
  lists: ['ownerId'],
  referrals: ['authorId'],
  referralBars: ['authorId'],
  savedPros: ['userId'],
  professionals: ['userId'],
  entitlements: ['userId'],
  connections: ['userA', 'userB'],
  blocks: ['blockerId', 'blockedId'],
  lookups: ['senderId'],
  invites: ['userId'],
  sessions: ['userId'],
  storedBytes: ['userId'],
};

/** What others' rows say of the user: their number as it was typed, or a code for it. */
async function eraseMentions({ db }, { emailHash, phoneHash }) {
  for (const table of ['lookups', 'oneTimeCodes']) {
    await db.deleteFrom(table).where('identifierHash', 'in', [emailHash, phoneHash]).execute();
  }
}

const erase = (outer, user) =>
  inTransaction(outer, async (context) => {
    const { db } = context;
    for (const [table, columns] of Object.entries(ownedRows)) {
      await db
        .deleteFrom(table)
        .where((where) => where.or(columns.map((column) => where(column, '=', user.id))))
        .execute();
    }
    await eraseMentions(context, user);
    await eraseChats(context, user.id);
    await removeUploadsOf(context, user.id);
    await sql`
      update users set status = 'deleted', auth_id = default, email_hash = null, phone_hash = null,
        display_name = '', photo_id = null, home_lat = null, home_lng = null, home_label = null,
        notifications = default, mailbox_hash = null, findable_by_phone = default
      where id = ${user.id}`.execute(db);
  });

/** One account that cannot be erased holds up no other, and is tried again in the next sweep. */
export async function eraseDueAccounts(context) {
  const due = await context.db
    .selectFrom('users')
    .select(['id', 'emailHash', 'phoneHash'])
    .where('status', '=', 'deleting')
    .where('deletionRequestedAt', '<=', later(context.clock.now(), -ERASE_AFTER))
    .execute();
  const failures = [];
  for (const user of due) await erase(context, user).catch((error) => failures.push(error));
  if (failures.length > 0) throw new AggregateError(failures, 'Some accounts were not erased');
}
