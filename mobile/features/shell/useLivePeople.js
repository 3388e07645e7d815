import { events } from '#rules/events.js';
import { refreshTrust } from '#mobile/entities/trust/refresh';
import { useAccount } from '#mobile/platform/session';
import { useSocketEvent } from '#mobile/platform/socket';

function isShown({ queryClient, saved }, userId) {
  const mentions = ({ meta, state }) =>
    meta?.followsTrust && JSON.stringify(state.data)?.includes(userId);
  const isInRow = ({ professional, recommendations = [] }) =>
    professional?.userId === userId || recommendations.some(({ authorId }) => authorId === userId);
  return saved.rows().some(isInRow) || queryClient.getQueryCache().getAll().some(mentions);
}

/** Drops a person who has left from wherever they show. */
export function useLivePeople() {
  const account = useAccount();
  useSocketEvent(events.personHidden, ({ userId }) => {
    if (isShown(account, userId)) refreshTrust(account.queryClient);
  });
}
