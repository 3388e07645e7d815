import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '#mobile/components';
import { useDistanceText } from './useDistanceText';

/** Whether a professional works at the place being looked near; with `radiusKm`, how far they go. */
export function CoverageNote({ covers, radiusKm, className = '' }) {
  const { t } = useTranslation('places');
  const distanceText = useDistanceText();
  const tone = covers ? 'success' : 'warning';
  const coverage = t(covers ? 'covers' : 'coversNot');
  return (
    <View className={`shrink flex-row items-center gap-1 ${className}`}>
      <Icon name={covers ? 'checkmark-circle' : 'remove-circle'} size={14} tone={tone} />
      <Text variant="caption" tone={tone} weight="medium" className="shrink">
        {radiusKm ? t('travels', { coverage, distance: distanceText(radiusKm) }) : coverage}
      </Text>
    </View>
  );
}
