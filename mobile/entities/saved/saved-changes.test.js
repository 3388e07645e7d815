import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyChanges, fitRows, hasProfile } from './saved-changes.js';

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
  const rows = [row('a', 'Good')];
  const { note: _, ...again } = rows[0];
  assert.deepEqual(applyChanges(rows, [{ type: 'save', ...again }]), rows);
  const remove = { type: 'remove', professionalId: 'a' };
  assert.deepEqual(applyChanges(rows, [remove]), []);
  assert.deepEqual(applyChanges(rows, [remove, { type: 'save', ...rows[0] }]), rows);
});

test('the last edit of a note counts, an empty one too', () => {
  const edit = (note) => ({ type: 'note', professionalId: 'a', note });
  assert.equal(applyChanges([row('a', 'Old')], [edit('New'), edit('')])[0].note, '');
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
