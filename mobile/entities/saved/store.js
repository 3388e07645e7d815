import { isSame } from '#rules/same.js';
import { fitRows } from './fit-rows.js';
import { isList } from './kinds.js';
import { listsHolding, withItem } from './lists.js';
import { applyChange } from './saved-changes.js';

const withoutNote = (row) => row && { ...row, note: null, unsent: null };

const listsThenNewest = (a, b) => isList(b) - isList(a) || (a.savedAt < b.savedAt ? 1 : -1);

const byName = (a, b) => a.name.localeCompare(b.name, undefined, { numeric: true });

/**
 * The server's rows with the unsent changes laid over them, so that a reload can't undo those.
 * `cache` keeps the server's on the device. A change to one row touches no other.
 */
export function createSavedStore(cache, { onGone }) {
  const known = new Map(cache.rows.map((row) => [row.id, row]));
  const shown = new Map(known);
  const learnedAt = new Map();
  const listeners = new Set();
  let unsent = new Map();
  let lessons = 0;
  let storing;
  let rows = null;
  let outline = null;
  let lists = null;

  function show(ids) {
    for (const id of ids) {
      const before = shown.get(id);
      const changed = (unsent.get(id) ?? []).reduce(applyChange, known.get(id));
      const after = changed && unsent.has(id) ? { ...changed, unsent: true } : changed;
      if (isSame(before, after)) continue;
      if (after) shown.set(id, after);
      else shown.delete(id);
      if (isList(before ?? after)) lists = null;
      else {
        rows = null;
        if (!isSame(withoutNote(before), withoutNote(after))) outline = null;
      }
      if (!after) onGone(before);
    }
    listeners.forEach((listener) => listener());
  }

  /** Takes `[id, row]` pairs, and returns those that were news. */
  function take(pairs) {
    const news = pairs.filter(([id, row]) => !isSame(known.get(id), row));
    for (const [id, row] of news) {
      if (row) known.set(id, row);
      else known.delete(id);
    }
    show(news.map(([id]) => id));
    return news;
  }

  function keep(pairs) {
    const goneIds = pairs.filter(([, row]) => !row).map(([id]) => id);
    if (pairs.length > 0)
      storing = cache.update(
        pairs.flatMap(([, row]) => row ?? []),
        goneIds,
      );
    return storing;
  }

  /** Everything again, as far as it fits, if the device has no room for all as it is. */
  function cutToRoom() {
    const all = [...known.values()];
    if (JSON.stringify(all).length <= cache.room) return [];
    const fitted = fitRows(all.sort(listsThenNewest), cache.room);
    return all.map(({ id }, at) => [id, fitted[at]]);
  }

  /** The server's word on one entry, with no `row` if it is gone. Resolves once it is stored. */
  function learn(id, row) {
    learnedAt.set(id, ++lessons);
    // As on the server, an entry that is gone is on no list.
    const left = row ? [] : listsHolding([...known.values()].filter(isList), id);
    return keep(take([[id, row], ...left.map((list) => [list.id, withItem(list, id, false)])]));
  }

  /** Replaces all rows of a kind by what `fetchRows` gives, except those learned meanwhile. */
  async function load(kind, fetchRows) {
    const start = lessons;
    const fetched = new Map((await fetchRows()).map((row) => [row.id, row]));
    const held = [...known.values()].filter((row) => row.kind === kind).map(({ id }) => id);
    const ids = [...new Set([...fetched.keys(), ...held])];
    const news = take(
      ids.filter((id) => (learnedAt.get(id) ?? 0) <= start).map((id) => [id, fetched.get(id)]),
    );
    if (news.length > 0) await keep([...new Map([...news, ...cutToRoom()])]);
  }

  function setUnsent(changes) {
    const earlier = unsent;
    unsent = new Map();
    for (const change of changes) {
      unsent.set(change.row.id, [...(unsent.get(change.row.id) ?? []), change]);
    }
    show(new Set([...earlier.keys(), ...unsent.keys()]));
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  const entries = () => [...shown.values()].filter((row) => !isList(row));

  return {
    get: (id) => shown.get(id),
    known: (id) => known.get(id),
    rows: () => (rows ??= entries()),
    /** Like `rows`, but the same array, with its old notes, until more than a note changes. */
    outline: () => (outline ??= entries()),
    lists: () => (lists ??= [...shown.values()].filter(isList).sort(byName)),
    learn,
    load,
    setUnsent,
    subscribe,
  };
}
