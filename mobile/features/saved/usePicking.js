import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListActions } from '#mobile/features/lists/useListActions';
import { toast } from '#mobile/platform/toast';
import { isReachable, MOST_SHARED_AT_ONCE, shareProfessionals } from './share';

/**
 * Turns the rows into tick boxes, to share some as text or to fill `list`. `picking.hint` and
 * `picking.finish` are the props of the Notice and the Button that go with it.
 */
export function usePicking(rows, list) {
  const { t } = useTranslation('saved');
  const { setInList } = useListActions();
  const [ids, setIds] = useState(null);
  const [fillingId, setFillingId] = useState(null);

  function cancel() {
    setIds(null);
    setFillingId(null);
  }

  function toggle({ id }) {
    if (ids.includes(id)) setIds(ids.filter((other) => other !== id));
    else if (ids.length < MOST_SHARED_AT_ONCE) setIds([...ids, id]);
    else toast(t('sharing.limit', { count: MOST_SHARED_AT_ONCE }));
  }

  function share() {
    const picked = rows.filter((row) => isReachable(row) && ids.includes(row.id));
    shareProfessionals(picked.map((row) => row.professional ?? row));
    cancel();
  }

  function startSharing(offered) {
    const reachable = offered.filter(isReachable).map(({ id }) => id);
    setIds(reachable.slice(0, MOST_SHARED_AT_ONCE));
  }

  const sharing = ids && {
    ids,
    toggle,
    cancel,
    title: t('sharing.title'),
    hint: { icon: 'lock-closed', text: t('sharing.hint') },
    finish: {
      icon: 'share-outline',
      title: t('sharing.confirm', { count: ids.length }),
      disabled: ids.length === 0,
      onPress: share,
    },
  };
  const filling = list?.id === fillingId && {
    fills: true,
    ids: list.itemIds,
    toggle: ({ id }) => setInList(list, id, !list.itemIds.includes(id)),
    cancel,
    title: list.name,
    hint: { icon: 'albums', text: t('lists:fillHint', { list: list.name }) },
    finish: { title: t('lists:done'), onPress: cancel },
  };
  return { picking: filling || sharing, startSharing, startFilling: () => setFillingId(list.id) };
}
