import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice, Text } from '#mobile/components';
import { formatDate } from '#mobile/platform/dates';

/** What a pending recommendation still waits for, and until when. */
export function PendingReasons({ recommendation }) {
  const { t } = useTranslation('recommendations');
  const { waitingFor, spamReason, accountReadyAt, expiresAt } = recommendation;
  const reasons = {
    account: () => t('waiting.account', { date: formatDate(accountReadyAt) }),
    contact: () => t('waiting.contact'),
    text: () => t(`waiting.text.${spamReason}`),
  };
  return (
    <View className="gap-2">
      {waitingFor.map((need) => (
        <Notice key={need} tone="warning" text={reasons[need]()} />
      ))}
      <Text variant="caption">{t('waiting.until', { date: formatDate(expiresAt) })}</Text>
    </View>
  );
}
