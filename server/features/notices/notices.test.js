import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '#rules/time.js';
import { createLog } from '#server/log.js';
import { answer, ask } from '#server/testing/asks.js';
import { say, sendOffer, startChat } from '#server/testing/chat.js';
import { newEmail } from '#server/testing/people.js';
import { refer, share, viewerWithFriends } from '#server/testing/referrals.js';
import { startTestServer } from '#server/testing/server.js';
import { smtpStandIn } from '#server/testing/stand-ins.js';

const smtp = await smtpStandIn();
const logged = [];
const log = createLog('error', { write: (line) => logged.push(line) });
const server = await startTestServer({ settings: smtp.settings, replacements: { log } });
// The embedded database allows one process, whose sweeps are then raced against each other.
const { clock } = server;
const twin = server.env.DATABASE_URL
  ? await startTestServer({
      settings: smtp.settings,
      data: { env: server.env, remove() {} },
      replacements: { clock, log },
    })
  : null;
after(async () => {
  await twin?.close();
  await server.close();
  smtp.close();
});

async function subscribe(person) {
  const email = newEmail();
  await person.post('/me/notices/request-code', { email });
  await person.post('/me/notices/verify', { email, code: '000000' });
  return () => smtp.sent.filter(({ to }) => to.includes(email)).map(({ source }) => source);
}

async function pass(time) {
  clock.advance(time);
  await Promise.all([server.sweep(), (twin ?? server).sweep()]);
}

test('an address needs its code, unless the user signs in with it', async () => {
  const email = newEmail();
  const person = await server.signUp({ identifier: email });
  const other = { email: newEmail() };
  assert.deepEqual(await person.post('/me/notices/request-code', other), { confirmed: false });
  const wrong = await person.request('POST', '/me/notices/verify', { ...other, code: '111111' });
  assert.equal(wrong.body.code, 'code_wrong');
  assert.deepEqual(await person.get('/me/notices'), { available: true, address: null });
  assert.deepEqual(await person.post('/me/notices/request-code', { email }), { confirmed: true });
  assert.equal((await person.get('/me/notices')).address, email);
  assert.equal((await person.delete('/me/notices')).address, null);
});

test('what is unseen for ten minutes is mailed once, at most hourly, through a restart', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  const friend = await server.signUp({ name: 'Axolotl' });
  await server.connect(seeker, friend);
  const mails = await subscribe(seeker);
  await say(pro, conversation, 'Axolotl');
  await sendOffer(pro, conversation, { description: 'Axolotl' });
  await ask(friend, { text: 'An axolotl dentist?', category: 'dentist' });
  await answer(friend, await ask(seeker), { text: 'Axolotl' });
  await pass(9 * MINUTE);
  assert.equal(mails().length, 0);
  await server.restart();
  await pass(MINUTE);
  assert.equal(mails().length, 1);
  assert.match(mails()[0], /1 message.*1 quote.*1 ask.*1 answer/s);
  assert.doesNotMatch(mails()[0], /axolotl|dentist/i);

  await say(pro, conversation, 'And another');
  await server.restart();
  await pass(55 * MINUTE);
  assert.equal(mails().length, 1);
  await pass(5 * MINUTE);
  await pass(2 * HOUR);
  assert.equal(mails().length, 2);
  assert.doesNotMatch(mails()[1], /1 quote|1 ask/);

  const [, url] = mails()[1].match(/^List-Unsubscribe:\s+<(.+)>/m);
  assert.match(mails()[1], /^List-Unsubscribe-Post: List-Unsubscribe=One-Click/m);
  assert.match(await (await fetch(url)).text(), /<form method="post">/);
  assert.ok((await seeker.get('/me/notices')).address);
  await fetch(url, { method: 'POST', body: new URLSearchParams('List-Unsubscribe=One-Click') });
  assert.equal((await seeker.get('/me/notices')).address, null);
});

