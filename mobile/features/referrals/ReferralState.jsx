import { useTranslation } from 'react-i18next';
import { Badge, Text } from '#mobile/components';
import { PendingReasons } from '#mobile/features/recommendations/PendingReasons';

const badges = {
  private: { tone: 'secondary', icon: 'lock-closed' },
  pending: { tone: 'warning', icon: 'time' },
  verified: { tone: 'success', icon: 'people' },
  rejected: { tone: 'danger', icon: 'close-circle' },
};

export function StateBadge({ referral: { state } }) {
  const { t } = useTranslation('referrals');
  return <Badge {...badges[state]}>{t(`state.${state}`)}</Badge>;
}

/** Why the circle does not see a referral, where that was not its author's choice. */
export function WhyUnseen({ referral }) {
  const { t } = useTranslation('referrals');
  const { state, barredBy } = referral;
  if (state === 'pending') return <PendingReasons recommendation={referral} />;
  if (!barredBy && state !== 'rejected') return null;
  return (
    <Text variant="secondary">{t(barredBy ? `why.${barredBy}` : 'recommendations:rejected')}</Text>
  );
}
