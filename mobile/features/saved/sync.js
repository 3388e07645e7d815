import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { events } from '#rules/events.js';
import { SAVED_CHANGE, savedQuery } from '#mobile/entities/saved/queries';
import { useAccount } from '#mobile/platform/session-state';
import { useSocketEvent } from '#mobile/platform/socket';
import { toast } from '#mobile/platform/toast';

const { queryKey } = savedQuery;

/** Puts the server's word on one professional into the list. A `row` of null means removed. */
async function storeRow(queryClient, { professionalId, row }) {
  // A fetch that began before this change would bring the old list back.
  const wasFetching = queryClient.isFetching({ queryKey }) > 0;
  await queryClient.cancelQueries({ queryKey });
  const { data, dataUpdatedAt } = queryClient.getQueryState(queryKey) ?? {};
  const others = (data ?? []).filter((other) => other.professionalId !== professionalId);
  queryClient.setQueryData(queryKey, row ? [row, ...others] : others, { updatedAt: dataUpdatedAt });
  if (!data || wasFetching) queryClient.invalidateQueries({ queryKey });
}

const isSetAside = ({ kind, refusal }) => kind === SAVED_CHANGE && refusal !== null;

// Sent after a newer change to the same professional, an older one would undo it.
function discardOvertaken(outbox, change) {
  const entries = outbox.entries();
  const position = entries.findIndex(({ payload }) => payload === change);
  const overtaken = entries.filter(
    (entry, at) =>
      at < position && isSetAside(entry) && entry.payload.professionalId === change.professionalId,
  );
  return Promise.all(overtaken.map(({ id }) => outbox.discard(id)));
}

async function send(change, { api, outbox, queryClient, cacheStored }) {
  const { type, professionalId, note, savedAt, professional } = change;
  const path = `/saved/${professionalId}`;
  if (type === 'remove') await api.delete(path);
  const row =
    type === 'remove'
      ? null
      : await api.put(path, { note, savedAt, knownAs: professional?.displayName });
  await discardOvertaken(outbox, change);
  await storeRow(queryClient, { professionalId, row });
  // The change leaves the outbox next, so the list must be on the device by then.
  await cacheStored();
}

function onRefused({ id, refusal }, { outbox }) {
  // A fault of the server's is no reason to lose a note: it stays, shown as not synced.
  if (refusal.code === 'internal') return;
  outbox.discard(id);
  toast(refusal.message);
}

export const savedHandler = { send, onRefused };

/** Keeps Saved loaded, and in step with the user's other devices, whichever screen is open. */
export function useSavedSync() {
  const queryClient = useQueryClient();
  const { outbox } = useAccount();
  const { dataUpdatedAt } = useQuery(savedQuery);
  // A fresh list shows that the server works again.
  useEffect(() => {
    for (const { id } of outbox.entries().filter(isSetAside)) outbox.retry(id);
  }, [outbox, dataUpdatedAt]);
  useSocketEvent(events.savedChanged, (change) => storeRow(queryClient, change));
}
