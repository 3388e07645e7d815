import { useTranslation } from 'react-i18next';
import { Icon, Tappable, Text } from '#mobile/components';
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
    <Tappable
      label={t(lists ? 'changeFor' : 'addFor', { name, lists })}
      onPress={() => chooseListsFor(id)}
      className="-my-2.5 min-h-touch flex-row items-center gap-2 px-1"
    >
      <Icon name={lists ? 'albums' : 'albums-outline'} size={16} tone="brand" />
      <Text variant="label" tone="brand" numberOfLines={2} className="shrink">
        {lists || t('saved:addToList')}
      </Text>
    </Tappable>
  );
}
