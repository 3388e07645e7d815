import pLimit from 'p-limit';
import { openAccount } from './account';
import { confirm } from './dialog';
import { eraseFiles } from './files';
import { send } from './http';
import { i18n } from './i18n';
import { outboxPrefix } from './outbox';
import { eraseCache } from './query-cache';
import { onForeground, onReconnect } from './reachability';
import { currentAccount, signedOutState, useSession } from './session-state';
import { accountPrefix, keysUnder, readJson, removeKeys, writeJson } from './storage';
import { clearTokens, readTokens, watchTokens, writeTokens } from './token-store';
import { handWantedLinkTo } from './wanted-link';

export { useAccount, useMe, useSession } from './session-state';

const userKey = (accountId) => `${accountPrefix(accountId)}user`;

// Signing in and out take turns, so that one account's clean-up never hits the next one's data.
const inTurn = pLimit(1);
let accountParts;

/** Call this with every User that the server returns. */
export function setMe(user) {
  if (user.id !== currentAccount()?.id) return;
  useSession.setState({ user, phase: 'ready' });
  writeJson(userKey(user.id), user).catch(() => {});
}

export async function refreshMe() {
  const { account, user: before } = useSession.getState();
  if (!account) return;
  const user = await account.api.get('/me').catch(() => null);
  const now = useSession.getState();
  if (now.account !== account || now.user !== before) return;
  if (user) setMe(user);
  else if (!before) useSession.setState({ phase: 'unreachable' });
}

async function leave(state) {
  const account = currentAccount();
  useSession.setState({ ...signedOutState, ...state });
  await account?.close();
}

async function erase(accountId, { keepOutbox = false } = {}) {
  await clearTokens();
  const keys = await keysUnder(accountPrefix(accountId));
  await removeKeys(keys.filter((key) => !(keepOutbox && key.startsWith(outboxPrefix(accountId)))));
  await eraseCache(accountId);
  await eraseFiles(accountId, { keepOutbox }).catch(() => {});
}

/** The reason may be a deletion: one from another device, or one whose reply was lost. */
const forceSignOut = (accountId) =>
  inTurn(async () => {
    if (currentAccount()?.id !== accountId) return;
    const body = { accessToken: currentAccount().credentials.current().accessToken };
    const deletion = await send('POST', '/auth/deletion-status', { body }).catch(() => null);
    await leave({ deletion, expired: !deletion });
    await erase(accountId, { keepOutbox: !deletion });
  });

async function enter(tokens, user) {
  const account = await openAccount(tokens, accountParts, () => forceSignOut(tokens.userId));
  await handWantedLinkTo(account);
  useSession.setState({ ...signedOutState, account, user, phase: user ? 'ready' : 'starting' });
  account.outbox.flush();
}

const followStoredTokens = () =>
  inTurn(async () => {
    const tokens = await readTokens();
    const leavingId = currentAccount()?.id;
    if (tokens?.userId && tokens.userId === leavingId) return;
    await leave(tokens?.userId ? { phase: 'starting' } : {});
    // This tab may have written to the cache after the one that signed out had cleared it.
    if (leavingId) await eraseCache(leavingId);
    if (!tokens?.userId) return;
    await enter(tokens, await readJson(userKey(tokens.userId)));
    refreshMe();
  });

/** Resumes the stored session without waiting for the network. Returns the way to stop. */
export function startSession(parts) {
  accountParts = parts;
  followStoredTokens();
  const subscriptions = [
    watchTokens(followStoredTokens),
    onReconnect(refreshMe),
    onForeground(refreshMe),
  ];
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    inTurn(() => leave({ phase: 'starting' }));
  };
}

/** Takes the answer of POST /auth/verify. */
export const signIn = ({ accessToken, refreshToken, user }) =>
  inTurn(async () => {
    if (user.status === 'deleting') {
      await leave({ deletion: user });
      // A deletion on another device forced this one out, which kept what was unsent.
      return erase(user.id);
    }
    const tokens = { userId: user.id, accessToken, refreshToken };
    // Another tab may have signed somebody in meanwhile, whose screens must not stay.
    if (currentAccount()) await leave({ phase: 'starting' });
    await writeTokens(tokens);
    await enter(tokens, user);
    setMe(user);
  });

/** True if nothing is unsent, or the user agrees to lose it. */
export async function confirmLosingUnsent() {
  // What is stored counts, since another browser tab may have added to it.
  const { length: count } = await keysUnder(outboxPrefix(currentAccount()?.id));
  if (!count) return true;
  return confirm({
    title: i18n.t('unsent.title'),
    message: i18n.t('unsent.text', { count }),
    confirmLabel: i18n.t('unsent.confirm'),
    destructive: true,
  });
}

/** Clears the account from this device. With `deletion`, the deletion status shows next. */
export const endSession = ({ deletion = null, accountId = currentAccount()?.id } = {}) =>
  inTurn(async () => {
    await leave({ deletion });
    if (accountId) await erase(accountId);
  });

export async function signOut() {
  if (!(await confirmLosingUnsent())) return false;
  const { refreshToken } = (await readTokens()) ?? {};
  await endSession();
  // Signing out must work offline, where the token is left to expire.
  send('POST', '/auth/sign-out', { body: { refreshToken } }).catch(() => {});
  return true;
}
