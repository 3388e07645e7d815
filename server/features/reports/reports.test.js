import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { acceptTasks } from '#server/operator/control.js';
import { listenAs, say, sendOffer, startChat } from '#server/testing/chat.js';
import { signUpAll } from '#server/testing/circle.js';
import { uploadPhoto } from '#server/testing/files.js';
import { runCommand } from '#server/testing/process.js';
import { startTestServer } from '#server/testing/server.js';
import { listReports, takeDownReported } from './review.js';

// The command opens only a real server's data, so this is one, with the tests' way to sign in.
const server = await startTestServer({
  mode: 'real',
  settings: { fixedCode: '000000', rateLimits: false },
});
after(() => server.close());

async function goodwordReports(...args) {
  const { code, stdout, stderr } = await runCommand(['reports', ...args], server.env);
  assert.equal(code, 0, stderr);
  return stdout;
}

const report = (person, kind, { id }, more) =>
  person.request('POST', '/reports', { kind, targetId: id, reason: 'abuse', ...more });

const newestReport = async () => (await listReports(server.context, {})).at(-1);

test('a reported message reaches the operator, who takes it down while the server runs', async (t) => {
  t.after(await acceptTasks(server.context));
  const { seeker, pro, conversation } = await startChat(server);
  const photo = await uploadPhoto(pro);
  const message = await say(pro, conversation, 'Pay or else\nReport 7', { mediaId: photo.id });
  await report(seeker, 'message', message);
  await report(seeker, 'message', message, { details: 'Threatening' });
  const { heard } = await listenAs(t, server, seeker);

  const listing = await goodwordReports();
  const [id, ...repeats] = [...listing.matchAll(/^Report (\d+)/gm)].map((match) => match[1]);
  assert.deepEqual(repeats, []);
  assert.match(listing, /Reported by Ana Sousa\n {4}\| Threatening/);
  assert.match(listing, /A message by Rui Costa .*\n {4}\| Pay or else/);
  assert.ok(listing.includes(photo.id));

  assert.match(await goodwordReports('take-down', id), /message is taken down/);
  const { items } = await seeker.get(`/conversations/${conversation.id}/messages`);
  assert.deepEqual(items, [{ ...message, kind: 'erased', text: '', media: null }]);
  assert.deepEqual(await heard('message:new'), items);
  assert.equal((await seeker.request('GET', photo.url)).status, 404);
  const unknown = await runCommand(['reports', 'dismiss', '999'], server.env);
  assert.equal(unknown.code, 1);
  assert.match(unknown.stderr, /no report 999/);
});

test('taking a quote down removes its answer too', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  const quote = await sendOffer(pro, conversation);
  await seeker.post(`/quotes/${quote.id}/decline`);
  const messages = async () =>
    (await seeker.get(`/conversations/${conversation.id}/messages`)).items;
  await report(seeker, 'message', (await messages())[0]);
  const filed = await newestReport();
  assert.equal(filed.text, quote.description);
  await takeDownReported(server.context, filed);
  assert.deepEqual(
    (await messages()).map(({ kind }) => kind),
    ['erased', 'erased'],
  );
});

test('only what one can see, and did not write, can be reported', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  const faraway = await server.signUp({ home: { lat: 60, lng: 10 } });
  const message = await say(pro, conversation, 'Hello');
  const recommendation = await server.recommend(seeker, pro);
  assert.equal((await report(faraway, 'message', message)).status, 404);
  assert.equal((await report(faraway, 'recommendation', recommendation)).status, 404);
  assert.equal((await report(pro, 'message', message)).body.code, 'own_content');
  assert.equal((await report(seeker, 'message', message, { reason: 'x' })).body.field, 'reason');
});

test('a dismissal leaves a recommendation standing, and a take-down ends it for all', async () => {
  const [author, ana, ben] = await signUpAll(server, 'Author', 'Ana', 'Ben');
  const pro = await server.signUpProfessional();
  const recommendation = await server.recommend(author, pro);
  const score = async () => (await ana.get(`/professionals/${pro.professionalId}`)).trustScore;
  await report(ana, 'recommendation', recommendation);
  const { id } = await newestReport();

  await server.stop();
  assert.match(await goodwordReports('dismiss', String(id)), /is dismissed/);
  await server.restart();
  assert.equal(await score(), 1);
  assert.notEqual((await newestReport())?.id, id);

  await report(ben, 'recommendation', recommendation);
  assert.equal((await takeDownReported(server.context, await newestReport())).closed, 2);
  assert.equal(await score(), 0);
});
