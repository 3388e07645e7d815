import { startSession } from '#server/core/sessions.js';
import { findOrCreateUser, ownUser } from '#server/core/users.js';
import { learnMailbox } from '#server/features/recommendations/aliases.js';
import { SIGN_IN } from './code-keys.js';
import { redeemCode } from './redeem-code.js';
import { refuse } from './refusals.js';

/** An account that is being deleted gets no tokens, only its status. */
export async function signIn(context, { identifier, code, ip }) {
  await redeemCode(context, { identifier, code, ip, purpose: SIGN_IN });
  const user = await findOrCreateUser(context, identifier);
  if (identifier.kind === 'email') await learnMailbox(context, user, identifier);
  if (user.status === 'suspended') throw refuse.accountSuspended();
  const tokens =
    user.status === 'active'
      ? await startSession(context, user.id)
      : { accessToken: null, refreshToken: null };
  return { ...tokens, user: await ownUser(context, user) };
}
