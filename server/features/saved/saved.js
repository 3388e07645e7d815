import { sql } from 'kysely';
import { events } from '#rules/events.js';
import { limits } from '#rules/limits.js';
import { newestFirst } from '#server/database/newest-first.js';
import { afterCommit, inTransaction } from '#server/database/transaction.js';
import { defineRefusals } from '#server/http/refusals.js';
import { lockUser } from '#server/core/users.js';
import { reachableBy } from '#server/core/blocks.js';
import { viewerOf } from '#server/core/viewer.js';
import { loadProfiles } from '#server/features/professionals/profiles.js';
import { refuse as refuseProfile, withOwner } from '#server/core/professionals.js';
import { requireUnchanged } from '#server/http/unchanged.js';
import { firstRecommendationsFor } from '#server/features/recommendations/lists.js';
import { latestQuotes } from './latest-quotes.js';
import { savedShape } from './shapes.js';

const refuse = defineRefusals({
  notSaved: {
    status: 404,
    en: 'This professional is no longer in Saved.',
    de: 'Diesen Profi hast du dir nicht mehr gemerkt.',
  },
  savedFull: {
    status: 409,
    en: `You can save up to ${limits.saved.toLocaleString('en')} professionals. Remove one first.`,
    de: `Du kannst dir bis zu ${limits.saved.toLocaleString('de')} Profis merken. Entferne zuerst einen.`,
  },
});

/** Newest first. `after` is the `[savedAt, professionalId]` of the row before the first. */
export function savedRows({ db }, user, range) {
  return db
    .selectFrom('savedPros')
    .selectAll()
    .where('userId', '=', user.id)
    .$call(newestFirst('savedAt', 'professionalId', range))
    .execute();
}

// Someone who is leaving and someone behind a block look the same: neither has a name.
const namesOfUnpublished = ({ db }, user, ids) =>
  db
    .selectFrom('professionals as p')
    .innerJoin('users as owner', 'owner.id', 'p.userId')
    .select(['p.id', 'p.category', 'owner.displayName'])
    .where('p.id', '=', sql`any(${ids}::uuid[])`)
    .where('p.published', '=', false)
    .where(reachableBy(user.id, 'owner'))
    .execute();

/** Each row with as much of its professional as the user may see now. */
export async function withProfessionals(context, user, rows) {
  if (rows.length === 0) return [];
  const ids = rows.map(({ professionalId }) => professionalId);
  const viewer = viewerOf(user);
  const [profiles, quotes, recommendations] = await Promise.all([
    loadProfiles(context, viewer, ids),
    latestQuotes(context, user, ids),
    firstRecommendationsFor(context, viewer, ids, limits.savedRecommendations),
  ]);
  const names = profiles.length < ids.length ? await namesOfUnpublished(context, user, ids) : [];
  return rows.map((row) => {
    const isTarget = ({ id }) => id === row.professionalId;
    const profile = profiles.find(isTarget);
    const professional = profile ?? (row.knowsName ? names.find(isTarget) : null) ?? null;
    return {
      ...row,
      available: Boolean(profile),
      professional,
      latestQuote: quotes.get(professional?.id) ?? null,
      recommendations: recommendations.filter((each) => each.professionalId === profile?.id),
    };
  });
}

async function countSaved(db, user) {
  const { count } = await db
    .selectFrom('savedPros')
    .select(sql`count(*)::int`.as('count'))
    .where('userId', '=', user.id)
    .executeTakeFirst();
  return count;
}

// A save made offline, or brought back by Undo, keeps its note though the profile has closed.
// It must not be a way to learn the name behind an id.
async function requireSavable({ db }, user, professionalId, { savedAt, knownAs }) {
  const found = await withOwner(db)
    .select(viewerOf(user).mayOpenProfile.as('isOpen'))
    .where('p.id', '=', professionalId)
    .executeTakeFirst();
  if (!found || !(found.isOpen || savedAt)) throw refuseProfile.profileUnavailable();

  if ((await countSaved(db, user)) >= limits.saved) throw refuse.savedFull();
  return { knowsName: found.isOpen || found.displayName === knownAs };
}

