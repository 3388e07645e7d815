import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconButton, SettingsRow, Sheet, Text } from '#mobile/components';
import { NameSheet } from './NameSheet';
import { SendSheet } from './SendSheet';
import { useListActions } from './useListActions';

function RenameSheet({ list, onClose }) {
  const { t } = useTranslation('lists');
  const { rename } = useListActions();
  // As it was when the sheet opened, so that a name given elsewhere meanwhile is not lost unseen.
  const [seen] = useState(list);
  return (
    <NameSheet
      title={t('rename')}
      action={t('rename')}
      initial={seen.name}
      onName={(name) => rename(seen, name)}
      onClose={onClose}
    />
  );
}

/** A list's name, above its `rows`, and all that can be done with it. */
export function ListHeader({ list, rows, onFill, onShareAsText, children }) {
  const { t } = useTranslation('lists');
  const { remove } = useListActions();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const thenClose = (action) => () => {
    close();
    action();
  };

  return (
    <Card tinted padded={false} className="gap-2 border border-pill p-3">
      <View className="flex-row flex-wrap items-center justify-end">
        <View className="shrink grow pl-1">
          <Text variant="heading">{list.name}</Text>
          <Text variant="secondary" tone="body">
            {[t('count', { count: rows.length }), list.unsent && t('saved:unsent')]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </View>
        <View className="flex-row">
          {onFill && (
            <IconButton
              icon="person-add-outline"
              variant="plain"
              label={t('fill')}
              onPress={onFill}
            />
          )}
          {rows.length > 0 && (
            <IconButton
              icon="paper-plane-outline"
              variant="plain"
              label={t('send.openList', { list: list.name })}
              onPress={() => setSheet('send')}
            />
          )}
          <IconButton
            icon="ellipsis-horizontal"
            variant="plain"
            label={t('menu', { list: list.name })}
            onPress={() => setSheet('menu')}
          />
        </View>
      </View>
      {children}

      {sheet === 'menu' && (
        <Sheet title={list.name} onClose={close}>
          <View>
            <SettingsRow flat icon="create" title={t('rename')} onPress={() => setSheet('name')} />
            {rows.length > 0 && (
              <SettingsRow
                flat
                icon="share"
                title={t('shareAsText')}
                onPress={thenClose(onShareAsText)}
              />
            )}
            <SettingsRow
              flat
              danger
              icon="trash"
              title={t('delete')}
              text={t('deleteText')}
              onPress={thenClose(() => remove(list))}
            />
          </View>
        </Sheet>
      )}
      {sheet === 'name' && <RenameSheet list={list} onClose={close} />}
      {sheet === 'send' && <SendSheet list={list} onClose={close} />}
    </Card>
  );
}
