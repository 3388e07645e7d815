import { limits } from '#rules/limits.js';
import { pace } from './pacing.js';
import { defineRefusals } from './refusals.js';

const refuse = defineRefusals({
  tooManySockets: {
    status: 429,
    en: `You can have ${limits.socketsPerUser} tabs and devices connected at once. Close some.`,
    de: `Du kannst ${limits.socketsPerUser} Tabs und Geräte gleichzeitig verbinden. Schließe einige.`,
  },
});

/** Connections by key. One that closes leaves by itself. */
function createRoll() {
  const members = new Map();
  function remove(key, connection) {
    const wasMember = members.get(key)?.delete(connection);
    if (members.get(key)?.size === 0) members.delete(key);
    return wasMember;
  }
  return {
    count: (key) => members.get(key)?.size ?? 0,
    add(key, connection, onClosed) {
      if (connection.readyState === 'closed') return;
      members.set(key, (members.get(key) ?? new Set()).add(connection));
      connection.once('close', () => remove(key, connection) && onClosed?.());
    },
    remove,
  };
}

/**
 * Caps an address's connections that have not signed in, and a user's that have. Returns
 * `admit(connection, userId)`, which moves one from the first kind to the second, or throws.
 */
export function capSockets({ engine }, { networkOf }, settings) {
  const strangers = createRoll();
  const users = createRoll();
  const networks = new WeakMap();

  engine.opts.allowRequest = async (request, decide) => {
    const network = networkOf(request);
    // Node no longer listens to an upgraded socket, whose reset would then end the process.
    if (request.upgrade) request.socket.on('error', () => {});
    await pace(network);
    if (request.socket.destroyed) return;
    const isFull = strangers.count(network) >= limits.unsignedSocketsPerAddress;
    const reason = `An address can have ${limits.unsignedSocketsPerAddress} sockets that have not signed in.`;
    decide(reason, !(settings.rateLimits && isFull));
  };
  engine.on('connection', (connection) => {
    networks.set(connection, networkOf(connection.request));
    // A polite close would keep an unfinished frame in memory while it waits for the answer.
    strangers.add(networks.get(connection), connection, () =>
      connection.transport.socket?.terminate(),
    );
  });

  return (connection, userId) => {
    if (users.count(userId) >= limits.socketsPerUser) throw refuse.tooManySockets();
    strangers.remove(networks.get(connection), connection);
    users.add(userId, connection);
  };
}
