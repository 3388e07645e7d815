import { localError } from './api-error';
import { send } from './http';
import { readTokens, writeTokens } from './token-store';

/** One account's tokens, with the single refresh that all its calls and its socket share. */
export function createCredentials(initial, onRefused) {
  let tokens = initial;
  let refreshing = null;
  let closed = false;

  function assertOpen() {
    if (closed) throw localError('signedOut', 401);
  }

  async function rotate() {
    // Another browser tab may have rotated the tokens since this one read them.
    const stored = await readTokens();
    const { refreshToken } = stored?.userId === tokens.userId ? stored : tokens;
    try {
      const fresh = await send('POST', '/auth/refresh', { body: { refreshToken } });
      assertOpen();
      tokens = { ...tokens, accessToken: fresh.accessToken, refreshToken: fresh.refreshToken };
      await writeTokens(tokens);
    } catch (error) {
      if (error.status !== 401) throw error;
      if (!closed) onRefused();
      throw localError('signedOut', 401);
    }
  }

  /** Replaces a token that the server refused, unless somebody already has. */
  async function renew(refusedToken) {
    assertOpen();
    if (refusedToken === tokens.accessToken) {
      refreshing ??= rotate().finally(() => (refreshing = null));
    }
    await refreshing;
    assertOpen();
  }

  /** Runs `attempt(token)`, and once more with a fresh token if it fails with status 401. */
  async function withToken(attempt) {
    assertOpen();
    const { accessToken } = tokens;
    try {
      return await attempt(accessToken);
    } catch (error) {
      if (error.status !== 401) throw error;
      await renew(accessToken);
      return attempt(tokens.accessToken);
    }
  }

  return { current: () => tokens, renew, withToken, close: () => (closed = true) };
}
