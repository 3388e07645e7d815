import { limits } from '#rules/limits.js';
import { isSame } from '#rules/same.js';
import { pick, savedKinds } from './kinds.js';
import { listsHolding } from './lists.js';
import { keepLostTexts, noteDraftName } from './lost-texts.js';
import { SAVED_CHANGE } from './saved-changes.js';
import { createSavedStore } from './store.js';

/** An account's Saved: the store, and the changes to it, which show at once and go by the outbox. */
export function createSaved({ api, outbox, values }, cache) {
  const removed = new Map();
  const store = createSavedStore(cache, { onGone: keepDraft });

  // Another device has removed the entry while its note was being typed.
  function keepDraft(row) {
    const draft = values.get(noteDraftName(row.id));
    if (!draft) return;
    keepLostTexts(values, row, { note: draft.text !== draft.was && draft.text })
      .then(() => values.set(noteDraftName(row.id), null))
      .catch(() => {});
  }

  function followOutbox() {
    const entries = outbox.entries().filter(({ kind }) => kind === SAVED_CHANGE);
    store.setUnsent(entries.map(({ payload }) => payload));
  }
  followOutbox();
  outbox.subscribe(followOutbox);

  async function fetchRows({ path, toRow }, signal) {
    const rows = [];
    let cursor;
    do {
      const page = await api.get(path, { limit: limits.pageSize, cursor }, { signal });
      rows.push(...page.items.map(toRow));
      cursor = page.nextCursor;
    } while (cursor);
    return rows;
  }

  const reload = (signal) =>
    Promise.all(
      Object.entries(savedKinds).map(([name, kind]) =>
        store.load(name, () => fetchRows(kind, signal)),
      ),
    );

  const queue = ({ row: { unsent: _, ...row }, ...change }) =>
    outbox.add({ kind: SAVED_CHANGE, payload: { ...change, row } });

  const setInList = ({ kind, id }, itemId, isIn) =>
    queue({ type: 'item', row: { kind, id }, itemId, isIn });

  /** An entry that was removed a moment ago comes back as it was, unless `row` says otherwise. */
  async function save(row) {
    const { row: earlier, lists = [] } = removed.get(row.id) ?? {};
    removed.delete(row.id);
    await Promise.all([
      queue({
        type: 'save',
        undoes: store.known(row.id) !== undefined,
        row: { note: '', savedAt: new Date().toISOString(), ...earlier, ...row },
      }),
      ...lists.map((list) => setInList(list, row.id, true)),
    ]);
  }

  /** Sends only the fields that differ from `seen`, the row as it was when the editing began. */
  async function edit(seen, fields) {
    const names = Object.keys(fields).filter((name) => !isSame(fields[name], seen[name]));
    if (names.length === 0) return;
    await queue({ type: 'edit', row: seen, fields: pick(fields, names), was: pick(seen, names) });
  }

  function remove(row) {
    removed.set(row.id, { row, lists: listsHolding(store.lists(), row.id) });
    return queue({ type: 'remove', row, was: pick(row, savedKinds[row.kind].texts) });
  }

  return { ...store, reload, save, edit, remove, setInList, close: cache.close };
}
