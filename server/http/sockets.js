import pLimit from 'p-limit';
import { limits } from '#rules/limits.js';
import { asRefusal, invalidInput } from './errors.js';
import { languageOf } from './language.js';
import { meters } from './meters.js';
import { capSockets } from './socket-caps.js';

const shortText = (value) => (typeof value === 'string' && value.length < 2000 ? value : undefined);

/**
 * Lets signed-in apps open a socket through the door, and returns
 * `onEvent(name, schema, handle, { answerEvent, meters })`. An event is acknowledged with what
 * `handle` returns, or with `{ error }`. Given `answerEvent`, the same answer is also emitted
 * under that name, with the payload's `id`.
 */
export function serveSockets(app, door) {
  const { context } = app;
  const { io } = context.realtime;
  const events = new Map();
  io.attach(app.server);
  const admit = capSockets(io, door, context.settings);
  const greeted = new WeakSet();

  const errorBody = (error, socket) => {
    const refusal = asRefusal(error, context.log);
    return { ...refusal.body(socket.data.language), status: refusal.status };
  };

  io.use(async (socket, next) => {
    // The caps count connections, so each may carry one socket only.
    if (greeted.has(socket.conn)) return socket.conn.close();
    greeted.add(socket.conn);
    const { auth, headers } = socket.handshake;
    const language = shortText(auth.language) ?? headers['accept-language'];
    socket.data.language = languageOf({ 'accept-language': language });
    try {
      const token = shortText(auth.token) ?? headers.authorization;
      const { client, signIn } = await door.identify(socket.request, token);
      door.count(client);
      const { id, sessionId } = await door.inTurn(client, signIn);
      admit(socket.conn, id);
      Object.assign(socket.data, { userId: id, sessionId });
      next();
    } catch (error) {
      const data = errorBody(error, socket);
      next(Object.assign(new Error(data.message), { data }));
    }
  });

  /** Runs before an event waits, so that only what its schema keeps is held in memory. */
  function check(socket, event, payload) {
    try {
      door.count(socket.data.userId, event?.meters);
    } catch (refusal) {
      return { refusal };
    }
    const { data, error } = event?.schema.safeParse(payload) ?? {};
    return { data, refusal: error && invalidInput(error) };
  }

  async function answer(socket, { handle }, { data, refusal }) {
    try {
      if (refusal) throw refusal;
      return await door.inTurn(socket.data.userId, async () => {
        await door.requireSpareRoom();
        return handle(data, socket);
      });
    } catch (error) {
      return { error: errorBody(error, socket) };
    }
  }

  io.on('connection', (socket) => {
    socket.join([socket.data.userId, socket.data.sessionId]);
    // One socket's events are handled in the order in which they were sent.
    const inOrder = pLimit(1);
    const isFlooding = ({ refusal }) =>
      meters.request.includes(refusal?.meter) ||
      (context.settings.rateLimits && inOrder.pendingCount > limits.requestsPerMinute);

    socket.onAny((name, payload, acknowledge) => {
      const event = events.get(name);
      const checked = check(socket, event, payload);
      if (isFlooding(checked)) return socket.conn.close();
      if (!event) return;
      const id = shortText(payload?.id);
      inOrder(async () => {
        const reply = await answer(socket, event, checked);
        if (event.answerEvent) socket.emit(event.answerEvent, { id, ...reply });
        if (typeof acknowledge === 'function') acknowledge(reply);
      });
    });
  });

  // Unlike a disconnect, this leaves apps to reconnect by themselves.
  app.addHook('preClose', async () => void io.engine.close());

  return (name, schema, handle, options) => events.set(name, { schema, handle, ...options });
}
