import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { limits } from '../rules/limits.js';

/**
 * The sockets of signed-in apps, each in a room for its user and one for its session.
 * With `sharedPool`, events reach the sockets of every process on that PostgreSQL.
 */
export function createRealtime({ log, sharedPool }) {
  const errorHandler = (error) => log.warn({ err: error }, 'socket relay failed');
  const io = new Server({
    serveClient: false,
    maxHttpBufferSize: limits.jsonBodyBytes,
    ...(sharedPool && { adapter: createAdapter(sharedPool, { errorHandler }) }),
  });
  return {
    io,
    emit(userIds, event, payload) {
      // To Socket.IO, no rooms means everybody.
      if (userIds.length > 0) io.to(userIds).emit(event, payload);
    },
    disconnect: (userOrSessionId) => io.in(userOrSessionId).disconnectSockets(true),
    close: async () => io.of('/').adapter.close(),
  };
}
