import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { haptics } from '#mobile/platform/haptics';
import { useAccount } from '#mobile/platform/session';
import { toast, toastError } from '#mobile/platform/toast';
import { nameOf } from './kinds.js';

/** `save(row)` and `remove(row)` for any kind of entry, with their feedback, and `edit`. */
export function useSavedActions() {
  const { t } = useTranslation('saved');
  const { saved } = useAccount();

  return useMemo(() => {
    function save(row) {
      haptics.success();
      saved.save(row).catch(toastError);
    }

    function remove(row) {
      haptics.tap();
      const name = nameOf(row);
      toast(name ? t('removed', { name }) : t('removedUnnamed'), {
        onUndo: () => saved.save(row).catch(toastError),
      });
      saved.remove(row).catch(toastError);
    }

    return { save, remove, edit: saved.edit };
  }, [saved, t]);
}
