import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, IconDisc, Tappable, Text } from '#mobile/components';
import { FieldError } from '#mobile/components/TextField';
import { EditorCard } from './EditorCard';
import { useUndoableRemoval } from './useUndoableRemoval';

function Row({ icon, title, text, onEdit, onRemove }) {
  const { t } = useTranslation('editor');
  return (
    <View className="flex-row items-center gap-2 border-t border-line">
      <Tappable
        label={t('editItem', { item: `${title}, ${text}` })}
        onPress={onEdit}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-2"
      >
        <IconDisc name={icon} />
        <View className="flex-1">
          <Text variant="name">{title}</Text>
          <Text variant="secondary" numberOfLines={2}>
            {text}
          </Text>
        </View>
      </Tappable>
      <IconButton
        icon="trash-outline"
        variant="plain"
        tone="secondary"
        label={t('removeItem', { item: title })}
        onPress={onRemove}
      />
    </View>
  );
}

/** A list whose items are added and edited in an `ItemSheet`. `describe` gives an item's row. */
export function ListCard({
  title,
  emptyText,
  addTitle,
  items,
  max,
  counted = true,
  error,
  describe,
  ItemSheet,
  onChange,
}) {
  const [openIndex, setOpenIndex] = useState(null);
  const remove = useUndoableRemoval({ items, describe, onChange });

  function keep(item) {
    onChange([...items.slice(0, openIndex), item, ...items.slice(openIndex + 1)]);
    setOpenIndex(null);
  }

  return (
    <EditorCard title={title} count={items.length} max={counted ? max : undefined}>
      {items.length === 0 ? (
        <Text variant="secondary">{emptyText}</Text>
      ) : (
        <View>
          {items.map((item, index) => (
            <Row
              key={index}
              {...describe(item)}
              onEdit={() => setOpenIndex(index)}
              onRemove={() => remove(index)}
            />
          ))}
        </View>
      )}
      <FieldError message={error} />
      {items.length < max && (
        <Button
          small
          variant="tinted"
          icon="add"
          title={addTitle}
          onPress={() => setOpenIndex(items.length)}
        />
      )}
      {openIndex !== null && (
        <ItemSheet
          item={items[openIndex]}
          items={items}
          onDone={keep}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </EditorCard>
  );
}
