import { sql } from 'kysely';
import { limits } from '#rules/limits.js';
import { inTransaction } from '#server/database/transaction.js';
import { reachableBy } from '#server/core/blocks.js';
import { findUser, requireOnboarded } from '#server/core/users.js';
import { requestConnection } from '#server/features/circle/connections.js';
import { lockPair, pairOf } from '#server/features/circle/pairs.js';
import { isOpen, reachesAsker, wasGivenBy, wasSentTo } from './access.js';
import { announceAsk, notifyOfAsk } from './announce.js';
import { passableBy, readAnswers } from './answers.js';
import { refuse } from './refusals.js';

/** The ask, if the user may answer it. It cannot close, nor a block come, until the commit. */
async function holdAsk(context, user, id, code) {
  const selectAsk = context.db.selectFrom('asks as k').selectAll('k').where('k.id', '=', id);
  const found = await selectAsk.executeTakeFirst();
  if (!found) throw refuse.askUnavailable();
  if (found.authorId === user.id) throw refuse.ownAsk();
  await lockPair(context, pairOf(user.id, found.authorId));
  const ask = await selectAsk
    .innerJoin('users', 'users.id', 'k.authorId')
    .select([isOpen(context).as('isOpen'), wasSentTo(user.id).as('wasAsked')])
    .where(reachableBy(user.id))
    .forShare('k')
    .executeTakeFirst();
  if (!ask || !(ask.wasAsked || ask.code === code)) throw refuse.askUnavailable();
  if (!ask.isOpen) throw refuse.askClosed();
  return ask;
}

async function requireOwn({ db }, user, { recommendationId = null, referralId = null }) {
  const { rows } = await sql`
    select professional_id, referral_id from (${passableBy(user)}) own
    where recommendation_id = ${recommendationId} or referral_id = ${referralId}`.execute(db);
  if (rows.length === 0) throw refuse.nothingToPassOn();
  return rows[0];
}

/** Tells the asker of those among new answers that they can see. */
async function tellAskers(context, author, answerIds) {
  const { rows } = await sql`
    select k.id, k.category, k.author_id from standing_answers a join asks k on k.id = a.ask_id
    where a.id = any(${answerIds}::uuid[]) and a.reaches_asker`.execute(context.db);
  for (const ask of rows) {
    await announceAsk(context, ask.id, [ask.authorId]);
    await notifyOfAsk(context, [ask.authorId], 'answered', author, ask);
  }
}

/** One that no longer stands takes none of the user's room, since they cannot take it back. */
async function requireRoom({ db }, user, ask, before) {
  const { rows } = await sql`
    select (select count(*) from answers where ask_id = ${ask.id}) as taken, count(*) as given
    from standing_answers a where ask_id = ${ask.id} and ${wasGivenBy(user.id)}
      and id is distinct from ${before?.id ?? null}`.execute(db);
  if (rows[0].given >= limits.answersPerPerson) throw refuse.tooManyAnswers();
  if (!before && rows[0].taken >= limits.answersPerAsk) throw refuse.askFull();
}

/** Naming the same professional again rewords the answer. */
export const sendAnswer = (outer, user, askId, { text, code, ...choice }) =>
  inTransaction(outer, async (context) => {
    const { db, clock } = context;
    requireOnboarded(user);
    const ask = await holdAsk(context, user, askId, code);
    const named = await requireOwn(context, user, choice);
    const before = await db
      .selectFrom('answers')
      .selectAll()
      .where((where) => where.and({ askId, authorId: user.id, ...named }))
      .executeTakeFirst();
    // First, since the request makes a visitor's earlier answers stand again.
    if (!ask.wasAsked) await requestConnection(context, user, ask.authorId);
    await requireRoom(context, user, ask, before);

    // The asker may have read one that joined by itself, and would miss the friend's own line.
    const isNews = !before || (before.way === 'joined' && before.seen);
    const columns = {
      text: text ?? before?.text ?? '',
      way: ask.wasAsked ? 'asked' : 'link',
      ...(isNews && { seen: false, createdAt: clock.now() }),
    };
    const write = before
      ? db.updateTable('answers').set(columns).where('id', '=', before.id)
      : db.insertInto('answers').values({ askId, authorId: user.id, ...named, ...columns });
    const { id } = await write.returning('id').executeTakeFirst();
    await announceAsk(context, askId, isNews ? [user.id] : [user.id, ask.authorId]);
    if (isNews) await tellAskers(context, user, [id]);
    return (await readAnswers(context, user, sql`a.id = ${id}`))[0];
  });

