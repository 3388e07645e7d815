import { View } from 'react-native';
import { Icon, Text } from '#mobile/components';
import { categoryIcon, categoryName } from '#mobile/entities/category/category';

/** Someone without a profile, and so without a photo: their trade's icon, name and `facts`. */
export function ReferredSummary({ referral: { name, category }, facts = [], size = 60, children }) {
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <View
        style={{ width: size, height: size, borderRadius: size / 5 }}
        className="items-center justify-center border border-dashed border-input-border bg-tint"
      >
        <Icon name={categoryIcon(category)} size={Math.round(size / 2.2)} tone="brand" />
      </View>
      <View className="flex-1 items-start gap-0.5">
        <Text variant="name" numberOfLines={2} className="max-w-full" testID="referral-name">
          {name}
        </Text>
        <Text variant="secondary" className="max-w-full">
          {[categoryName(category), ...facts].join(' · ')}
        </Text>
        {children}
      </View>
    </View>
  );
}
