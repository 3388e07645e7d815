import { View } from 'react-native';
import { CoverPhoto, Icon } from '#mobile/components';
import { categoryIcon } from '#mobile/entities/category/category';

/** A card's picture of the work. It lies over the trade's icon, which therefore shows offline. */
export function WorkPhoto({ professional: { workPhotoUrl, category }, className = '' }) {
  return (
    <View
      aria-hidden
      testID="work-photo"
      className={`items-center justify-center overflow-hidden rounded-control bg-fill ${className}`}
    >
      <Icon name={categoryIcon(category)} size={40} tone="inputBorder" />
      <CoverPhoto url={workPhotoUrl} />
    </View>
  );
}