test('nothing is mailed that was seen, blocked, closed or switched off', async () => {
  const [vera, seen, blocked, closed] = await viewerWithFriends(server, 'Sue', 'Bob', 'Cat');
  const mails = await subscribe(vera);
  await vera.post(`/asks/${(await ask(seen)).id}/seen`);
  await closed.post(`/asks/${(await ask(closed)).id}/close`);
  await ask(blocked);
  await vera.post('/blocks', { userId: blocked.id });
  const [read, barred] = [await server.signUpProfessional(), await server.signUpProfessional()];
  const chatWith = ({ professionalId }) => vera.post('/conversations', { professionalId });
  for (const pro of [read, barred]) await say(vera, await chatWith(pro), 'Hello');
  await say(barred, await chatWith(barred), 'Hello');
  await vera.post('/blocks', { userId: barred.id });
  await vera.patch('/me', { notifications: { quotes: false } });
  await sendOffer(read, await chatWith(read));
  await pass(11 * MINUTE);
  assert.deepEqual(mails(), []);

  await ask(seen);
  smtp.behaviour = 'refuse';
  await pass(11 * MINUTE);
  smtp.behaviour = 'succeed';
  assert.match(logged.join(), /notice failed/);
  assert.doesNotMatch(logged.join(), /@example/);
  await pass(HOUR);
  assert.equal(mails().length, 1);
});

const reminderOf = async (person) => (await person.get('/updates')).reminder;

test('an accepted quote is asked about once, a week later, unknown to the professional', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  const accept = async () =>
    seeker.post(`/quotes/${(await sendOffer(pro, conversation)).id}/accept`);
  await accept();
  await pass(6 * DAY);
  assert.equal(await reminderOf(seeker), null);
  await server.restart();
  await pass(DAY);
  const reminder = await reminderOf(seeker);
  assert.deepEqual(
    [reminder.professionalId, reminder.about],
    [pro.professionalId, 'Replace the trap'],
  );
  assert.equal(await reminderOf(pro), null);

  const headers = { authorization: `Bearer ${await seeker.token()}` };
  await fetch(`${(twin ?? server).url}/reminders/${reminder.id}`, { method: 'DELETE', headers });
  await accept();
  await server.restart();
  await pass(7 * DAY);
  assert.equal(await reminderOf(seeker), null);
});

test('a call or message from an answer is asked about, until the user has recommended', async () => {
  const [vera, ana] = await viewerWithFriends(server, 'Ana');
  const pro = await server.signUpProfessional();
  const asked = await ask(vera);
  const { id: referralId, phone } = await refer(ana);
  const answers = [
    await answer(ana, asked, { recommendationId: (await server.recommend(ana, pro)).id }),
    await answer(ana, asked, { referralId }),
  ];
  for (const { id } of [...answers, ...answers]) await vera.post(`/answers/${id}/contacted`);
  await pass(7 * DAY);
  assert.equal((await reminderOf(vera)).referral.phone, phone);
  await share(vera, { phone });
  assert.equal(await reminderOf(vera), null, 'a chat that was only opened is no contact');
  await say(vera, await vera.post('/conversations', { professionalId: pro.professionalId }), 'Hi');
  assert.equal((await reminderOf(vera)).professionalId, pro.professionalId);
  await server.recommend(vera, pro);
  assert.equal(await reminderOf(vera), null);

  const rung = await server.signUpProfessional();
  const { id: recommendationId } = await server.recommend(ana, rung, { text: 'Picks up at once.' });
  const { id } = await answer(ana, asked, { recommendationId });
  await vera.post(`/answers/${id}/contacted`, { by: 'call' });
  await pass(7 * DAY);
  assert.equal((await reminderOf(vera)).professionalId, rung.professionalId);
});

test('an early contact that led nowhere does not use up the reminder', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  const ana = await server.signUp();
  await server.connect(seeker, ana);
  const asked = await ask(seeker);
  const { id: referralId, phone } = await refer(ana);
  const call = async (named) => {
    const { id } = await answer(ana, asked, named);
    await seeker.post(`/answers/${id}/contacted`, { by: 'call' });
    return id;
  };
  await call({ recommendationId: (await server.recommend(ana, pro)).id });
  await ana.delete(`/answers/${await call({ referralId })}`);
  await call({ referralId });
  await pass(5 * DAY);
  await seeker.post(`/quotes/${(await sendOffer(pro, conversation)).id}/accept`);
  await pass(2 * DAY);
  const { id, referral } = await reminderOf(seeker);
  assert.equal(referral.phone, phone);
  await seeker.delete(`/reminders/${id}`);
  assert.equal(await reminderOf(seeker), null, 'the job was agreed only two days ago');
  await pass(5 * DAY);
  assert.equal((await reminderOf(seeker)).professionalId, pro.professionalId);
});
