import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chatList } from './unsent.js';

const at = (minute) => ({ createdAt: new Date(minute * 60_000).toISOString() });
const chat = (id, minute) => ({ id, professionalId: id, role: 'seeker', lastMessage: at(minute) });
const entry = (conversationId, minute, refusal) => ({
  payload: { conversationId },
  refusal,
  ...at(minute),
});
const listed = [chat('a', 30), chat('b', 20), chat('c', 10)];
const shown = (...entries) =>
  chatList(listed, entries, () => undefined).map(({ id, unsent }) => (unsent ? `${id}!` : id));

test('what is on its way comes first, and what was refused keeps its place in time', () => {
  assert.deepEqual(shown(entry('c', 5)), ['c!', 'a', 'b']);
  assert.deepEqual(shown(entry('c', 5, {})), ['a', 'b', 'c']);
  assert.deepEqual(shown(entry('c', 25, {})), ['a', 'c!', 'b']);
});

test('a first message shows once, whether or not the server lists its conversation', () => {
  const first = (professionalId) => {
    const standIn = { id: `to-${professionalId}`, professionalId, role: 'seeker' };
    return { payload: { conversationId: standIn.id, standIn }, ...at(40) };
  };
  assert.deepEqual(shown(first('d'), first('d')), ['to-d!', 'a', 'b', 'c']);
  assert.deepEqual(shown(first('b')), ['b!', 'a', 'c']);
});
