import { openValues } from './account-values';
import { createApi } from './api';
import { createCredentials } from './credentials';
import { adoptEarlierValues } from './earlier-values';
import { openOutbox } from './outbox';
import { createQueryClient, persistQueries } from './query-cache';
import { openSocket } from './socket';

/**
 * All that belongs to one signed-in account. Nothing in it is shared with the next. The layers
 * above bring `outboxHandlers` and `openSaved`.
 */
export async function openAccount(tokens, { outboxHandlers, openSaved }, onRefused) {
  const credentials = createCredentials(tokens, onRefused);
  const queryClient = createQueryClient();
  const account = { id: tokens.userId, credentials, queryClient, api: createApi(credentials) };
  const [cache, values, outbox] = await Promise.all([
    persistQueries(queryClient, account.id),
    openValues(account.id),
    openOutbox(account, outboxHandlers),
  ]);
  Object.assign(account, { values, outbox });
  // What a full device can't move stays where it is, and the next start tries again.
  await adoptEarlierValues(account).catch(() => {});
  const saved = await openSaved(account);
  const { socket, close: closeSocket } = openSocket(credentials);
  socket.on('connect', outbox.flush);

  async function close() {
    credentials.close();
    closeSocket();
    saved.close();
    values.close();
    await Promise.all([cache.close(), outbox.close()]);
    queryClient.clear();
  }

  return Object.assign(account, { socket, saved, cacheStored: cache.flush, close });
}
