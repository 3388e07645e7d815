import { useAccountValue } from '#mobile/hooks/useAccountValue';

const draftName = (conversationId) => `draft:${conversationId}`;

/** What is typed but not sent. It outlives the screen and the app. */
export function useDraft(conversationId) {
  const [text, set] = useAccountValue(draftName(conversationId), '', { persist: true });
  return [text, (typed) => set(typed || null)];
}

/** Puts a line under what is typed already, unless it is there. */
export function addToDraft({ values }, conversationId, line) {
  const typed = values.get(draftName(conversationId)) ?? '';
  if (typed.includes(line.trim())) return;
  const text = [typed.trimEnd(), line].filter(Boolean).join('\n');
  // The text shows at once, so a full device is no reason to interrupt.
  values.set(draftName(conversationId), text).catch(() => {});
}

export function moveDraft(account, fromId, toId) {
  const typed = account.values.get(draftName(fromId));
  if (!typed) return;
  addToDraft(account, toId, typed);
  account.values.set(draftName(fromId), null).catch(() => {});
}