/** When something was saved, by the word of a device whose clock may be wrong in either direction. */
export function savedTime({ clock }, user, claimed) {
  const now = clock.now();
  return claimed ? new Date(Math.min(Math.max(user.createdAt, new Date(claimed)), now)) : now;
}

export const tellDevices = (context, user, change) =>
  afterCommit(context, ({ realtime }) => realtime.emit([user.id], events.savedChanged, change));

/** Gives a row with its professional, and sends it to the user's devices. */
export async function announceSaved(context, user, row) {
  const [saved] = await withProfessionals(context, user, [row]);
  await tellDevices(context, user, {
    professionalId: row.professionalId,
    row: savedShape.parse(saved),
  });
  return saved;
}

const isEntry = (user, professionalId) => (where) => where.and({ userId: user.id, professionalId });

const findSaved = ({ db }, user, professionalId) =>
  db.selectFrom('savedPros').selectAll().where(isEntry(user, professionalId)).executeTakeFirst();

export async function requireSaved(context, user, professionalId) {
  const row = await findSaved(context, user, professionalId);
  if (!row) throw refuse.notSaved();
  return row;
}

const setNote = ({ db }, user, professionalId, note) =>
  db
    .updateTable('savedPros')
    .set({ note })
    .where(isEntry(user, professionalId))
    .returningAll()
    .executeTakeFirst();

/** One write at a time for each user, so that limits hold and no edit is overwritten unchecked. */
export const inTurn = (outer, user, write) =>
  inTransaction(outer, async (context) => {
    await lockUser(context, user.id);
    return write(context);
  });

/** Saves a professional, or replaces the note whatever it was. */
export const saveProfessional = (outer, user, professionalId, input) =>
  inTurn(outer, user, async (context) => {
    const { db } = context;
    const { note, onlyIfNew, savedAt, knownAs } = input;
    const existing = await findSaved(context, user, professionalId);
    if (existing && (onlyIfNew || note === undefined)) return existing;
    if (existing) return setNote(context, user, professionalId, note ?? '');

    const { knowsName } = await requireSavable(context, user, professionalId, { savedAt, knownAs });
    return db
      .insertInto('savedPros')
      .values({
        userId: user.id,
        professionalId,
        knowsName,
        note: note ?? '',
        savedAt: savedTime(context, user, savedAt),
      })
      .returningAll()
      .executeTakeFirst();
  });

/** Adds `{ professionalId, note }`s that the user may see, all or none, and changes no entry. */
export const saveProfessionals = (outer, user, entries) =>
  inTurn(outer, user, async ({ db, clock }) => {
    const [ids, notes] = ['professionalId', 'note'].map((key) => entries.map((each) => each[key]));
    await sql`
      insert into saved_pros (user_id, saved_at, professional_id, note)
      select ${user.id}::uuid, ${clock.now()}::timestamptz, * from unnest(${ids}::uuid[], ${notes}::text[])
      on conflict do nothing`.execute(db);
    if ((await countSaved(db, user)) > limits.saved) throw refuse.savedFull();
  });

/** Never brings back an entry that was removed. */
export const editSaved = (outer, user, professionalId, { note, was }) =>
  inTurn(outer, user, async (context) => {
    requireUnchanged(await requireSaved(context, user, professionalId), was, { note });
    return setNote(context, user, professionalId, note);
  });

export const removeSaved = (outer, user, professionalId, { was }) =>
  inTurn(outer, user, async (context) => {
    const row = await findSaved(context, user, professionalId);
    if (!row) return;
    requireUnchanged(row, was);
    await context.db.deleteFrom('savedPros').where(isEntry(user, professionalId)).execute();
  });
