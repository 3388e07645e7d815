import { useQuery, useQueryClient } from '@tanstack/react-query';
import { registerOutboxHandler } from '../../platform/outbox';
import { useSocketEvent } from '../../platform/socket';
import { toast } from '../../platform/toast';
import { SAVED_CHANGE, savedQuery } from './queries';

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

async function send({ type, professionalId, note, savedAt }, { api, queryClient, cacheStored }) {
  const path = `/saved/${professionalId}`;
  if (type === 'remove') await api.delete(path);
  const row = type === 'remove' ? null : await api.put(path, { note, savedAt });
  await storeRow(queryClient, { professionalId, row });
  // The change leaves the outbox next, so the list must be on the device by then.
  await cacheStored();
}

function onRefused({ id, refusal }, { outbox }) {
  outbox.discard(id);
  toast(refusal.message);
}

registerOutboxHandler(SAVED_CHANGE, { send, onRefused });

/** Keeps Saved loaded, and in step with the user's other devices, whichever screen is open. */
export function useSavedSync() {
  const queryClient = useQueryClient();
  useQuery({ ...savedQuery, notifyOnChangeProps: [] });
  useSocketEvent('saved:changed', (change) => storeRow(queryClient, change));
}