/** Adds a recommendation or referral, just verified, to friends' open asks for its trade. */
export async function joinOpenAsks(
  context,
  authorId,
  { professionalId = null, referralId = null },
) {
  const { rows } = await sql`
    insert into answers (ask_id, author_id, professional_id, referral_id, way, created_at)
    select k.id, ${authorId}, ${professionalId}, ${referralId}, 'joined', ${context.clock.now()}
    from asks k
    where ${isOpen(context)}
      and k.author_id in (select friend_id from friends where user_id = ${authorId})
      and k.category in (
        select unnest(category || other_categories) from professionals where id = ${professionalId}
        union all select category from referrals where id = ${referralId})
      and (select count(*) from answers where ask_id = k.id) < ${limits.answersPerAsk}
      and (select count(*) from standing_answers where ask_id = k.id and author_id = ${authorId})
        < ${limits.answersPerPerson}
    for key share of k
    on conflict do nothing returning id`.execute(context.db);
  if (rows.length === 0) return;
  const ids = rows.map(({ id }) => id);
  await tellAskers(context, await findUser(context, authorId), ids);
}

/** Tells those who were passed a referral that it has changed, or is about to go. */
export async function announceToAskers(context, referral) {
  const answers = await context.db
    .selectFrom('standingAnswers')
    .select(['askId', 'askerId'])
    .where((where) => where.and({ referralId: referral.id, authorId: referral.authorId }))
    .execute();
  for (const { askId, askerId } of answers) await announceAsk(context, askId, [askerId]);
}

/** For a referral that gives way to a profile. An answer that was sent wins over one that joined. */
export async function moveAnswers(context, referral, professionalId) {
  const { db } = context;
  await announceToAskers(context, referral);
  const ofProfile = sql`author_id = ${referral.authorId} and professional_id = ${professionalId}`;
  await sql`
    delete from answers where ${ofProfile} and way = 'joined'
      and ask_id in (select ask_id from answers where referral_id = ${referral.id})`.execute(db);
  await sql`
    update answers set referral_id = null, professional_id = ${professionalId}
    where referral_id = ${referral.id}
      and ask_id not in (select ask_id from answers where ${ofProfile})`.execute(db);
}

/** Removes an answer: anybody's, unless `authorId` is given. */
export const removeAnswer = (outer, id, authorId) =>
  inTransaction(outer, async (context) => {
    const { db } = context;
    const matching = (where) => where.and({ id, authorId });
    const shown = await db.selectFrom('standingAnswers').selectAll().where(matching).execute();
    await db.deleteFrom('answers').where(matching).execute();
    for (const answer of shown) {
      const { askId, askerId, way } = answer;
      await announceAsk(context, askId, way === 'joined' ? [askerId] : [askerId, answer.authorId]);
    }
  });

/** An answer to one of the user's asks, as a row of `standing_answers`. */
export async function requireReceived({ db }, user, id) {
  const answer = await db
    .selectFrom('standingAnswers as a')
    .selectAll()
    .where('id', '=', id)
    .where(reachesAsker(user.id))
    .executeTakeFirst();
  if (!answer) throw refuse.answerUnavailable();
  return answer;
}

/** Thanks reach their friend once. Of an answer that joined by itself, they name no ask. */
export const thank = (outer, user, id) =>
  inTransaction(outer, async (context) => {
    const { askId, authorId, way } = await requireReceived(context, user, id);
    const thanked = await context.db
      .updateTable('answers')
      .set({ thanked: true, seen: true })
      .where((where) => where.and({ id, thanked: false }))
      .returning('id')
      .executeTakeFirst();
    if (!thanked) return;
    const isKnown = way !== 'joined';
    await announceAsk(context, askId, isKnown ? [user.id, authorId] : [user.id]);
    await notifyOfAsk(context, [authorId], 'thanked', user, isKnown ? { id: askId } : {});
  });

/** By id, so that one that arrives meanwhile stays new. */
export async function markAnswersSeen(context, user, askId, ids) {
  const { rows } = await sql`
    update answers set seen = true
    where ask_id = (select id from asks where id = ${askId} and author_id = ${user.id})
      and id = any(${ids}::uuid[]) and not seen returning id`.execute(context.db);
  if (rows.length > 0) await announceAsk(context, askId, [user.id]);
}
