import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { events } from '#rules/events.js';
import { dropSupersededProfiles } from '#mobile/entities/professional/queries';
import { sendChange } from '#mobile/entities/saved/delivery.js';
import { savedKinds } from '#mobile/entities/saved/kinds.js';
import { reloadSaved, savedQuery } from '#mobile/entities/saved/queries';
import { SAVED_CHANGE, upgradeChange } from '#mobile/entities/saved/saved-changes.js';
import { reloadReceivedLists } from '#mobile/features/lists/received';
import { i18n } from '#mobile/platform/i18n';
import { useAccount } from '#mobile/platform/session-state';
import { useSocketEvent } from '#mobile/platform/socket';
import { toast } from '#mobile/platform/toast';
import { useLostTexts } from './useLostTexts';

const isSetAside = ({ kind, refusal }) => kind === SAVED_CHANGE && refusal !== null;

function onRefused({ id, refusal }, { outbox }) {
  // A fault of the server's is no reason to lose a note: it stays, shown as not synced.
  if (refusal.code === 'internal') return;
  outbox.discard(id);
  toast(refusal.message);
}

export const savedHandler = { send: sendChange, onRefused, upgrade: upgradeChange };

function useLostTextAlert() {
  const { length: count } = useLostTexts().texts;
  const announced = useRef(count);
  useEffect(() => {
    if (count > announced.current) toast(i18n.t('saved:lost.alert'));
    announced.current = count;
  }, [count]);
}

/** A quote names only its conversation. If this fails, the next load of Saved brings it. */
async function learnLatestQuote({ api, saved }, { conversationId }) {
  const { role, professionalId } = await api.get(`/conversations/${conversationId}`);
  if (role !== 'seeker' || !saved.known(professionalId)) return;
  const { latestQuote } = await api.get(`${savedKinds.professional.path}/${professionalId}`);
  const row = saved.known(professionalId);
  if (row) await saved.learn(row.id, { ...row, latestQuote });
}

/** Keeps Saved loaded, and in step with the user's other devices, whichever screen is open. */
export function useSavedSync() {
  const account = useAccount();
  const { outbox, queryClient, saved } = account;
  const { dataUpdatedAt } = useQuery(savedQuery(saved));
  useEffect(() => {
    dropSupersededProfiles(account);
    // A fresh list shows that the server works again.
    for (const { id } of outbox.entries().filter(isSetAside)) outbox.retry(id);
  }, [account, outbox, dataUpdatedAt]);
  useSocketEvent(events.savedChanged, ({ kind = 'professional', id, professionalId, row }) =>
    saved.learn(id ?? professionalId, row && savedKinds[kind].toRow(row)),
  );
  useSocketEvent(events.referralChanged, ({ id, row }) =>
    saved.learn(id, row && savedKinds.referral.toRow(row)),
  );
  useSocketEvent(events.listChanged, ({ id, row }) =>
    saved.learn(id, row && savedKinds.list.toRow(row)),
  );
  useSocketEvent(events.receivedListsChanged, ({ kept }) => {
    reloadReceivedLists(queryClient);
    if (kept) reloadSaved(queryClient);
  });
  useSocketEvent(events.quoteUpdate, (quote) => learnLatestQuote(account, quote).catch(() => {}));
  useLostTextAlert();
}
