import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '#mobile/components';

/** Somebody's own words about a professional, over a small `caption`. */
export function Excerpt({ caption, lines = 3, children }) {
  const { t } = useTranslation('profile');
  return (
    <View className="gap-0.5">
      <Text tone="heading" numberOfLines={lines}>
        {t('quote.open')}
        {children}
        {t('quote.close')}
      </Text>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </View>
  );
}
