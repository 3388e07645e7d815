import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { DAY } from '#rules/time.js';
import { acceptTasks } from '#server/operator/control.js';
import { listenAs, say, startChat } from '#server/testing/chat.js';
import { circleOf, signUpAll } from '#server/testing/circle.js';
import { uploadPhoto } from '#server/testing/files.js';
import { fillGallery } from '#server/testing/gallery.js';
import { plumberProfile } from '#server/testing/people.js';
import { runCommand } from '#server/testing/process.js';
import { startTestServer } from '#server/testing/server.js';
import { listMadeUp } from './made-up.js';
import { listReports, takeDownReported } from './review.js';
import {
  deleteSuspendedAccount,
  restoreAccount,
  restoreProfileOf,
  suspendAccount,
} from './sanctions.js';

const server = await startTestServer({
  mode: 'real',
  settings: { fixedCode: '000000', rateLimits: false },
});
const stopTasks = await acceptTasks(server.context);
after(async () => {
  await stopTasks();
  await server.close();
});
const { visitor, context } = server;

async function goodword(...args) {
  const { code, stdout, stderr } = await runCommand(args, server.env);
  assert.equal(code, 0, stderr);
  return stdout;
}

const report = (person, kind, targetId) =>
  person.request('POST', '/reports', { kind, targetId, reason: 'abuse' });
const statusOf = async (path) => (await visitor.request('GET', path)).status;

async function reportAndTakeDown(person, kind, targetId) {
  assert.equal((await report(person, kind, targetId)).status, 200);
  const filed = (await listReports(context, {})).at(-1);
  assert.deepEqual(await takeDownReported(context, filed), { kind, closed: 1 });
  return filed;
}

test('a suspension hides an account everywhere and signs it out, until it is restored', async (t) => {
  const { seeker, pro, conversation } = await startChat(server);
  const other = await server.signUpProfessional();
  await server.connect(seeker, pro);
  await server.recommend(seeker, pro);
  await server.recommend(pro, other);
  const shown = async () => ({
    feed: (await seeker.get('/feed?mode=local')).items.length,
    friends: (await circleOf(seeker)).friends.length,
    page: await statusOf(`/p/${pro.profile.slug}`),
    chatIsOpen: !(await seeker.get(`/conversations/${conversation.id}`)).closed,
  });
  const before = await shown();
  assert.deepEqual(before, { feed: 2, friends: 1, page: 200, chatIsOpen: true });
  const { socket } = await listenAs(t, server, pro);

  await Promise.all([once(socket, 'disconnect'), goodword('accounts', 'suspend', pro.id)]);
  assert.deepEqual(await shown(), { feed: 0, friends: 0, page: 404, chatIsOpen: false });
  assert.equal((await pro.request('GET', '/me')).status, 401);
  const chat = await seeker.get(`/conversations/${conversation.id}`);
  assert.deepEqual([chat.closed, chat.other.displayName], ['unavailable', 'Unavailable user']);
  await assert.rejects(say(seeker, conversation, 'Hello?'), /403 This account is not available/);
  await assert.rejects(server.signUp(pro), /403 This account has been suspended/);

  assert.match(await goodword('accounts', 'restore', pro.id), /Restored.*Rui Costa/);
  assert.deepEqual(await shown(), before);
  assert.equal((await pro.request('GET', '/me')).status, 401);
  assert.equal((await server.signUp(pro)).id, pro.id);
});

test('only a suspended account can be deleted, and restoring does not undo that', async () => {
  const { id: userId, identifier } = await server.signUp();
  await assert.rejects(deleteSuspendedAccount(context, { userId }), /Only a suspended/);
  await suspendAccount(context, { userId });
  assert.match(await goodword('accounts', 'delete', userId), /To be erased/);
  await assert.rejects(restoreAccount(context, { userId }), /asked to be deleted/);
  assert.equal((await server.signUp({ identifier, name: null })).status, 'deleting');
});

test('a reported person, photo and profile can each be taken down', async (t) => {
  const [ana, troll] = await signUpAll(server, 'Ana', 'Troll');
  const pro = await server.signUpProfessional({ bio: 'Cash only.' });
  const [[image], portrait, unattached] = await Promise.all([
    fillGallery(pro, 1),
    uploadPhoto(pro),
    uploadPhoto(pro),
  ]);
  await pro.patch('/me', { photoId: portrait.id });
  assert.equal((await report(ana, 'photo', unattached.id)).status, 404);
  assert.equal((await report(ana, 'person', ana.id)).body.code, 'own_content');

  for (const photo of [image, portrait]) {
    assert.equal(await statusOf(photo.url), 200);
    assert.equal((await reportAndTakeDown(ana, 'photo', photo.id)).fileId, photo.id);
    assert.equal((await ana.request('GET', photo.url)).status, 404);
  }

  await ana.post('/blocks', { userId: troll.id });
  await reportAndTakeDown(ana, 'person', troll.id);
  assert.equal((await troll.request('GET', '/me')).status, 401);

  const { heard } = await listenAs(t, server, pro);
  const isTakenDown = async () => (await pro.get('/me/professional')).takenDown;
  const { text } = await reportAndTakeDown(ana, 'profile', pro.professionalId);
  assert.deepEqual([await isTakenDown(), (await heard('feed:changed')).length], [true, 1]);
  assert.equal(text, 'Cash only.\nLeak repair');
  const save = (published) =>
    pro.request('PUT', '/me/professional', { ...plumberProfile, published });
  assert.equal((await save(false)).status, 200);
  assert.equal((await save(true)).body.code, 'profile_taken_down');
  assert.equal(await statusOf(`/p/${pro.profile.slug}`), 404);

  await restoreProfileOf(context, { userId: pro.id });
  assert.equal(await isTakenDown(), false);
  assert.equal((await save(true)).status, 200);
  await report(ana, 'profile', pro.professionalId);
  assert.equal((await listReports(context, {})).at(-1).kind, 'profile');
});

test('made-up recommenders are listed with the evidence, and real ones in a burst are not', async () => {
  const [honest, cheat] = [await server.signUpProfessional(), await server.signUpProfessional()];
  const [friend, ...clients] = await signUpAll(server, ...'FABCDE');
  server.clock.advance(30 * DAY);
  for (const [number, client] of clients.entries()) {
    await server.connect(client, friend);
    await server.recommend(client, honest, { text: `Did job ${number} very well.` });
  }
  const puppets = await signUpAll(server, ...'UVWXYZ');
  await server.connect(puppets[0], puppets[1]);
  await server.connect(puppets[2], cheat);
  for (const puppet of puppets) await server.recommend(puppet, cheat);

  const [heading, ...evidence] = (await goodword('accounts', 'suspicious'))
    .split('\n\n')[0]
    .split('\n');
  assert.equal(heading, `/p/${cheat.profile.slug}: Pat Plumber (user ${cheat.id})`);
  assert.deepEqual(
    evidence.map((line) => line.match(/\d+ of \d+/)[0]),
    [...Array(4).fill('6 of 6'), '0 of 6'],
  );
  assert.deepEqual(
    (await listMadeUp(context)).map(({ userId }) => userId),
    [cheat.id],
  );
  assert.equal((await friend.get(`/professionals/${cheat.professionalId}`)).trustScore, 6);
});
