import { authenticate } from '../features/auth/sessions.js';
import { asRefusal, invalidInput } from './errors.js';
import { languageOf } from './language.js';

/**
 * Lets signed-in apps open a socket, and returns `onEvent(name, schema, handle)`.
 * An event is acknowledged with what `handle` returns, or with `{ error }`. Given the option
 * `answerEvent`, the same answer is also emitted under that name, with the payload's `id`.
 */
export function serveSockets(app) {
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
    socket.data.language = languageOf({
      'accept-language': String(auth.language ?? headers['accept-language']),
    });
    try {
      const token = String(auth.token ?? headers.authorization).replace(/^Bearer /i, '');
      const { id, sessionId } = await authenticate(context, token);
      Object.assign(socket.data, { userId: id, sessionId });
      next();
    } catch (error) {
      const data = errorBody(error, socket);
      next(Object.assign(new Error(data.message), { data }));
    }
  });

  async function answer(socket, { schema, handle }, payload) {
    try {
      const { data, error } = schema.safeParse(payload);
      if (error) throw invalidInput(error);
      return await handle(data, socket);
    } catch (error) {
      return { error: errorBody(error, socket) };
    }
  }

  io.on('connection', (socket) => {
    socket.join([socket.data.userId, socket.data.sessionId]);
    // One socket's events are handled in the order in which they were sent.
    let queue = Promise.resolve();
    socket.onAny((name, payload, acknowledge) => {
      if (!events.has(name)) return;
      queue = queue.then(async () => {
        const reply = await answer(socket, events.get(name), payload);
        const { answerEvent } = events.get(name);
        if (answerEvent) socket.emit(answerEvent, { id: payload?.id, ...reply });
        if (typeof acknowledge === 'function') acknowledge(reply);
      });
    });
  });

  // Closing the transport, unlike a disconnect, makes apps reconnect by themselves.
  app.addHook('preClose', async () => void io.engine.close());

  return (name, schema, handle, options) => events.set(name, { schema, handle, ...options });
}
