import { useTranslation } from 'react-i18next';
import { RowLink } from '#mobile/components';
import { listsHolding } from '#mobile/entities/saved/lists.js';
import { useLists } from '#mobile/entities/saved/queries';
import { chooseListsFor } from '#mobile/entities/saved/useSavedActions';

/** The lists that an entry is on, and the way to change them. */
export function EntryLists({ id, name }) {
  const { t } = useTranslation('lists');
  const lists = listsHolding(useLists(), id)
    .map((list) => list.name)
    .join(', ');
  return (
    <RowLink
      icon={lists ? 'albums' : 'albums-outline'}
      title={lists || t('saved:addToList')}
      label={t(lists ? 'changeFor' : 'addFor', { name, lists })}
      onPress={() => chooseListsFor(id)}
    />
  );
}
