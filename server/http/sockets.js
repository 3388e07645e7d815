import pLimit from 'p-limit';
import { limits } from '#rules/limits.js';
import { MINUTE } from '#rules/time.js';
import { asRefusal, invalidInput } from './errors.js';
import { languageOf } from './language.js';

const shortText = (value) => (typeof value === 'string' && value.length < 2000 ? value : undefined);

/** Returns a function that counts an event, and tells whether it is one too many this minute. */
function floodMeter() {
  let count = 0;
  let since = Date.now();
  return () => {
    if (Date.now() - since > MINUTE) [count, since] = [0, Date.now()];
    return ++count > limits.requestsPerMinute;
  };
}

/**
 * Lets signed-in apps open a socket, and returns `onEvent(name, schema, handle)`.
 * An event is acknowledged with what `handle` returns, or with `{ error }`. Given the option
 * `answerEvent`, the same answer is also emitted under that name, with the payload's `id`.
 */
export function serveSockets(app, authenticate) {
  const { context } = app;
  const { io } = context.realtime;
  const events = new Map();
  io.attach(app.server);

  const errorBody = (error, socket) => {
    const refusal = asRefusal(error, context.log);
    return { ...refusal.body(socket.data.language), status: refusal.status };
  };

  io.use(async (socket, next) => {
    const { auth, headers } = socket.handshake;
    const language = shortText(auth.language) ?? headers['accept-language'];
    socket.data.language = languageOf({ 'accept-language': language });
    try {
      const token = shortText(auth.token) ?? headers.authorization ?? '';
      const { id, sessionId } = await authenticate(context, token.replace(/^Bearer /i, ''));
      Object.assign(socket.data, { userId: id, sessionId });
      next();
    } catch (error) {
      const data = errorBody(error, socket);
      next(Object.assign(new Error(data.message), { data }));
    }
  });

  async function answer(socket, { handle }, { data, error }) {
    try {
      if (error) throw invalidInput(error);
      await app.requireSpareRoom();
      return await handle(data, socket);
    } catch (error) {
      return { error: errorBody(error, socket) };
    }
  }

  io.on('connection', (socket) => {
    socket.join([socket.data.userId, socket.data.sessionId]);
    const isFlooding = floodMeter();
    // One socket's events are handled in the order in which they were sent.
    const inOrder = pLimit(1);

    socket.onAny((name, payload, acknowledge) => {
      if (context.settings.rateLimits && isFlooding()) return socket.conn.close();
      const event = events.get(name);
      if (!event) return;
      // Checked before it waits, so that only what the schema keeps is held in memory.
      const parsed = event.schema.safeParse(payload);
      const id = shortText(payload?.id);
      inOrder(async () => {
        const reply = await answer(socket, event, parsed);
        if (event.answerEvent) socket.emit(event.answerEvent, { id, ...reply });
        if (typeof acknowledge === 'function') acknowledge(reply);
      });
    });
  });

  // Unlike a disconnect, this leaves apps to reconnect by themselves.
  app.addHook('preClose', async () => void io.engine.close());

  return (name, schema, handle, options) => events.set(name, { schema, handle, ...options });
}
