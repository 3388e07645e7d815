import { useEffect, useState } from 'react';
import { useAccount } from '#mobile/platform/session';
import { accountPrefix, readJson, removeKeys, writeJson } from '#mobile/platform/storage';

const draftKey = (accountId, conversationId) =>
  `${accountPrefix(accountId)}draft:${conversationId}`;

/** What is typed but not sent. It outlives the screen and the app, and wins over `suggestion`. */
export function useDraft(conversationId, suggestion = '') {
  const key = draftKey(useAccount().id, conversationId);
  const [typed, setTyped] = useState(null);

  useEffect(() => {
    readJson(key).then((stored) => setTyped((now) => now ?? stored));
  }, [key]);

  function change(text) {
    setTyped(text);
    // The text is still on screen, so a full device is no reason to interrupt typing.
    (text ? writeJson(key, text) : removeKeys([key])).catch(() => {});
  }

  return [typed ?? suggestion, change];
}
