import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, SettingsRow, Sheet } from '#mobile/components';
import { useBlock } from '#mobile/features/safety/useBlock';

/** Block, and for a friend `onRemove`, which resolves to whether it went ahead. */
export function PersonMenu({ person, onRemove }) {
  const { t } = useTranslation('circle');
  const { block } = useBlock();
  const [open, setOpen] = useState(false);
  const closingAfter = (action) => async () => (await action()) && setOpen(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        tone="secondary"
        label={t('options', { name: person.displayName })}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={person.displayName} onClose={() => setOpen(false)}>
        <View>
          {onRemove && (
            <SettingsRow
              flat
              icon="person-remove"
              title={t('remove.action')}
              onPress={closingAfter(onRemove)}
            />
          )}
          <SettingsRow
            flat
            danger
            icon="ban"
            title={t('safety:block.action')}
            onPress={closingAfter(() => block(person))}
          />
        </View>
      </Sheet>
    </>
  );
}
