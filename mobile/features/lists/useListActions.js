import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '#rules/limits.js';
import { listNamed } from '#rules/list-names.js';
import { ApiError } from '#mobile/platform/api-error';
import { haptics } from '#mobile/platform/haptics';
import { newId } from '#mobile/platform/ids';
import { useAccount } from '#mobile/platform/session';
import { toast, toastError } from '#mobile/platform/toast';

const nameError = (message) =>
  new ApiError({ status: 409, code: 'list_name', field: 'name', message });

/** Changes to lists. All go by Saved's outbox, and so work offline. */
export function useListActions() {
  const { t } = useTranslation('lists');
  const { saved } = useAccount();

  return useMemo(() => {
    function setInList(list, itemId, isIn) {
      haptics.tap();
      saved.setInList(list, itemId, isIn).catch(toastError);
    }

    /** Resolves to the list's id. A name that is in use means that list. */
    async function create(name, itemId) {
      const existing = listNamed(saved.lists(), name);
      if (existing) {
        if (itemId) await saved.setInList(existing, itemId, true);
        return existing.id;
      }
      if (saved.lists().length >= limits.lists) throw nameError(t('full', { count: limits.lists }));
      const id = newId();
      await saved.save({ kind: 'list', id, name, itemIds: itemId ? [itemId] : [] });
      return id;
    }

    async function rename(list, name) {
      const others = saved.lists().filter(({ id }) => id !== list.id);
      if (listNamed(others, name)) throw nameError(t('nameTaken'));
      await saved.edit(list, { name });
    }

    function remove(list) {
      toast(t('deleted', { list: list.name }), {
        onUndo: () => saved.save(list).catch(toastError),
      });
      saved.remove(list).catch(toastError);
    }

    function takeOff(list, { id }) {
      toast(t('takenOff', { list: list.name }), { onUndo: () => setInList(list, id, true) });
      setInList(list, id, false);
    }

    return { create, rename, remove, setInList, takeOff };
  }, [saved, t]);
}
