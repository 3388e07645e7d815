import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  catchUp,
  hasGap,
  hasOlder,
  PAGE_SIZE,
  syncedSeq,
  withMessages,
  withQuote,
} from './transcript.js';

const empty = { messages: [] };
const numbered = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => ({ seq: first + index }));
const numbers = ({ messages }) => messages.map(({ seq }) => seq);

test('messages that come twice and in any order end up once each, in order', () => {
  const batches = fc.array(fc.array(fc.integer({ min: 2, max: 12 })));
  fc.assert(
    fc.property(batches, (arrivals) => {
      const transcript = [[1], ...arrivals]
        .map((batch) => batch.map((seq) => ({ seq })))
        .reduce(withMessages, empty);
      const arrived = new Set([1, ...arrivals.flat()]);
      let firstMissing = 1;
      while (arrived.has(firstMissing)) firstMissing += 1;

      assert.deepEqual(
        numbers(transcript),
        [...arrived].sort((a, b) => a - b),
      );
      assert.equal(syncedSeq(transcript), firstMissing - 1);
      assert.equal(hasGap(transcript), arrived.size >= firstMissing);
    }),
    { seed: 6 },
  );
});

test('a decision updates the quote it answers, and a late copy does not undo it', () => {
  const [sent, accepted] = ['sent', 'accepted'].map((state) => ({ id: 'q', state }));
  const decided = withMessages({ messages: [{ seq: 1, quote: sent }] }, [
    { seq: 2, quote: accepted },
  ]);
  assert.deepEqual(
    withQuote(decided, sent).messages.map(({ quote }) => quote),
    [accepted, accepted],
  );
});

test('catching up follows the cursor, or starts afresh when far behind or ahead', async () => {
  const serverWith =
    (lastSeq) =>
    async ({ limit, after = Math.max(0, lastSeq - limit) }) => {
      const last = Math.min(lastSeq, after + limit);
      return {
        items: numbered(after + 1, last),
        nextCursor: last < lastSeq,
        lastSeq,
        serverTime: new Date(),
      };
    };
  const known = { messages: numbered(1, 10) };

  assert.deepEqual((await catchUp(serverWith(260), known)).messages, numbered(1, 260));
  assert.deepEqual((await catchUp(serverWith(4), known)).messages, numbered(1, 4));
  const afresh = await catchUp(serverWith(5000), known);
  assert.deepEqual(afresh.messages, numbered(5001 - PAGE_SIZE, 5000));
  assert.ok(hasOlder(afresh));
});

test('an erased message replaces the known one, and a late copy does not bring it back', () => {
  const original = { seq: 1, kind: 'text', text: 'Pay or else' };
  const erased = { seq: 1, kind: 'erased', text: '' };
  const transcript = withMessages({ messages: [original] }, [erased]);
  assert.deepEqual(withMessages(transcript, [original]).messages, [erased]);
});

test('catching up notices an erased message, and numbers that a restored server reused', async () => {
  const known = {
    messages: [
      { seq: 1, id: 'a', kind: 'text' },
      { seq: 2, id: 'b', kind: 'text' },
    ],
  };
  for (const second of [
    { id: 'b', kind: 'erased' },
    { id: 'c', kind: 'text' },
  ]) {
    const items = [known.messages[0], { seq: 2, ...second }];
    const fetchPage = async ({ after = 0 }) => ({ items: items.slice(after), lastSeq: 2 });
    assert.deepEqual((await catchUp(fetchPage, known)).messages, items);
  }
});
