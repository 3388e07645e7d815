import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(() => server.close());

const [pro, other] = [await server.signUpProfessional(), await server.signUpProfessional()];

test('one that is sent twice under one id is posted once, and the id is its author’s alone', async () => {
  const [author, stranger] = [await server.signUp(), await server.signUp()];
  const id = randomUUID();
  const [first, second] = await Promise.all(
    [1, 2].map(() => server.recommend(author, pro, { id })),
  );
  assert.deepEqual([first.id, second.id], [id, id]);
  assert.equal((await author.get('/me/recommendations')).items.length, 1);

  await server.recommend(stranger, pro);
  await assert.rejects(server.recommend(stranger, pro, { id }), /409/);
  assert.equal((await stranger.get('/me/recommendations')).items[0].state, 'verified');
});

test('a text can be checked without posting it', async () => {
  const author = await server.signUp();
  const text = 'Always on time, very tidy and fairly priced as well.';
  await server.recommend(author, pro, { text });
  const reasonFor = async ({ professionalId }, words) =>
    (await author.post('/recommendations/check', { professionalId, text: words })).spamReason;
  assert.equal(await reasonFor(pro, text), null);
  assert.equal(await reasonFor(other, text), 'pasted');
  assert.equal(await reasonFor(pro, 'See best-pipes.com'), 'link');
  assert.equal((await author.get('/me/recommendations')).items.length, 1);
});
