import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LOOPBACK_CODE } from '#server/settings.js';
import { circleOf } from '#server/testing/circle.js';
import { newEmail, newPhone } from '#server/testing/people.js';
import { startTestServer } from '#server/testing/server.js';
import { identifierHash } from './hashes.js';

const server = await startTestServer();
after(() => server.close());

const idFor = async (identifier) => (await server.signUp({ identifier, name: null })).id;

/** An account as 0.2.0 stored it, under the spelling that was typed. */
async function storedAs(value) {
  const isEmail = value.includes('@');
  const person = await server.signUp({ identifier: isEmail ? newEmail() : newPhone() });
  await server.context.db
    .updateTable('users')
    .set(isEmail ? 'emailHash' : 'phoneHash', identifierHash(server.context, { value }))
    .where('id', '=', person.id)
    .execute();
  return person;
}

async function addPhone(person, phone) {
  await person.post('/me/phone/request-code', { phone });
  return (await person.request('POST', '/me/phone/verify', { phone, code: LOOPBACK_CODE })).body;
}

test('both forms of a number or a domain sign in to one account', async () => {
  for (const [one, other] of [
    ['+54 11 2345-6780', '+5491123456780'],
    ['+55 21 8765-4320', '+5521987654320'],
    ['+52 1 33 1234 5678', '+523312345678'],
    ['ana@xn--bcher-kva.example', 'ana@bücher.example'],
  ]) {
    assert.equal(await idFor(one), await idFor(other), one);
  }
});

test('an account under the older form signs in, is asked and keeps its number by either', async () => {
  for (const [older, current] of [
    ['+541123456781', '+5491123456781'],
    ['+552187654321', '+5521987654321'],
    ['ben@xn--bcher-kva.example', 'ben@bücher.example'],
  ]) {
    const owner = await storedAs(older);
    assert.deepEqual([await idFor(older), await idFor(current)], [owner.id, owner.id]);
    const ana = await server.signUp({ name: 'Ana', identifier: newEmail() });
    await ana.post('/connections/look-up', { identifier: current });
    assert.deepEqual((await circleOf(owner)).incoming, ['Ana']);
    if (older.startsWith('+')) assert.equal((await addPhone(ana, current)).code, 'phone_in_use');
  }
});

test('where each form has an account already, each still opens its own', async () => {
  const [older, current] = ['+552187654322', '+5521987654322'];
  const ids = [(await storedAs(older)).id, (await storedAs(current)).id];
  assert.deepEqual([await idFor(older), await idFor(current)], ids);
});

test('a number that only began a sign-up can be added to a real account', async () => {
  const abandoned = await server.signUp({ name: null });
  const real = await server.signUp({ identifier: newEmail() });
  assert.equal((await addPhone(real, abandoned.identifier)).phoneVerified, true);
  assert.equal(await idFor(abandoned.identifier), real.id);
  assert.equal((await abandoned.request('GET', '/me')).status, 401);
});
