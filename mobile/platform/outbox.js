import { useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import { errorMessage, isRefusal, localError } from './api-error';
import { newId } from './ids';
import { onForeground, onReconnect, retryDelay } from './reachability';
import { useAccount } from './session-state';
import { accountPrefix, keysUnder, readJson, removeKeys, writeJson } from './storage';

// An entry that keeps crashing the server is set aside, so that it can't hold up the rest.
const CRASHES_BEFORE_GIVING_UP = 5;

const handlers = new Map();

/**
 * `send(payload, account)` resolves once the server has the entry, and may be called twice for it.
 * `onRefused(entry, account)` is optional; a refused entry stays until retried or discarded.
 */
export const registerOutboxHandler = (kind, handler) => handlers.set(kind, handler);

export const outboxPrefix = (accountId) => `${accountPrefix(accountId)}outbox:`;

// Each entry has a key of its own, so one bad write or a second browser tab can't lose the others.
async function loadEntries(prefix) {
  const stored = await Promise.all((await keysUnder(prefix)).map(readJson));
  return stored.filter((entry) => entry?.id && entry.kind).sort((a, b) => a.order - b.order);
}

/** The account's unsent changes: stored first, then sent one at a time in the order made. */
export async function openOutbox(account) {
  const prefix = outboxPrefix(account.id);
  const store = createStore(() => ({ entries: [] }));
  const entries = () => store.getState().entries;
  const update = (change) => store.setState({ entries: change(entries()) });
  store.setState({ entries: await loadEntries(prefix) });

  let storing = Promise.resolve();
  let sending = false;
  let closed = false;
  let failures = 0;
  let crashes = 0;
  let retryTimer;

  function inTurn(write) {
    const done = storing.then(() => closed || write());
    storing = done.catch(() => {});
    return done;
  }

  async function discard(id) {
    update((all) => all.filter((entry) => entry.id !== id));
    await inTurn(() => removeKeys([prefix + id]));
  }

  async function setRefusal(id, refusal) {
    update((all) => all.map((entry) => (entry.id === id ? { ...entry, refusal } : entry)));
    const entry = entries().find((candidate) => candidate.id === id);
    if (entry) await inTurn(() => writeJson(prefix + id, entry)).catch(() => {});
  }

  /** Whether the entry is dealt with, so that the next may go. */
  async function deliver(entry) {
    const handler = handlers.get(entry.kind);
    try {
      await handler.send(entry.payload, account);
      await discard(entry.id);
    } catch (error) {
      if (error.status === 500) crashes += 1;
      if (closed || (!isRefusal(error) && crashes < CRASHES_BEFORE_GIVING_UP)) return false;
      const refusal = { code: error.code, message: errorMessage(error) };
      await setRefusal(entry.id, refusal);
      handler.onRefused?.({ ...entry, refusal }, account);
    }
    failures = crashes = 0;
    return true;
  }

  async function flush() {
    if (sending) return;
    sending = true;
    clearTimeout(retryTimer);
    for (;;) {
      await storing;
      const next = entries().find(({ kind, refusal }) => !refusal && handlers.has(kind));
      if (closed || !next) break;
      if (await deliver(next)) continue;
      if (!closed) retryTimer = setTimeout(flush, retryDelay(failures++));
      break;
    }
    sending = false;
  }

  async function add({ kind, payload, id = newId() }) {
    const order = Math.max(Date.now(), (entries().at(-1)?.order ?? 0) + 1);
    const entry = { id, kind, payload, order, createdAt: new Date().toISOString(), refusal: null };
    update((all) => [...all, entry]);
    try {
      await inTurn(() => writeJson(prefix + id, entry));
    } catch {
      update((all) => all.filter((other) => other !== entry));
      throw localError('storage');
    }
    flush();
  }

  const subscriptions = [onReconnect(flush), onForeground(flush)];

  async function close() {
    clearTimeout(retryTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
    await inTurn(() => (closed = true));
  }

  const retry = (id) => setRefusal(id, null).then(flush);

  return { store, entries, add, discard, retry, flush, close };
}

/** The signed-in account's unsent entries of one kind, oldest first. */
export function useOutboxEntries(kind) {
  const entries = useStore(useAccount().outbox.store, (state) => state.entries);
  return useMemo(() => entries.filter((entry) => entry.kind === kind), [entries, kind]);
}
