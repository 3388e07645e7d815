import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '#mobile/components';

/** Somebody's own words about a professional, over a small `caption`. */
export function Excerpt({ caption, lines = 2, children }) {
  const { t } = useTranslation('profile');
  return (
    <View className="gap-0.5 rounded-control bg-fill px-3 py-2">
      <Text variant="secondary" tone="body" numberOfLines={lines}>
        {t('quote.open')}
        {children}
        {t('quote.close')}
      </Text>
      {caption ? (
        <Text variant="caption" numberOfLines={1}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}
