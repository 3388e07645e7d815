import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Sheet, SwitchRow } from '#mobile/components';
import { nameOf } from '#mobile/entities/saved/kinds.js';
import { useLists, useSavedRow } from '#mobile/entities/saved/queries';
import { NameField, useNameForm } from './NameField';
import { useListActions } from './useListActions';

/** Ticks a saved entry into lists, or names a new one for it. */
export function ChooseListsSheet({ id, onClose }) {
  const { t } = useTranslation('lists');
  const row = useSavedRow(id);
  const lists = useLists();
  const { create, setInList } = useListActions();
  const form = useNameForm((name) => create(name, id).then(onClose));

  // The save was refused, or another device has removed the entry.
  useEffect(() => {
    if (!row) onClose();
  }, [row, onClose]);
  if (!row) return null;

  const footer =
    form.isEdited || lists.length === 0 ? (
      <Button title={t('createAndAdd')} onPress={form.submit} />
    ) : (
      <Button title={t('done')} onPress={onClose} />
    );
  return (
    <Sheet
      title={t('choose', { name: nameOf(row) ?? t('saved:unnamed') })}
      dirty={form.isEdited}
      footer={footer}
      onClose={onClose}
    >
      <NameField form={form} label={t('new')} autoFocus={lists.length === 0} />
      {lists.length > 0 && (
        <View role="group" aria-label={t('title')}>
          {lists.map((list) => (
            <SwitchRow
              key={list.id}
              checkbox
              title={list.name}
              value={list.itemIds.includes(id)}
              onChange={(isIn) => setInList(list, id, isIn)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
