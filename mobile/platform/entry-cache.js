import { cacheRoom, readEntries, removeEntries, writeEntries } from './cache-store';
import { cachePrefix } from './query-cache';
import { parseJson } from './storage';

/** Rows kept on the device, one stored value for each id. A write that fails is given up. */
export async function openEntryCache(accountId) {
  const prefix = `${cachePrefix(accountId)}-entry:`;
  const stored = (await readEntries(prefix)).map(([, text]) => parseJson(text));
  let closed = false;

  async function update(rows, goneIds) {
    if (closed) return;
    const pairs = rows.map((row) => [prefix + row.id, JSON.stringify(row)]);
    await Promise.allSettled([
      goneIds.length > 0 && removeEntries(goneIds.map((id) => prefix + id)),
      pairs.length > 0 && writeEntries(pairs),
    ]);
  }

  return {
    rows: stored.filter((row) => row?.id),
    room: cacheRoom.entries,
    update,
    close: () => (closed = true),
  };
}
