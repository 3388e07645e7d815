import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';

export const offer = {
  description: 'Replace the trap',
  amount: 120,
  currency: 'EUR',
  validDays: 7,
};

export const say = (sender, conversation, text, more) =>
  sender.post(`/conversations/${conversation.id}/messages`, { id: randomUUID(), text, ...more });

export const sendOffer = (pro, conversation, changes) =>
  pro.post(`/conversations/${conversation.id}/quotes`, { ...offer, ...changes });

/** A new seeker and professional, with a conversation that is still empty. */
export async function startChat(people) {
  const seeker = await people.signUp({ name: 'Ana Sousa' });
  const pro = await people.signUpProfessional({ name: 'Rui Costa' });
  const conversation = await seeker.post('/conversations', { professionalId: pro.professionalId });
  return { seeker, pro, conversation };
}

export const openSocket = (url, person, options) =>
  io(url, {
    forceNew: true,
    transports: ['websocket'],
    auth: async (give) => give({ token: await person.token() }),
    ...options,
  });

/**
 * A connected socket that records what it hears until the test `t` ends. `heard(event)` gives the
 * payloads so far, after a round trip that lets earlier events arrive.
 */
export async function listenAs(t, server, person) {
  const socket = openSocket(server.url, person);
  t.after(() => socket.close());
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );

  async function heard(wanted) {
    await socket.emitWithAck('read', {});
    return events.filter(({ name }) => name === wanted).map(({ payload }) => payload);
  }
  return { socket, heard };
}
