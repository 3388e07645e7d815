import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Chip, Notice } from '#mobile/components';
import { categoryIcon, categoryName } from '#mobile/entities/category/category';
import { useOwnReferrals } from '#mobile/entities/referral/own';
import { ReferredSummary } from '#mobile/entities/referral/ReferredSummary';
import { ReferralSheet } from '#mobile/features/referrals/ReferralSheet';
import { StateBadge } from '#mobile/features/referrals/ReferralState';
import { PhoneSheet } from '#mobile/features/settings/PhoneSheet';
import { useCanVerifyPhone } from '#mobile/hooks/useConfig';
import { useAccount, useMe } from '#mobile/platform/session';
import { Step } from './Step';

const usualTrades = ['plumbing', 'electrical', 'car-repair', 'dentist', 'hairdressing', 'cleaning'];

function Verification() {
  const { t } = useTranslation('onboarding');
  const { phoneVerified } = useMe();
  const { saved } = useAccount();
  const canVerifyPhone = useCanVerifyPhone();
  const [verifying, setVerifying] = useState(false);
  if (phoneVerified && !verifying) return <Notice tone="success" text={t('trusted.verified')} />;
  if (!canVerifyPhone) return <Notice text={t('trusted.afterAWeek')} />;

  function close() {
    setVerifying(false);
    saved.reload().catch(() => {});
  }

  const verify = (
    <Button
      small
      variant="outlined"
      title={t('trusted.verify')}
      onPress={() => setVerifying(true)}
    />
  );
  return (
    <>
      <Notice text={t('trusted.unverified')} action={verify} />
      {verifying && <PhoneSheet onClose={close} />}
    </>
  );
}

/** "Who would you recommend?" */
export function TrustedStep({ position, onNext }) {
  const { t } = useTranslation('onboarding');
  const added = [...useOwnReferrals()].sort((a, b) => (a.savedAt < b.savedAt ? -1 : 1));
  const [adding, setAdding] = useState(null);
  const next =
    added.length > 0 ? { title: t('finish') } : { title: t('trusted.skip'), variant: 'tinted' };
  return (
    <Step topic="trusted" {...position} next={{ ...next, onPress: onNext }}>
      <View className="flex-row flex-wrap gap-x-2">
        {usualTrades.map((category) => (
          <Chip
            key={category}
            icon={categoryIcon(category)}
            title={categoryName(category)}
            onPress={() => setAdding({ category })}
          />
        ))}
        <Chip icon="add" title={t('trusted.other')} onPress={() => setAdding({})} />
      </View>
      {added.map((referral) => (
        <Card key={referral.id} padded={false} className="flex-row p-3">
          <ReferredSummary referral={referral} size={48}>
            <StateBadge referral={referral} />
          </ReferredSummary>
        </Card>
      ))}
      <Verification />
      {adding && (
        <ReferralSheet
          brief
          initial={{ ...adding, shared: true }}
          onClose={() => setAdding(null)}
        />
      )}
    </Step>
  );
}
