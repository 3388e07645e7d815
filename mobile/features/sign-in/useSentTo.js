import { useEffect, useState } from 'react';
import { limits } from '#rules/limits.js';
import { MINUTE } from '#rules/time.js';
import { readFresh, removeKeys, writeFor } from '#mobile/platform/storage';

const KEY = 'code-sent-to';

export const rememberSentTo = (identifier) =>
  writeFor(limits.codeMinutes * MINUTE, KEY, identifier).catch(() => {});

export const forgetSentTo = () => removeKeys([KEY]).catch(() => {});

/** Where the code went. Fetching it from another app may cost this one its process. */
export function useSentTo() {
  const [sentTo, setSentTo] = useState(null);
  useEffect(() => {
    readFresh(KEY).then((stored) => setSentTo((now) => now ?? stored));
  }, []);

  function change(identifier) {
    setSentTo(identifier);
    if (!identifier) forgetSentTo();
  }
  return [sentTo, change];
}
