import { useTranslation } from 'react-i18next';
import { firstName } from '#rules/first-name.js';
import { api } from '#mobile/platform/api';
import { haptics } from '#mobile/platform/haptics';
import { toast, toastError } from '#mobile/platform/toast';
import { useAskChange } from './queries';

/** `send` an answer to `ask`, or `hide` it, each with an Undo. `ask.code` is that of its link. */
export function useAnswering(ask, onSent) {
  const { t } = useTranslation('asks');
  const name = firstName(ask.author.displayName);
  const { mutateAsync: change } = useAskChange((call) => call());
  const undoWith = (call) => () => change(call).catch(toastError);
  const setHidden = (hidden) => () => api.post(`/asks/${ask.id}/seen`, { hidden });

  async function send(answer) {
    const body = { ...answer, code: ask.code };
    const { id } = await change(() => api.post(`/asks/${ask.id}/answers`, body));
    haptics.success();
    // Through a link it has also asked to connect, which an Undo here would not take back.
    const onUndo = ask.code ? undefined : undoWith(() => api.delete(`/answers/${id}`));
    toast(t('answer.sent', { name }), { onUndo });
    onSent?.();
  }

  async function hide() {
    await change(setHidden(true));
    toast(t('answer.hidden', { name }), { onUndo: undoWith(setHidden(false)) });
  }

  return { name, send, hide };
}
