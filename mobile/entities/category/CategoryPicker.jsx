import { View } from 'react-native';
import { Chip } from '#mobile/components';
import { categoryName } from './category';
import { CategorySheet } from './CategorySheet';

/** A sheet for choosing one category. Those in `except` are not offered. */
export function CategoryPicker({ selected, onPick, ...sheet }) {
  const renderGroup = (items, label) => (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {items.map(({ id, icon }) => (
        <Chip
          key={id}
          role="radio"
          title={categoryName(id)}
          icon={icon}
          lines={2}
          selected={id === selected}
          onPress={() => onPick(id)}
        />
      ))}
    </View>
  );
  return <CategorySheet {...sheet} renderGroup={renderGroup} />;
}
