import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconDisc, Tappable, Text } from '#mobile/components';
import { categoryName } from '#mobile/entities/category/category';
import { CategorySheet } from '#mobile/entities/category/CategorySheet';
import { useNarrow } from '#mobile/hooks/useNarrow';

function Tile({ category: { id, icon }, count, selected, onPress }) {
  const { t } = useTranslation('home');
  const isNarrow = useNarrow();
  return (
    <View className={`p-1 ${isNarrow ? 'w-full' : 'w-1/2'}`}>
      <Tappable
        role="checkbox"
        aria-checked={selected}
        onPress={onPress}
        className={`grow gap-1.5 rounded-control border p-2.5 ${selected ? 'border-brand bg-tint' : 'border-line'}`}
      >
        <View className="flex-row items-center justify-between">
          <IconDisc name={icon} size={32} tone={count === 0 ? 'secondary' : 'brand'} />
          {count !== undefined && (
            <Text
              variant="caption"
              weight={count > 0 ? 'semibold' : 'normal'}
              tone={count > 0 ? 'brand' : 'secondary'}
            >
              {count > 0 ? t('categories.trusted', { count }) : t('categories.none')}
            </Text>
          )}
        </View>
        <Text variant="label" tone="heading">
          {categoryName(id)}
        </Text>
      </Tappable>
    </View>
  );
}

export function CategoryGrid({ countOf, selected, onPick, onClose }) {
  const { t } = useTranslation('home');
  const clear = (
    <Button small variant="plain" title={t('categories.clear')} onPress={() => onPick(selected)} />
  );
  const renderGroup = (items) => (
    <View className="-mx-1 flex-row flex-wrap">
      {items.map((category) => (
        <Tile
          key={category.id}
          category={category}
          count={countOf(category.id)}
          selected={category.id === selected}
          onPress={() => onPick(category.id)}
        />
      ))}
    </View>
  );
  return (
    <CategorySheet
      title={t('categories.title')}
      action={selected && clear}
      renderGroup={renderGroup}
      onClose={onClose}
    />
  );
}
