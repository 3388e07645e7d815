import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fitRows, hasProfile } from './fit-rows.js';
import { applyChange, upgradeChange } from './saved-changes.js';

const row = (professionalId, note = '') => ({
  professionalId,
  note,
  savedAt: '2027-01-01T10:00:00.000Z',
  available: true,
  professional: {
    displayName: professionalId,
    bio: 'x'.repeat(1000),
    gallery: [],
    recommenders: [],
    services: [{ name: 'Leak repair', price: 60 }],
    socialLinks: [{ kind: 'phone', url: 'tel:+351210000000' }],
  },
});

test('saving again keeps the note, and Undo restores the whole row', () => {
  const saved = row('a', 'Good');
  assert.deepEqual(applyChange(saved, { type: 'save', row: row('a') }), saved);
  const remove = { type: 'remove', row: saved };
  assert.equal(applyChange(saved, remove), undefined);
  assert.deepEqual([remove, { type: 'save', row: saved }].reduce(applyChange, saved), saved);
});

test('the last edit of a note counts, an empty one too, and none brings a row back', () => {
  const edit = (note) => upgradeChange({ type: 'note', professionalId: 'a', note });
  assert.equal([edit('New'), edit('')].reduce(applyChange, row('a', 'Old')).note, '');
  assert.equal(applyChange(undefined, edit('New')), undefined);
});

test('short of room, the oldest rows lose their profile but keep name, note and phone', () => {
  const rows = Array.from({ length: 20 }, (_, at) => row(`pro ${at}`, `note ${at}`));
  const fitted = fitRows(rows, 12_000);
  assert.ok(JSON.stringify(fitted).length <= 12_001);
  assert.deepEqual(
    fitted.map(({ note }) => note),
    rows.map(({ note }) => note),
  );
  assert.deepEqual([hasProfile(fitted[0]), hasProfile(fitted[19])], [true, false]);
  assert.equal(fitted[19].professional.socialLinks[0].url, 'tel:+351210000000');
  assert.deepEqual(fitRows(rows, 100_000), rows);
});
