import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';
import { limits } from '#rules/limits.js';
import { listenAs, say, startChat } from './testing/chat.js';
import { apiClient } from './testing/client.js';
import { startCluster } from './testing/cluster.js';
import { pdf, upload } from './testing/files.js';
import { newEmail } from './testing/people.js';
import { startServerProcess } from './testing/process.js';
import { removeFolder, scratchData, scratchFolder } from './testing/scratch.js';
import { eventually } from './testing/wait.js';
import { createSweeps } from './sweeps.js';
import { connect } from './database/connect.js';

const cluster = await startCluster();
const { env } = await scratchData(cluster.url);
// Both start at once on an empty database, so both want to migrate it and make its key.
const [one, two] = await Promise.all([startServerProcess({ env }), startServerProcess({ env })]);
after(async () => {
  await Promise.all([one.stop(), two.stop()]);
  await cluster.stop();
  await removeFolder(env.DATA_DIR);
});

const through = (server, person) => ({ ...person, ...apiClient(server.url, person.token) });

async function queryOnce(statement) {
  const client = new pg.Client(env.DATABASE_URL);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

const hears = (listener, event, matches) =>
  eventually(async () => assert.ok((await listener.heard(event)).some(matches)));

test('a chat and its files pass between two processes', async (t) => {
  const { seeker, pro, conversation } = await startChat(one);
  const [here, there] = [await listenAs(t, one, seeker), await listenAs(t, two, pro)];

  const question = { id: randomUUID(), conversationId: conversation.id, text: 'Are you free?' };
  here.socket.emit('message:send', question);
  await hears(there, 'message:new', ({ id }) => id === question.id);

  // Too long for one NOTIFY, so it goes by way of a table.
  const long = '😀'.repeat(limits.message);
  const file = await upload(through(two, pro), 'report.pdf', pdf());
  await say(through(two, pro), conversation, long, { mediaId: file.id });
  await hears(here, 'message:new', ({ text }) => text === long);
  assert.deepEqual(await seeker.get(file.url), pdf());
});

test('a process that does not share the media folder says so', async (t) => {
  await upload(await one.signUp(), 'report.pdf', pdf());
  const DATA_DIR = await scratchFolder();
  t.after(() => removeFolder(DATA_DIR));
  const warnings = [];
  for (const settings of [env, { ...env, DATA_DIR }]) {
    const { stderr } = await (await startServerProcess({ env: settings })).stop();
    warnings.push(stderr.includes('Uploaded files are missing'));
  }
  assert.deepEqual(warnings, [false, true]);
});

test("a friend's recommendation on one process changes the feed on the other", async (t) => {
  const [ana, bea, pat] = [await two.signUp(), await one.signUp(), await one.signUpProfessional()];
  await one.connect(ana, bea);
  const listener = await listenAs(t, two, ana);
  assert.deepEqual((await ana.get('/feed?mode=circle')).items, []);

  await one.recommend(bea, pat);
  await hears(listener, 'feed:changed', Boolean);
  const [card] = (await ana.get('/feed?mode=circle')).items;
  assert.deepEqual([card.id, card.trustScore], [pat.professionalId, 4]);
});

test('signing out on one process closes the socket on the other', async (t) => {
  const ana = await one.signUp();
  const { socket } = await listenAs(t, two, ana);
  await one.visitor.post('/auth/sign-out', { refreshToken: ana.session.refreshToken });
  await eventually(() => assert.ok(socket.disconnected));
});

test("a process keeps serving while a newer one's migration adds columns", async () => {
  const ana = await one.signUp();
  const before = await ana.get('/me');
  await queryOnce('alter table users add later int; alter table professionals add later int');
  assert.deepEqual(await ana.get('/me'), before);
});

test('one process at a time runs the sweeps', async (t) => {
  const database = await scratchData(cluster.url);
  t.after(() => removeFolder(database.env.DATA_DIR));
  const settings = { databaseUrl: database.env.DATABASE_URL };
  const { db, close } = await connect(settings, console);
  t.after(close);
  const [first, second] = [1, 2].map(() => createSweeps({ db, settings, log: console }));
  const ran = [];
  second.add('second', () => ran.push('second'));
  first.add('first', async () => {
    second.start();
    await second.stop();
    ran.push('first');
  });

  first.start();
  await first.stop();
  assert.deepEqual(ran, ['first']);
  second.start();
  await second.stop();
  assert.deepEqual(ran, ['first', 'second']);
});

test("code limits hold across processes, by the client's address behind the proxy", async (t) => {
  const real = (await scratchData(cluster.url)).env;
  const [proxied, direct] = await Promise.all(
    [{ ...real, TRUSTED_PROXIES: '127.0.0.0/8' }, real].map((settings) =>
      startServerProcess({ args: ['serve'], env: settings }),
    ),
  );
  t.after(() =>
    Promise.all([proxied.stop(), direct.stop()]).then(() => removeFolder(real.DATA_DIR)),
  );
  async function granted(count, ask) {
    const answers = Array.from({ length: count }, (_, index) => {
      const [{ visitor }, identifier, address] = ask(index);
      const headers = address && { 'x-forwarded-for': address };
      return visitor.request('POST', '/auth/request-code', { identifier }, headers);
    });
    const statuses = (await Promise.all(answers)).map(({ status }) => status);
    assert.ok(statuses.every((status) => status === 200 || status === 429));
    return statuses.filter((status) => status === 200).length;
  }

  const shared = newEmail();
  assert.equal(await granted(12, (index) => [index % 2 ? proxied : direct, shared]), 5);
  // Only the last entry is the proxy's word; a client can write the others.
  assert.equal(
    await granted(33, (index) => [proxied, newEmail(), `10.0.0.${index}, 203.0.113.7`]),
    30,
  );
  assert.equal(await granted(1, () => [proxied, newEmail(), '203.0.113.7:50123']), 0);
  assert.equal(await granted(1, () => [proxied, newEmail(), '203.0.113.8']), 1);
  assert.equal(await granted(30, (index) => [direct, newEmail(), `198.51.100.${index}`]), 25);
});

test('while PostgreSQL restarts under load there are clear 503s, then all recovers', async (t) => {
  const { seeker, pro, conversation } = await startChat(one);
  const listener = await listenAs(t, two, pro);
  let reconnections = 0;
  listener.socket.on('connect', () => (reconnections += 1));

  const answers = [];
  let loading = true;
  t.after(() => (loading = false));
  const path = `/conversations/${conversation.id}/messages`;
  const load = [one, two, one, two].map(async (server) => {
    const sender = through(server, seeker);
    while (loading) {
      answers.push(await sender.request('POST', path, { id: randomUUID(), text: 'Hello' }));
      answers.push(await sender.request('GET', '/feed?mode=local'));
      await pause(10);
    }
  });
  const settleOn = (status) => {
    const from = answers.length;
    return eventually(() => {
      assert.ok(answers.length > from + 20);
      assert.ok(answers.slice(-20).every((answer) => answer.status === status));
    });
  };

  await settleOn(200);
  for (const crash of [false, true]) {
    const before = reconnections;
    await cluster.restart({
      crash,
      async whileDown() {
        await settleOn(503);
        assert.equal((await one.visitor.request('GET', '/health')).status, 503);
      },
    });
    await settleOn(200);
    // Events were missed, and a reconnection is what makes the app fetch them.
    await eventually(() => assert.ok(reconnections > before));
  }
  loading = false;
  await Promise.all(load);

  const failures = answers.filter(({ status }) => status !== 200);
  assert.deepEqual([...new Set(failures.map(({ body }) => body.code))], ['unavailable']);
  const { rows } = await queryOnce('select id from messages');
  const kept = new Set(rows.map(({ id }) => id));
  assert.deepEqual(
    answers.filter(({ body }) => body.seq && !kept.has(body.id)),
    [],
  );

  const last = await say(seeker, conversation, 'Back again');
  await hears(listener, 'message:new', ({ id }) => id === last.id);
});
