import { sql } from 'kysely';
import { notificationKinds } from '#rules/input/account.js';
import { limits } from '#rules/limits.js';
import { DAY, later } from '#rules/time.js';
import { prepared } from '#server/database/prepared.js';
import { defineRefusals } from '#server/http/refusals.js';
import { hashColumn, identifierHash } from './hashes.js';
import { findByIdentifier } from './identities.js';
import { thumbnailUrl } from './media-shapes.js';

const refuse = defineRefusals({
  onboardingNeeded: {
    status: 409,
    en: 'Set your name and home area first.',
    de: 'Lege zuerst deinen Namen und deinen Wohnort fest.',
  },
});

export const photoUrl = (photoId) => (photoId ? thumbnailUrl(photoId) : null);

/** What others may know of a user. */
export const person = ({ id, displayName, photoId }) => ({
  id,
  displayName,
  photoUrl: photoUrl(photoId),
});

export const homeOf = (user) =>
  user.homeLat === null ? null : { lat: user.homeLat, lng: user.homeLng };

/** A kind is on until it is switched off, also one that is newer than the account. */
const switchesOf = ({ notifications }) =>
  Object.fromEntries(notificationKinds.map((kind) => [kind, notifications[kind] ?? true]));

export const isOnboarded = (user) => user.displayName !== '' && user.homeLat !== null;

export function requireOnboarded(user) {
  if (!isOnboarded(user)) throw refuse.onboardingNeeded();
}

const selectUser = (db, id) => db.selectFrom('users').selectAll().where('id', '=', id);

export const findUser = ({ db }, id) => selectUser(db, id).executeTakeFirst();

/** Reads a user, and makes others who lock them wait until the transaction ends. */
export const lockUser = ({ db }, id) => selectUser(db, id).forNoKeyUpdate().executeTakeFirst();

/** A user as only they may see it. */
export async function ownUser({ db }, user) {
  const ownProfile = sql`${prepared} select id from professionals where user_id = ${user.id}`;
  const [profile] = (await ownProfile.execute(db)).rows;
  return {
    ...user,
    ...person(user),
    notifications: switchesOf(user),
    erasedBy: user.deletionRequestedAt && later(user.deletionRequestedAt, limits.erasureDays * DAY),
    phoneVerified: user.phoneHash !== null,
    onboarded: isOnboarded(user),
    professionalId: profile?.id ?? null,
  };
}

export async function findOrCreateUser(context, identifier) {
  const known = await findByIdentifier(context, identifier);
  if (known) return known;
  const column = hashColumn[identifier.kind];
  const hash = identifierHash(context, identifier);
  await context.db
    .insertInto('users')
    .values({ [column]: hash, createdAt: context.clock.now() })
    .onConflict((conflict) => conflict.column(column).doNothing())
    .execute();
  return context.db.selectFrom('users').selectAll().where(column, '=', hash).executeTakeFirst();
}
