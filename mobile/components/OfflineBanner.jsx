import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '#mobile/hooks/useNow';
import { formatAge } from '#mobile/platform/dates';
import { useOffline } from '#mobile/platform/reachability';
import { Icon } from './Icon';
import { Text } from './Text';

function Age({ updatedAt }) {
  const { t } = useTranslation();
  const age = formatAge(updatedAt, useNow());
  return (
    <Text variant="secondary" tone="warning" className="flex-1 text-right">
      {t('offline.updated', { age })}
    </Text>
  );
}

export function OfflineBanner({ updatedAt }) {
  const { t } = useTranslation();
  if (!useOffline()) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="mx-4 mb-2 flex-row items-center gap-2 rounded-control bg-warning-tint px-3 py-2"
    >
      <Icon name="cloud-offline" size={18} tone="warning" />
      <Text variant="label" tone="warning">
        {t('offline.title')}
      </Text>
      {updatedAt ? <Age updatedAt={updatedAt} /> : null}
    </View>
  );
}
