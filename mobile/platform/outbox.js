import { useMemo, useSyncExternalStore } from 'react';
import { createOutbox } from './outbox-queue.js';
import { localError } from './api-error';
import { newId } from './ids';
import { inTurnWithOtherTabs, watchOtherTabs } from './other-tabs';
import { onForeground, onReconnect } from './reachability';
import { useAccount } from './session-state';
import { accountPrefix, isStored, keysUnder, readJson, removeKeys, writeJson } from './storage';

export const outboxPrefix = (accountId) => `${accountPrefix(accountId)}outbox:`;

// Each entry has a key of its own, so one bad write or a second browser tab can't lose the others.
const deviceStorage = (prefix, entries) => ({
  load: () => entries,
  write: (entry) =>
    writeJson(prefix + entry.id, entry).catch(() => Promise.reject(localError('storage'))),
  remove: (id) => removeKeys([prefix + id]),
});

/**
 * `handlers` has one for each kind of entry. Its `send(payload, account)` resolves once the server
 * has the entry, and may be called twice for it. `onRefused(entry, account)` is optional; a refused
 * entry stays until retried or discarded. `upgrade(payload)` reads one that an earlier version stored.
 * `laneOf(payload)` names a queue of its own; kinds without it share one, and keep their order.
 */
export async function openOutbox(account, handlers) {
  const prefix = outboxPrefix(account.id);
  const stored = (await Promise.all((await keysUnder(prefix)).map(readJson))).filter(Boolean);
  const isKnown = ({ kind }) => Object.hasOwn(handlers, kind);
  const upgraded = (entry) => ({
    ...entry,
    payload: handlers[entry.kind].upgrade?.(entry.payload) ?? entry.payload,
  });
  const laneOf = ({ kind, payload }) => handlers[kind].laneOf?.(payload) ?? '';
  const outbox = await createOutbox({
    laneOf,
    storage: deviceStorage(prefix, stored.filter(isKnown).map(upgraded)),
    // Browser tabs share what is stored, so they take turns, and skip what another has sent.
    send: ({ id, kind, payload }) =>
      inTurnWithOtherTabs(prefix + laneOf({ kind, payload }), async () => {
        if (await isStored(prefix + id)) await handlers[kind].send(payload, account);
      }),
    onRefused: (entry) => handlers[entry.kind].onRefused?.(entry, account),
  });

  function followRemoval({ key, newValue }) {
    const entry = outbox.entries().find(({ id }) => prefix + id === key);
    if (entry && newValue === null) outbox.discard(entry.id);
  }

  const subscriptions = [
    onReconnect(outbox.flush),
    onForeground(outbox.flush),
    watchOtherTabs(followRemoval),
  ];
  return {
    ...outbox,
    /** Left by another version of the app. They stay stored, for the version that can send them. */
    unknown: stored.filter((entry) => !isKnown(entry)),
    async add({ id = newId(), kind, payload }) {
      if (!isKnown({ kind })) throw new Error(`The outbox has no handler for "${kind}".`);
      await outbox.add({ id, kind, payload });
    },
    close() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return outbox.close();
    },
  };
}

/** The signed-in account's unsent entries of one kind, oldest first. */
export function useOutboxEntries(kind) {
  const { outbox } = useAccount();
  const entries = useSyncExternalStore(outbox.subscribe, outbox.entries);
  return useMemo(() => entries.filter((entry) => entry.kind === kind), [entries, kind]);
}
