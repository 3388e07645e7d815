import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '#mobile/components';
import { useArrival } from '#mobile/entities/link/arrival';

/** Welcome's headline: why a link has brought the visitor here, or else what Goodword is. */
export function Pitch() {
  const { t } = useTranslation('sign-in');
  const arrival = useArrival().data;
  return (
    <View className="gap-1 px-1 py-1">
      <Text variant="title">{arrival?.headline ?? t('headline')}</Text>
      <Text tone="secondary">{t(arrival?.typed ? 'keptForYou' : 'subline')}</Text>
    </View>
  );
}
