import { useEffect, useState } from 'react';
import { completeLanguage, restoreLanguage } from '#mobile/platform/i18n';
import { onReconnect } from '#mobile/platform/reachability';

/** False until the user's language is in place, or has failed to arrive for now. */
export function useLanguageReady() {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    restoreLanguage().finally(() => setReady(true));
    return onReconnect(completeLanguage);
  }, []);
  return ready;
}
