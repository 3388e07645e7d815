import { identifierHash, keyedHash } from '#server/core/hashes.js';
import { clientNetwork } from '#server/http/client-network.js';

export const SIGN_IN = 'sign-in';

export const codeHash = (context, identifier, code) =>
  keyedHash(context, `${identifier.value} ${code}`);

/** Whom quotas count against: the identifier, the caller's network, and the two as a `pair`. */
export function subjectsOf({ identifier, ip }) {
  const network = clientNetwork(ip);
  return { target: identifier.value, network, pair: `${identifier.value} ${network}` };
}

/** Each address that asks has a code of its own, so none can replace another's. */
export const codeKey = (context, request) => ({
  identifierHash: identifierHash(context, request.identifier),
  purpose: request.purpose,
  askerHash: keyedHash(context, subjectsOf(request).pair),
});
