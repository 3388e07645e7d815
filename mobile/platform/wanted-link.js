import { DAY } from '#rules/time.js';
import { currentAccount } from './session-state';
import { readFresh, removeKeys, writeFor } from './storage';

// The link that a sign-up began from. It is stored, because fetching the code from another app may
// cost this one its process. The first account to sign in takes it over, so no later one gets it.
const NAME = 'wanted-link';

export function rememberWantedLink(href) {
  const account = currentAccount();
  return (account ? account.values.set(NAME, href) : writeFor(DAY, NAME, href)).catch(() => {});
}

export async function handWantedLinkTo(account) {
  const href = await readFresh(NAME);
  if (href) await account.values.set(NAME, href).catch(() => {});
  await removeKeys([NAME]);
}

/** Its address, or null. */
export async function peekWantedLink() {
  const account = currentAccount();
  return account ? account.values.get(NAME) : readFresh(NAME);
}

export function takeWantedLink() {
  const href = currentAccount()?.values.get(NAME);
  if (href) rememberWantedLink(null);
  return href;
}
