import { Server } from 'socket.io';
import { limits } from '#rules/limits.js';
import { SECOND } from '#rules/time.js';
import { createRelay } from './socket-relay.js';

/**
 * The sockets of signed-in apps, each in a room for its user and one for its session.
 * With `databaseUrl`, events reach the sockets of every process on that PostgreSQL.
 */
export async function createRealtime({ log, databaseUrl }) {
  const io = new Server({
    serveClient: false,
    maxHttpBufferSize: limits.socketEventBytes,
    connectTimeout: 15 * SECOND,
  });

  // Closing the transport, unlike a disconnect, makes apps reconnect and fetch what they missed.
  const reconnectAll = () =>
    Object.values(io.engine?.clients ?? {}).forEach((client) => client.close());

  let relay;
  if (databaseUrl) {
    await new Promise((resolve) => {
      const onListening = () => resolve(reconnectAll());
      relay = createRelay({ databaseUrl, log, onListening });
      io.adapter(relay.adapter);
    });
  }

  return {
    io,
    emit(userIds, event, payload) {
      // To Socket.IO, no rooms means everybody.
      if (userIds.length > 0) io.to(userIds).emit(event, payload);
    },
    emitToAll: (event, payload) => io.emit(event, payload),
    disconnect: (userOrSessionId) => io.in(userOrSessionId).disconnectSockets(true),
    async close() {
      io.of('/').adapter.close();
      await relay?.close();
    },
  };
}
