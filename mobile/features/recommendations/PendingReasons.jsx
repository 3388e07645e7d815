import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice, Text } from '#mobile/components';
import { PhoneSheet } from '#mobile/features/settings/PhoneSheet';
import { useCanVerifyPhone } from '#mobile/hooks/useConfig';
import { formatDate } from '#mobile/platform/dates';

function VerifyPhone() {
  const { t } = useTranslation('recommendations');
  const [verifying, setVerifying] = useState(false);
  return (
    <>
      <Button
        small
        icon="call"
        title={t('waiting.verifyPhone')}
        onPress={() => setVerifying(true)}
      />
      {verifying && <PhoneSheet onClose={() => setVerifying(false)} />}
    </>
  );
}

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
      {canVerifyPhone && waitingFor.includes('account') && <VerifyPhone />}
      <Text variant="caption">{t('waiting.until', { date: formatDate(expiresAt) })}</Text>
    </View>
  );
}
