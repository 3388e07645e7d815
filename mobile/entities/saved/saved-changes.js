import { savedKinds } from './kinds.js';
import { withItem } from './lists.js';

// A change holds the row as the user saw it, and is one of
//   { type: 'save', row, undoes }       where `undoes` marks the Undo of an unsent removal
//   { type: 'edit', row, fields, was }  where `was` holds those fields before the edit
//   { type: 'remove', row, was }
//   { type: 'item', row, itemId, isIn } which puts an entry on a list, or takes it off

/** The outbox's name for these changes. */
export const SAVED_CHANGE = 'saved';

/** The row after a change. Undefined is an entry that is not saved. */
export function applyChange(row, change) {
  if (change.type === 'remove') return undefined;
  if (change.type === 'save') return row ?? change.row;
  if (change.type === 'item') return row && withItem(row, change.itemId, change.isIn);
  return row && { ...row, ...change.fields };
}

/** Reads a change that version 0.2 left unsent. It doesn't say what it replaces. */
export function upgradeChange(change) {
  if (change.row) return change;
  const { type, ...item } = change;
  const blank = { note: '', available: false, professional: null };
  const row = savedKinds.professional.toRow({ ...blank, ...item });
  return type === 'note'
    ? { type: 'edit', row, fields: { note: item.note } }
    : { type, row, undoes: true };
}
