import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '#mobile/platform/api';
import { confirm } from '#mobile/platform/dialog';
import { toast, toastError } from '#mobile/platform/toast';

/** `block(person)` asks first. It and `unblock(person)` resolve to whether it was done. */
export function useBlock() {
  const { t } = useTranslation('safety');
  const queryClient = useQueryClient();

  async function apply(call, message) {
    try {
      await call;
    } catch (error) {
      toastError(error);
      return false;
    }
    // A block touches feeds, profiles, chats, Saved and the circle alike.
    queryClient.invalidateQueries();
    toast(message);
    return true;
  }

  async function block({ id, displayName: name }) {
    const agreed = await confirm({
      title: t('block.title', { name }),
      message: t('block.text'),
      confirmLabel: t('block.action'),
      destructive: true,
    });
    return agreed && apply(api.post('/blocks', { userId: id }), t('block.done', { name }));
  }

  const unblock = ({ id, displayName: name }) =>
    apply(api.delete(`/blocks/${id}`), t('unblock.done', { name }));

  return { block, unblock };
}
