import { events } from '#rules/events.js';
import { refreshTrust } from '#mobile/entities/trust/refresh';
import { useAccount } from '#mobile/platform/session';
import { useSocketEvent } from '#mobile/platform/socket';

function isShown({ queryClient, saved }, userId) {
  const mentions = ({ meta, state }) =>
    meta?.followsTrust && JSON.stringify(state.data)?.includes(userId);
  return (
    saved.rows().some(({ professional }) => professional?.userId === userId) ||
    queryClient.getQueryCache().getAll().some(mentions)
  );
}

/** Drops a person who has left from wherever they show. */
export function useLivePeople() {
  const account = useAccount();
  useSocketEvent(events.personHidden, ({ userId }) => {
    if (isShown(account, userId)) refreshTrust(account.queryClient);
  });
}
