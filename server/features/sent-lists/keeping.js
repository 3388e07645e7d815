import { randomUUID } from 'node:crypto';
import { requireList, saveList, unusedName } from '#server/features/lists/lists.js';
import { requireRoomForReferrals, saveReferral } from '#server/features/referrals/writing.js';
import { inTurn, saveProfessionals } from '#server/features/saved/saved.js';
import { closeReceived, requireReceived, visibleEntries } from './received.js';

const contactOf = ({ number, website }) => number ?? website;

/** Gives the ids of the user's own referrals for these entries, making those that are missing. */
async function copyReferrals(context, user, entries) {
  const own = await context.db
    .selectFrom('referrals')
    .select(['id', 'number', 'website'])
    .where('authorId', '=', user.id)
    .execute();
  const idByContact = new Map(own.map((referral) => [contactOf(referral), referral.id]));
  const missing = entries.map(contactOf).filter((contact) => !idByContact.has(contact));
  await requireRoomForReferrals(context, user, new Set(missing).size);
  for (const entry of entries) {
    if (idByContact.has(contactOf(entry))) continue;
    const { name, category, phone, website, note, referralId: copyOf } = entry;
    const fields = { name, category, phone, website, note, copyOf };
    idByContact.set(contactOf(entry), (await saveReferral(context, user, randomUUID(), fields)).id);
  }
  return entries.map((entry) => idByContact.get(contactOf(entry)));
}

/**
 * Makes a received list the user's own, whole or not at all. What they have saved already stays as
 * it is. Keeping it again gives the same list.
 */
export const keepReceived = (outer, user, id) =>
  inTurn(outer, user, async (context) => {
    const { db } = context;
    const earlier = await db
      .selectFrom('sentLists')
      .select('keptAs')
      .where((where) => where.and({ id, recipientId: user.id }))
      .executeTakeFirst();
    if (earlier?.keptAs) return requireList(context, user, earlier.keptAs);

    const name = await unusedName(context, user, (await requireReceived(context, user, id)).name);
    const entries = await visibleEntries(db, user, id).selectAll('entry').execute();
    const professionals = entries.filter(({ professionalId }) => professionalId);
    const referrals = entries.filter(({ professionalId }) => !professionalId);
    await saveProfessionals(context, user, professionals);
    const itemIds = [
      ...professionals.map(({ professionalId }) => professionalId),
      ...(await copyReferrals(context, user, referrals)),
    ];
    const list = await saveList(context, user, randomUUID(), { name, itemIds });
    await closeReceived(context, user, id, list.id);
    return list;
  });
