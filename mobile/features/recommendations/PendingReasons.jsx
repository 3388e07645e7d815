import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice, Text } from '#mobile/components';
import { useCanVerifyPhone } from '#mobile/hooks/useConfig';
import { formatDate } from '#mobile/platform/dates';

/** What a pending recommendation still waits for, and until when. */
export function PendingReasons({ recommendation }) {
  const { t } = useTranslation('recommendations');
  const { waitingFor, spamReason, accountReadyAt, expiresAt } = recommendation;
  const canVerifyPhone = useCanVerifyPhone();
  const reasons = {
    account: () =>
      t(canVerifyPhone ? 'waiting.account' : 'waiting.accountAge', {
        date: formatDate(accountReadyAt),
      }),
    alias: () => t('waiting.alias'),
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
