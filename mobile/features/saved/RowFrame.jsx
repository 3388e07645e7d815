import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, IconButton, Tappable, Text } from '#mobile/components';
import { nameOf } from '#mobile/entities/saved/kinds.js';
import { useSavedActions } from '#mobile/entities/saved/useSavedActions';
import { EntryLists } from '#mobile/features/lists/EntryLists';
import { useListActions } from '#mobile/features/lists/useListActions';
import { Note, useNoteDraft } from './Note';
import { SwipeToRemove } from './SwipeToRemove';

/**
 * What every entry in Saved has: Remove, by button or swipe, and its note and lists between its own
 * parts. Shown in a `list`, Remove takes it off that list only.
 */
export function RowFrame({ row, list, summary, onOpen, actions, onEditNote, onSwiping, children }) {
  const { t } = useTranslation('saved');
  const { remove: unsave } = useSavedActions();
  const { takeOff } = useListActions();
  const remove = () => (list ? takeOff(list, row) : unsave(row));
  const { id, unsent } = row;
  const name = nameOf(row) ?? t('unnamed');
  const editing = useNoteDraft(id)[0] !== null;
  const summaryStyle = 'flex-1 flex-row items-center gap-3';

  return (
    <SwipeToRemove id={id} disabled={editing} onRemove={remove} onSwiping={onSwiping}>
      <Card role="group" aria-label={name} padded={false} className="gap-3 p-3">
        <View className="flex-row items-start">
          {onOpen ? (
            <Tappable onPress={onOpen} className={summaryStyle}>
              {summary}
            </Tappable>
          ) : (
            <View className={summaryStyle}>{summary}</View>
          )}
          <IconButton
            icon={list ? 'remove-circle-outline' : 'trash-outline'}
            variant="plain"
            tone="secondary"
            label={list ? t('lists:takeOff', { name, list: list.name }) : t('removeName', { name })}
            onPress={remove}
          />
        </View>
        {children}
        <View className="-mb-2 -mt-1 flex-row flex-wrap gap-x-4">
          <Note row={row} name={name} onEdit={onEditNote} />
          <EntryLists id={id} name={name} />
        </View>
        {unsent && (
          <View className="flex-row items-center gap-1">
            <Icon name="time-outline" size={14} />
            <Text variant="caption">{t('unsent')}</Text>
          </View>
        )}
        {!editing && actions}
      </Card>
    </SwipeToRemove>
  );
}
