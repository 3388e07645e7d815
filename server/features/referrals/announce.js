import { events } from '#rules/events.js';
import { afterCommit } from '#server/database/transaction.js';
import { announceFeedChange } from '#server/core/announce.js';
import { findUser } from '#server/core/users.js';
import { findOwnReferral } from './own.js';
import { referralShape } from './shapes.js';

async function tellDevices(context, { id, authorId }) {
  const referral = await findOwnReferral(context, await findUser(context, authorId), id);
  const row = referral ? referralShape.parse(referral) : null;
  context.realtime.emit([authorId], events.referralChanged, { id, row });
}

/** Sends a referral to its author's devices. The circle hears only of what it sees or saw. */
export async function announceReferral(context, referral, { toCircle = false } = {}) {
  await afterCommit(context, (committed) => tellDevices(committed, referral));
  if (toCircle) await announceFeedChange(context, referral.authorId);
}
