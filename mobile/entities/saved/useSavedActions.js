import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { haptics } from '#mobile/platform/haptics';
import { useAccount } from '#mobile/platform/session';
import { openSheet } from '#mobile/platform/sheets';
import { toast, toastError } from '#mobile/platform/toast';
import { nameOf } from './kinds.js';

export const chooseListsFor = (id) => openSheet('lists', { id });

/**
 * `save(row)` and `remove(row)` for any kind of entry, with their feedback, and `edit`. `bookmark`
 * saves, and offers the lists.
 */
export function useSavedActions() {
  const { t } = useTranslation('saved');
  const { saved } = useAccount();

  return useMemo(() => {
    function save(row) {
      haptics.success();
      saved.save(row).catch(toastError);
    }

    function bookmark(row) {
      save(row);
      toast(t('added'), { action: { title: t('addToList'), run: () => chooseListsFor(row.id) } });
    }

    function remove(row) {
      haptics.tap();
      const name = nameOf(row);
      toast(name ? t('removed', { name }) : t('removedUnnamed'), {
        onUndo: () => saved.save(row).catch(toastError),
      });
      saved.remove(row).catch(toastError);
    }

    return { save, bookmark, remove, edit: saved.edit };
  }, [saved, t]);
}
