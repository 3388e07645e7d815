import { useEffect } from 'react';
import { useAccountValue } from '#mobile/hooks/useAccountValue';
import { api } from '#mobile/platform/api';
import { openSheet } from '#mobile/platform/sheets';

function openFilledIn({ name, professionalId, about, referral, ownReferralId }) {
  if (professionalId) {
    const draft = about ? { serviceName: about, hired: true } : undefined;
    return openSheet('recommend', {
      professional: { id: professionalId, displayName: name },
      draft,
    });
  }
  const initial = { ...(!ownReferralId && referral), shared: true };
  openSheet('edit', { id: ownReferralId, initial });
}

/** The "How did it go?" in `updates`, if any. Opening or dismissing ends it, offline too. */
export function useReminder({ data, dataUpdatedAt }) {
  const [endedId, setEndedId] = useAccountValue('reminder-ended', null, { persist: true });
  const due = data?.reminder;
  const isEnded = due?.id === endedId;

  useEffect(() => {
    // Sent again with every load that still holds it.
    if (isEnded) api.delete(`/reminders/${endedId}`).catch(() => {});
  }, [isEnded, endedId, dataUpdatedAt]);

  if (!due || isEnded) return null;
  const dismiss = () => setEndedId(due.id);
  function open() {
    dismiss();
    openFilledIn(due);
  }
  return { ...due, open, dismiss };
}
