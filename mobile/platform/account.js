import { createApi } from './api';
import { createCredentials } from './credentials';
import { openOutbox } from './outbox';
import { createQueryClient, persistQueries } from './query-cache';
import { openSocket } from './socket';

/** All that belongs to one signed-in account. Nothing in it is shared with the next. */
export async function openAccount(tokens, outboxHandlers, onRefused) {
  const credentials = createCredentials(tokens, onRefused);
  const queryClient = createQueryClient();
  const account = { id: tokens.userId, credentials, queryClient, api: createApi(credentials) };
  const [cache, outbox] = await Promise.all([
    persistQueries(queryClient, account.id),
    openOutbox(account, outboxHandlers),
  ]);
  const { socket, close: closeSocket } = openSocket(credentials);
  socket.on('connect', outbox.flush);

  async function close() {
    credentials.close();
    closeSocket();
    await Promise.all([cache.close(), outbox.close()]);
    queryClient.clear();
  }

  return Object.assign(account, { socket, outbox, cacheStored: cache.flush, close });
}
