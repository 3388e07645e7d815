import { roundToArea } from '#rules/distance.js';
import { events } from '#rules/events.js';
import { limits } from '#rules/limits.js';
import { DAY } from '#rules/time.js';
import { afterCommit, inTransaction } from '#server/database/transaction.js';
import { defineRefusals } from '#server/http/refusals.js';
import { announceRequestChange } from '#server/core/announce.js';
import { announceToAcquaintances } from '#server/core/departures.js';
import { identifierHash } from '#server/core/hashes.js';
import { spendQuota } from '#server/core/quotas.js';
import { holdOwnUpload } from '#server/core/uploads.js';
import { requestDeletion } from '#server/features/deletion/request.js';
import { reindexProfile } from '#server/features/professionals/own-profile.js';
import { recheckPending } from '#server/features/recommendations/verification.js';
import { recheckReferrals } from '#server/features/referrals/verification.js';
import { findByIdentifier } from '#server/core/identities.js';
import { isOnboarded, lockUser } from '#server/core/users.js';

const UNIQUE_VIOLATION = '23505';

const { homeChangesPerDay: perDay, homeChangesIn30Days: perMonth } = limits;

// Each move shows whether an author's home is within 25 km of one more point.
const moveQuotas = [
  { name: 'home changes', limit: perDay, window: DAY },
  { name: 'home changes in 30 days', limit: perMonth, window: 30 * DAY },
];

const refuse = defineRefusals({
  tooManyMoves: {
    status: 429,
    field: 'homeLat',
    en: `Your home area can be changed ${perDay} times a day, and ${perMonth} times in 30 days. To look elsewhere, use “Looking near” on Home.`,
    de: `Du kannst deinen Wohnort ${perDay}-mal am Tag und ${perMonth}-mal in 30 Tagen ändern. Einen anderen Suchort wählst du auf der Startseite.`,
  },
  photoUnknown: {
    status: 400,
    field: 'photoId',
    en: 'Choose a picture that you uploaded.',
    de: 'Wähle ein Bild, das du hochgeladen hast.',
  },
  phoneInUse: {
    status: 409,
    field: 'phone',
    en: 'That phone number belongs to another account.',
    de: 'Diese Telefonnummer gehört zu einem anderen Konto.',
  },
});

const update = ({ db }, userId, columns) =>
  db.updateTable('users').set(columns).where('id', '=', userId).returningAll().executeTakeFirst();

async function homeColumns(context, user, point) {
  const { lat, lng } = roundToArea(point);
  const isMove = user.homeLat !== null && (lat !== user.homeLat || lng !== user.homeLng);
  for (const quota of isMove ? moveQuotas : []) {
    if (!(await spendQuota(context, quota, user.id))) throw refuse.tooManyMoves();
  }
  return { homeLat: lat, homeLng: lng };
}

async function requireOwnImage(context, user, id) {
  if ((await holdOwnUpload(context, user.id, id)) !== 'image') throw refuse.photoUnknown();
}

export const changeAccount = (outer, { id }, { homeLat, homeLng, notifications, ...changes }) =>
  inTransaction(outer, async (context) => {
    const user = await lockUser(context, id);
    if (changes.photoId) await requireOwnImage(context, user, changes.photoId);
    const changed = await update(context, id, {
      ...changes,
      ...(homeLat !== undefined &&
        (await homeColumns(context, user, { lat: homeLat, lng: homeLng }))),
      notifications: { ...user.notifications, ...notifications },
    });
    if (changed.displayName !== user.displayName || changed.photoId !== user.photoId) {
      await announceToAcquaintances(context, id);
    }
    if (changed.displayName !== user.displayName) await reindexProfile(context, changed);
    await afterCommit(context, ({ realtime }) => realtime.emit([id], events.accountChanged));
    return changed;
  });

/** A sign-up that was left halfway gives its number up, and is erased if that was all it had. */
async function freePhone(context, holderId) {
  const holder = await lockUser(context, holderId);
  if (holder.status !== 'active' || isOnboarded(holder)) throw refuse.phoneInUse();
  await update(context, holder.id, { phoneHash: null });
  if (!holder.emailHash) await requestDeletion(context, holder);
}

export const addPhone = (outer, user, phone) =>
  inTransaction(outer, async (context) => {
    const holder = await findByIdentifier(context, phone);
    if (holder?.id === user.id) return holder;
    if (holder) await freePhone(context, holder.id);
    const phoneHash = identifierHash(context, phone);
    const changed = await update(context, user.id, { phoneHash }).catch((error) => {
      throw error.code === UNIQUE_VIOLATION ? refuse.phoneInUse() : error;
    });
    // A request may have been waiting for this number.
    await announceRequestChange(context, [user.id]);
    await recheckPending(context, user.id);
    await recheckReferrals(context, user.id);
    return changed;
  });
