import pLimit from 'p-limit';
import { isRefusal, retryDelay } from './retry.js';

// An entry that keeps crashing the server is set aside, so that it can't hold up the rest.
const CRASHES_BEFORE_GIVING_UP = 5;

/**
 * Unsent changes: each is stored first, then sent, one at a time and in the order made.
 * `storage` has `load()`, `write(entry)` and `remove(id)`. `send(entry)` resolves once the server
 * has the entry, and may be called again for it. A refused entry stays, marked, and is skipped.
 */
export async function createOutbox({ storage, send, onRefused }) {
  const listeners = new Set();
  let entries = (await storage.load()).sort((a, b) => a.order - b.order);
  const storing = pLimit(1);
  let sending = false;
  let closed = false;
  let failures = 0;
  let crashes = 0;
  let retryTimer;
  const unstored = new Set();

  function setEntries(next) {
    entries = next;
    listeners.forEach((listener) => listener());
  }

  const drop = (id) => setEntries(entries.filter((entry) => entry.id !== id));

  const inTurn = (write) => storing(() => closed || write());

  async function discard(id) {
    drop(id);
    await inTurn(() => storage.remove(id));
  }

  async function setRefusal(id, refusal) {
    setEntries(entries.map((entry) => (entry.id === id ? { ...entry, refusal } : entry)));
    const marked = entries.find((entry) => entry.id === id);
    // Should the mark not be stored, the entry is only tried once more after a restart.
    if (marked) await inTurn(() => storage.write(marked)).catch(() => {});
  }

  /** Whether the entry is dealt with, so that the next may go. */
  async function deliver(entry) {
    try {
      await send(entry);
      await discard(entry.id);
    } catch (error) {
      if (error.status === 500) crashes += 1;
      if (closed || (!isRefusal(error) && crashes < CRASHES_BEFORE_GIVING_UP)) return false;
      const refusal = { code: error.code, message: error.message };
      await setRefusal(entry.id, refusal);
      onRefused?.({ ...entry, refusal });
    }
    failures = crashes = 0;
    return true;
  }

  async function flush() {
    if (sending) return;
    sending = true;
    clearTimeout(retryTimer);
    for (;;) {
      const next = entries.find(({ refusal }) => !refusal);
      if (closed || !next || unstored.has(next.id)) break;
      if (await deliver(next)) continue;
      if (!closed) retryTimer = setTimeout(flush, retryDelay(failures++));
      break;
    }
    sending = false;
  }

  /** Resolves once the entry is stored, and rejects if it can't be. */
  async function add({ id, kind, payload }) {
    const order = Math.max(Date.now(), (entries.at(-1)?.order ?? 0) + 1);
    const entry = { id, kind, payload, order, createdAt: new Date().toISOString(), refusal: null };
    unstored.add(id);
    setEntries([...entries, entry]);
    try {
      await inTurn(() => storage.write(entry));
    } catch (error) {
      drop(id);
      throw error;
    } finally {
      unstored.delete(id);
      flush();
    }
  }

  async function close() {
    await inTurn(() => (closed = true));
    clearTimeout(retryTimer);
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  const retry = (id) => setRefusal(id, null).then(flush);

  return { entries: () => entries, subscribe, add, discard, retry, flush, close };
}
