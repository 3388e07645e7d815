import { isSame } from '#rules/same.js';

// A draft holds the edited fields, and in `base` the saved values that they were edited from. So
// it can be laid over a profile that has changed since, here or on another device.

const lists = ['services', 'socialLinks'];
const area = ['areaLabel', 'lat', 'lng', 'exactAddress'];

/** The fields that change together with this one. */
const partOf = (name) => (area.includes(name) ? area : [name]);

const agreeOn = (name, a, b) => partOf(name).every((field) => isSame(a[field], b[field]));

const has = (list, item) => list.some((other) => isSame(other, item));

/** Whatever either side added is in, and whatever either removed is out. */
const mergeList = (base, mine, theirs) => [
  ...mine.filter((item) => has(theirs, item) || !has(base, item)),
  ...theirs.filter((item) => !has(base, item) && !has(mine, item)),
];

const only = (values, names) => Object.fromEntries(names.map((name) => [name, values[name]]));

export const editedFields = (draft) => Object.keys(draft ?? {}).filter((name) => name !== 'base');

function keeping(draft, names) {
  return names.length > 0 ? { ...only(draft, names), base: only(draft.base, names) } : null;
}

/** The draft as it stands against the `saved` values, or null if it would change nothing. */
export function settle(draft, saved) {
  const names = [...new Set(editedFields(draft).flatMap(partOf))];
  const base = { ...saved, ...draft?.base };
  const mine = { ...base, ...draft };
  for (const name of lists.filter((list) => names.includes(list))) {
    mine[name] = mergeList(base[name], mine[name], saved[name]);
    base[name] = saved[name];
  }
  const isEdit = (name) => !agreeOn(name, mine, base) && !agreeOn(name, mine, saved);
  return keeping({ ...mine, base }, names.filter(isEdit));
}

export function valuesWith(draft, saved) {
  const settled = settle(draft, saved);
  return { ...saved, ...only(settled, editedFields(settled)) };
}

export const withChanges = (draft, saved, changes) =>
  settle({ ...settle(draft, saved), ...changes }, saved);

/** The fields that somebody else has changed too. The area goes by its first. */
export function conflictsIn(draft, saved) {
  const settled = settle(draft, saved);
  const leading = editedFields(settled).filter((name) => partOf(name)[0] === name);
  return leading.filter((name) => !agreeOn(name, settled.base, saved));
}

/** Ends a conflict, for the draft's value or with `takeTheirs` for the saved one. */
export function resolve(draft, saved, name, { takeTheirs }) {
  const theirs = only(saved, partOf(name));
  return settle({ ...draft, ...(takeTheirs && theirs), base: { ...draft.base, ...theirs } }, saved);
}

/** What was typed while the `sent` values were being saved is still unsaved. */
export function afterSaving(draft, sent) {
  const unsaved = editedFields(draft).filter((name) => !agreeOn(name, draft, sent.values));
  return keeping({ ...draft, base: sent.saved }, unsaved);
}
