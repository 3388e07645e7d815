import { sql } from 'kysely';
import { publicNumber } from '#rules/public-number.js';
import { newestFirst } from '#server/database/newest-first.js';
import { page, rowsFor } from '#server/http/paging.js';
import { defineRefusals } from '#server/http/refusals.js';
import { person, requireOnboarded } from '#server/core/users.js';
import { barredFrom } from '#server/core/blocks.js';
import { presentMessages } from './history.js';
import { conversationsOf, readSeqOf, refuse as refuseChat } from './membership.js';

const refuse = defineRefusals({
  professionalUnavailable: {
    status: 404,
    en: 'This profile is not available.',
    de: 'Dieses Profil ist nicht verfügbar.',
  },
  ownProfile: {
    status: 400,
    en: 'You can’t message yourself.',
    de: 'Du kannst dir nicht selbst schreiben.',
  },
});

const nameWhenClosed = {
  deleted: { en: 'Deleted user', de: 'Gelöschtes Konto' },
  unavailable: { en: 'Unavailable user', de: 'Nicht verfügbares Konto' },
};

const unreadBy = (userId) => sql`(
  select count(*) from messages
  where conversation_id = conversations.id and seq > ${readSeqOf(userId)} and sender_id <> ${userId})`;

const detailed = (db, userId) =>
  conversationsOf(db, userId)
    .leftJoin('professionals', 'professionals.id', 'professionalId')
    .select(['other.displayName', 'other.photoId', 'category', unreadBy(userId).as('unreadCount')])
    .select(['professionals.socialLinks', 'professionals.listed'])
    .select(sql`services -> 0 ->> 'currency'`.as('currency'));

async function present(context, { user, language }, rows) {
  if (rows.length === 0) return [];
  const lastRows = await context.db
    .selectFrom('messages')
    .selectAll()
    .where((where) =>
      where.or(rows.map(({ id, lastSeq }) => where.and({ conversationId: id, seq: lastSeq }))),
    )
    .execute();
  const lastMessages = await presentMessages(context, lastRows);
  return rows.map((row) => ({
    ...row,
    chatChannelId: row.id,
    role: row.seekerId === user.id ? 'seeker' : 'professional',
    other: person({
      id: row.otherId,
      displayName: nameWhenClosed[row.closed]?.[language] ?? row.displayName,
      photoId: row.closed ? null : row.photoId,
    }),
    category: row.closed ? null : row.category,
    phone:
      row.seekerId === user.id && row.listed && !row.closed ? publicNumber(row.socialLinks) : null,
    lastMessage: lastMessages.find(({ conversationId }) => conversationId === row.id) ?? null,
  }));
}

export async function showConversation(context, viewer, id) {
  const rows = await detailed(context.db, viewer.user.id)
    .where('conversations.id', '=', id)
    .execute();
  if (rows.length === 0) throw refuseChat.conversationUnknown();
  return (await present(context, viewer, rows))[0];
}

async function unreadTotal({ db }, userId) {
  const { total } = await conversationsOf(db, userId)
    .clearSelect()
    .select(sql`coalesce(sum(${unreadBy(userId)}), 0)::int`.as('total'))
    .where('lastSeq', '>', readSeqOf(userId))
    .executeTakeFirst();
  return total;
}

/** Newest first. A conversation shows once it has a message, so opening one tells nobody. */
export async function listConversations(context, viewer, query) {
  const rows = await detailed(context.db, viewer.user.id)
    .where('lastSeq', '>', 0)
    .$call(newestFirst('lastMessageAt', 'conversations.id', rowsFor(query)))
    .execute();
  const { items, nextCursor } = page(rows, query.limit, (row) => [row.lastMessageAt, row.id]);
  return {
    items: await present(context, viewer, items),
    nextCursor,
    unreadCount: await unreadTotal(context, viewer.user.id),
  };
}

/** The id of the seeker's one conversation with a professional, made if need be. */
export async function openConversation({ db, clock }, seeker, professionalId) {
  requireOnboarded(seeker);
  const profile = await db
    .selectFrom('professionals')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId as providerId', 'published'])
    .select(barredFrom(seeker.id).as('barred'))
    .where('professionals.id', '=', professionalId)
    .where('status', '=', 'active')
    .executeTakeFirst();
  if (!profile) throw refuse.professionalUnavailable();
  if (profile.providerId === seeker.id) throw refuse.ownProfile();
  if (profile.barred) throw refuseChat.blocked();

  // An unpublished profile keeps its conversations, but gets no new ones.
  const pair = { seekerId: seeker.id, providerId: profile.providerId };
  if (profile.published) {
    await db
      .insertInto('conversations')
      .values({ ...pair, professionalId, lastMessageAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  const found = await db
    .selectFrom('conversations')
    .select('id')
    .where((where) => where.and(pair))
    .executeTakeFirst();
  if (!found) throw refuse.professionalUnavailable();
  return found.id;
}
