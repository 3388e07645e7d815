import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '#mobile/components';

/** Somebody's own words about a professional, over a small `caption`. */
export function Excerpt({ caption, lines = 3, children }) {
  const { t } = useTranslation('profile');
  // Larger text takes more lines to say as much.
  const { fontScale } = useWindowDimensions();
  return (
    <View className="gap-0.5">
      <Text tone="heading" numberOfLines={Math.round(lines * Math.max(1, fontScale))}>
        {t('quote.open')}
        {children}
        {t('quote.close')}
      </Text>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </View>
  );
}
