import { useState } from 'react';
import { limits } from '#rules/limits.js';
import { MINUTE } from '#rules/time.js';
import { useAccountValue } from '#mobile/hooks/useAccountValue';

/**
 * A signed-in user's attempt to confirm a number or address. It outlasts its sheet and a restart
 * for as long as the code does, since fetching the code may cost the app its process.
 */
export function useCodeAttempt(name) {
  const [sent, setSent] = useAccountValue(`code-for-${name}`, null, { persist: true });
  const [openedAt] = useState(Date.now);
  const [typed, setTyped] = useState('');
  return {
    sentTo: sent?.expiresAt > openedAt ? sent.to : null,
    typed,
    begin: (to) => setSent({ to, expiresAt: Date.now() + limits.codeMinutes * MINUTE }),
    end() {
      setTyped(sent?.to ?? '');
      setSent(null);
    },
  };
}
