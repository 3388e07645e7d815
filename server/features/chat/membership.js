import { sql } from 'kysely';
import { defineRefusals } from '#server/http/refusals.js';
import { barredFrom } from '#server/core/blocks.js';

export const refuse = defineRefusals({
  conversationUnknown: {
    status: 404,
    en: 'This conversation is not available.',
    de: 'Diese Unterhaltung ist nicht verfügbar.',
  },
  blocked: {
    status: 403,
    en: 'You can’t exchange messages with this person.',
    de: 'Mit dieser Person kannst du keine Nachrichten austauschen.',
  },
  recipientDeleted: {
    status: 403,
    en: 'This person has deleted their account.',
    de: 'Diese Person hat ihr Konto gelöscht.',
  },
  recipientUnavailable: {
    status: 403,
    en: 'This account is not available.',
    de: 'Dieses Konto ist nicht verfügbar.',
  },
});

const bySide = (userId, asSeeker, asProvider) =>
  sql`(case when conversations.seeker_id = ${userId}
    then ${sql.ref(`conversations.${asSeeker}`)} else ${sql.ref(`conversations.${asProvider}`)} end)`;

export const readSeqOf = (userId) => bySide(userId, 'seekerReadSeq', 'providerReadSeq');

/**
 * The user's conversations, and no others, as they see them. Every query on chat starts here.
 * A deleted account has none: its socket may have got in just before, with events still waiting.
 */
export const conversationsOf = (db, userId) =>
  db
    .selectFrom('conversations')
    .innerJoin('users as other', (join) =>
      join.on('other.id', '=', bySide(userId, 'providerId', 'seekerId')),
    )
    .selectAll('conversations')
    .select([
      'other.id as otherId',
      readSeqOf(userId).as('readSeq'),
      bySide(userId, 'providerReadSeq', 'seekerReadSeq').as('otherReadSeq'),
      sql`case when other.status = 'suspended' then 'unavailable'
        when other.status <> 'active' then 'deleted'
        when ${barredFrom(userId, 'other')} then 'blocked'
        end`.as('closed'),
    ])
    .where((where) => where.or({ seekerId: userId, providerId: userId }))
    .where(sql`exists (select from users where id = ${userId} and status = 'active')`);

const lockConversations = (db, which) =>
  db.selectFrom('conversations').select('id').where(which).orderBy('id').forNoKeyUpdate().execute();

/** Waits for what these two are sending each other, and holds back more until the commit. */
export const holdChatsBetween = ({ db }, userIds) =>
  lockConversations(db, (where) =>
    where.and([where('seekerId', 'in', userIds), where('providerId', 'in', userIds)]),
  );

/** With `lock`, writers to the conversation take turns until the transaction ends. */
export async function requireConversation({ db }, userId, id, { lock = false } = {}) {
  // A statement of its own: one that waits for a lock would not see a block made meanwhile.
  if (lock)
    await lockConversations(db, (where) =>
      where.and([where('id', '=', id), where.or({ seekerId: userId, providerId: userId })]),
    );
  const conversation = await conversationsOf(db, userId)
    .where('conversations.id', '=', id)
    .executeTakeFirst();
  if (!conversation) throw refuse.conversationUnknown();
  return conversation;
}

const refusalWhenClosed = {
  blocked: refuse.blocked,
  deleted: refuse.recipientDeleted,
  unavailable: refuse.recipientUnavailable,
};

export function requireOpen({ closed }) {
  if (closed) throw refusalWhenClosed[closed]();
}

export const membersOf = ({ seekerId, providerId }) => [seekerId, providerId];

export const readColumn = (conversation, userId) =>
  conversation.seekerId === userId ? 'seekerReadSeq' : 'providerReadSeq';
