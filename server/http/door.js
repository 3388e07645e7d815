import proxyAddr from '@fastify/proxy-addr';
import { clientNetwork } from './client-network.js';
import { createMetering } from './meters.js';
import { pace } from './pacing.js';
import { spareRoomGuard } from './spare-room.js';
import { createFairTurns } from './turns.js';

/**
 * What every request, socket and socket event passes: it is counted, waits for its client's turn,
 * and only then reaches the database. A client is the user that a valid token names, or else an
 * address. `sessions` has `readAccessToken` and `userOfToken`.
 */
export function createDoor(context, sessions) {
  const isProxy = proxyAddr.compile(context.settings.trustedProxies ?? []);
  const takeTurn = createFairTurns(context.settings);
  const networkOf = (raw) => clientNetwork(proxyAddr(raw, isProxy));

  return {
    count: createMetering(context),
    requireSpareRoom: spareRoomGuard(context),
    networkOf,
    takeTurn,
    async inTurn(client, work) {
      const endTurn = await takeTurn(client);
      return work().finally(endTurn);
    },
    /** Needs no database. `signIn` does, and gives the user or throws. */
    async identify(raw, authorization = '') {
      const text = authorization.replace(/^Bearer /i, '');
      const token = text ? sessions.readAccessToken(context, text) : null;
      return {
        client: token?.sub ?? networkOf(raw),
        signIn: () => sessions.userOfToken(token),
      };
    },
  };
}

/**
 * Puts every route behind the door. A route's config may say `public` (no sign-in), `meters`, and
 * `instant` (it needs no database, and so no turn).
 */
export function guardRoutes(app, door) {
  app.decorateRequest('user', null);
  app.decorateRequest('signIn', null);
  app.decorateRequest('endTurn', null);

  app.addHook('onRequest', async (request, reply) => {
    const { config } = request.routeOptions;
    const isPublic = request.is404 || config.public;
    if (!isPublic) reply.header('cache-control', 'no-store');

    const { client, signIn } = await door.identify(request.raw, request.headers.authorization);
    request.signIn = signIn;
    try {
      door.count(client, config.meters);
      if (request.is404 || config.instant) return;
      // The body is not read until then, so what waits holds little memory.
      request.endTurn = await door.takeTurn(client);
    } catch (refusal) {
      await pace(client);
      throw refusal;
    }
    const hasLeft = () => request.raw.socket.destroyed;
    if (!isPublic && !hasLeft()) {
      request.user = await signIn();
      if (/^(POST|PUT|PATCH)$/.test(request.method)) await door.requireSpareRoom();
    }
    if (!hasLeft()) return;
    request.endTurn();
    reply.hijack();
  });

  // Not when the client hangs up, since the work goes on; nor after the answer's slow download.
  app.addHook('onSend', (request, _reply, _payload, done) => {
    request.endTurn?.();
    done();
  });
}
