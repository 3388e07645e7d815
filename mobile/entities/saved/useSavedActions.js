import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { haptics } from '#mobile/platform/haptics';
import { useAccount } from '#mobile/platform/session';
import { toast, toastError } from '#mobile/platform/toast';
import { SAVED_CHANGE } from './queries';

export function useSavedActions() {
  const { t } = useTranslation('saved');
  const { outbox } = useAccount();

  return useMemo(() => {
    const change = (payload) => outbox.add({ kind: SAVED_CHANGE, payload });

    function save(professional) {
      haptics.success();
      const savedAt = new Date().toISOString();
      change({
        type: 'save',
        professionalId: professional.id,
        savedAt,
        available: true,
        professional,
      }).catch(toastError);
    }

    function remove(row) {
      haptics.tap();
      const name = row.professional?.displayName;
      toast(name ? t('removed', { name }) : t('removedUnnamed'), {
        onUndo: () => change({ ...row, type: 'save' }).catch(toastError),
      });
      change({ type: 'remove', professionalId: row.professionalId }).catch(toastError);
    }

    const setNote = ({ professionalId, savedAt }, note) =>
      change({ type: 'note', professionalId, savedAt, note });

    return { save, remove, setNote };
  }, [outbox, t]);
}
