import { useQuery } from '@tanstack/react-query';
import { registerOutboxHandler } from '../../platform/outbox';
import { toast } from '../../platform/toast';
import { SAVED_CHANGE, savedQuery } from './queries';

const { queryKey } = savedQuery;

async function send({ type, professionalId, note, savedAt }, account) {
  const { api, queryClient } = account;
  const path = `/saved/${professionalId}`;
  const row = await (type === 'remove' ? api.delete(path) : api.put(path, { note, savedAt }));

  // A fetch that began before this change would bring the old list back.
  const { data, dataUpdatedAt, fetchStatus } = queryClient.getQueryState(queryKey) ?? {};
  await queryClient.cancelQueries({ queryKey });
  const others = (data ?? []).filter((other) => other.professionalId !== professionalId);
  const rows = type === 'remove' ? others : [row, ...others];
  queryClient.setQueryData(queryKey, rows, { updatedAt: dataUpdatedAt });
  if (!data || fetchStatus === 'fetching') queryClient.invalidateQueries({ queryKey });
  // The change leaves the outbox next, so the list must be on the device by then.
  await account.cacheStored();
}

function onRefused({ id, refusal }, { outbox }) {
  outbox.discard(id);
  toast(refusal.message);
}

registerOutboxHandler(SAVED_CHANGE, { send, onRefused });

/** Loads Saved on every start, reconnect and return to the app, whichever screen is open. */
export function useSavedSync() {
  useQuery({ ...savedQuery, notifyOnChangeProps: [] });
}
