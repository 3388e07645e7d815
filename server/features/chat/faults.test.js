import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import fc from 'fast-check';
import { deliverMessage } from '#mobile/features/chat/message-delivery.js';
import { createOutbox } from '#mobile/platform/outbox-queue.js';
import { MINUTE } from '#rules/time.js';
import { catchUp, hasGap, syncedSeq, withMessages } from '#mobile/features/chat/transcript.js';
import { openSocket, startChat } from '#server/testing/chat.js';
import { startTestServer } from '#server/testing/server.js';

const MESSAGES = 1000;
const BURST = 50;
const SEED = 6;

const server = await startTestServer();
after(() => server.close());

/** What befalls the first try at each message. */
const fates = fc.sample(
  fc.oneof(
    { weight: 860, arbitrary: fc.constant(null) },
    ...Object.entries({
      lostSend: 30,
      droppedSocket: 40,
      lostAck: 35,
      appRestart: 30,
      serverRestart: 5,
    }).map(([fate, weight]) => ({ weight, arbitrary: fc.constant(fate) })),
  ),
  { seed: SEED, numRuns: MESSAGES },
);

const befallen = [];
let restarting = Promise.resolve();

/** The app's own outbox, delivery and transcript code, on a disk that outlives each launch. */
async function openPhone(person, conversation) {
  const disk = new Map();
  const phone = { transcript: { messages: [] }, disk };
  const receive = (...messages) => (phone.transcript = withMessages(phone.transcript, messages));
  let running;

  async function sync() {
    const fetchPage = (params) =>
      person.get(`/conversations/${conversation.id}/messages?${new URLSearchParams(params)}`);
    receive(...(await catchUp(fetchPage, phone.transcript)).messages);
  }

  /** The socket as a message with this fate finds it. */
  function sabotaged(socket, fate) {
    const effects = {
      droppedSocket: () => socket.io.engine.close(),
      appRestart: relaunch,
      serverRestart: () => (restarting = restarting.then(server.restart)),
    };
    const loseAck = fate === 'lostAck' || fate === 'appRestart';
    return Object.assign(Object.create(socket), {
      disconnect: () => socket.disconnect(),
      on(event, listener) {
        if (!(loseAck && event === 'message:ack')) socket.on(event, listener);
        return this;
      },
      emit(...packet) {
        if (fate !== 'lostSend') socket.emit(...packet);
        befallen.push(fate);
        // Long enough for the packet to leave, too short for the server to be done with it.
        if (effects[fate]) setTimeout(effects[fate], 1);
      },
    });
  }

  async function launch() {
    const socket = openSocket(server.url, person, {
      reconnectionDelay: 5,
      reconnectionDelayMax: 50,
      autoConnect: false,
    });
    const outbox = await createOutbox({
      storage: {
        load: async () => [...disk.values()].reverse().map((stored) => JSON.parse(stored)),
        write: async (entry) => disk.set(entry.id, JSON.stringify(entry)),
        remove: async (id) => disk.delete(id),
      },
      async send({ payload }) {
        const number = Number(payload.text);
        const fate = socket.connected && fates[number];
        if (fate) fates[number] = null;
        const ackTimeout = fate?.startsWith('lost') ? 30 : undefined;
        receive(
          await deliverMessage(fate ? sabotaged(socket, fate) : socket, payload, { ackTimeout }),
        );
      },
    });
    socket.on('connect', () => {
      outbox.flush();
      sync().catch(() => {});
    });
    socket.on('connect_error', () => socket.active || socket.connect());
    socket.on('message:new', receive).connect();
    return { socket, outbox };
  }

  async function quit({ socket, outbox }) {
    await outbox.close();
    socket.close();
  }

  const inTurn = (step) => (running = running.then(async (app) => (await step(app)) ?? app));
  const relaunch = () => inTurn((app) => quit(app).then(launch));
  running = launch();

  return Object.assign(phone, {
    sync,
    quit: () => inTurn(quit),
    type(text) {
      const id = randomUUID();
      const payload = { id, conversationId: conversation.id, text };
      return inTurn(({ outbox }) => outbox.add({ id, kind: 'message', payload }));
    },
  });
}

test(
  '1,000 messages survive dropped sockets, lost acks and restarts',
  { timeout: 8 * MINUTE },
  async (t) => {
    const { seeker, pro, conversation } = await startChat(server);
    const planned = fates.filter(Boolean).sort();
    const phones = [await openPhone(seeker, conversation), await openPhone(pro, conversation)];
    t.after(() => Promise.all(phones.map((phone) => phone.quit())));
    const waiting = () => phones[0].disk.size + phones[1].disk.size;
    const untilWaiting = async (most) => {
      while (waiting() > most) await pause(5, undefined, { signal: t.signal });
    };

    // Both type on while earlier messages are still queued.
    const texts = Array.from({ length: MESSAGES }, (_, number) => String(number));
    for (const text of texts) {
      await phones[text % 2].type(text);
      await untilWaiting(BURST);
    }
    await untilWaiting(0);
    await restarting;

    assert.deepEqual(befallen.sort(), planned);
    assert.equal(new Set(planned).size, 5);
    const stored = await server.context.db
      .selectFrom('messages')
      .select(['seq', 'senderId', 'text'])
      .orderBy('seq')
      .execute();
    for (const [side, { id }] of [seeker, pro].entries()) {
      const sent = stored.filter(({ senderId }) => senderId === id).map(({ text }) => text);
      assert.deepEqual(
        sent,
        texts.filter((text) => text % 2 === side),
      );
    }
    for (const phone of phones) {
      if (hasGap(phone.transcript) || syncedSeq(phone.transcript) < MESSAGES) await phone.sync();
      assert.deepEqual(
        phone.transcript.messages.map(({ seq, senderId, text }) => ({ seq, senderId, text })),
        stored,
      );
    }
    t.diagnostic(
      `${planned.length} faults, of which ${planned.filter((fate) => fate === 'serverRestart').length} restarted the server`,
    );
  },
);
