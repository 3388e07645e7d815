import { events } from '#rules/events.js';
import { refreshTrust } from '#mobile/entities/trust/refresh';
import { useAccount } from '#mobile/platform/session';
import { useSocketEvent } from '#mobile/platform/socket';

function isShown({ queryClient, saved }, idEnding) {
  const mentions = ({ meta, state }) =>
    meta?.followsTrust && JSON.stringify(state.data)?.includes(`${idEnding}"`);
  const isThem = (id) => id?.endsWith(idEnding);
  const isInRow = ({ professional, recommendations = [] }) =>
    isThem(professional?.userId) || recommendations.some(({ authorId }) => isThem(authorId));
  return saved.rows().some(isInRow) || queryClient.getQueryCache().getAll().some(mentions);
}

/** Drops a person who has left from wherever they show. */
export function useLivePeople() {
  const account = useAccount();
  useSocketEvent(events.personHidden, ({ idEnding }) => {
    if (isShown(account, idEnding)) refreshTrust(account.queryClient);
  });
}
