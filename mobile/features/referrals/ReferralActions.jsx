import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '#mobile/components';
import { ReachButton } from '#mobile/entities/referral/ReachButton';
import { openSheet } from '#mobile/platform/sheets';
import { hasClaimLink, SendClaimLink } from './SendClaimLink';

/** Under one's own referral: Call, and the ways to spread the word. `children` end the row. */
export function ReferralActions({ referral, children }) {
  const { t } = useTranslation('referrals');
  const { id, name, shared, barredBy } = referral;
  const invite = hasClaimLink(referral) && (
    <SendClaimLink small variant="tinted" iconOnly={!shared} referral={referral} />
  );
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <ReachButton referral={referral} />
      {!shared && !barredBy && (
        <Button
          small
          variant="tinted"
          title={t('row.tell')}
          label={t('row.tellName', { name })}
          onPress={() => openSheet('edit', { id, initial: { shared: true } })}
        />
      )}
      {shared && invite}
      <View className="grow flex-row justify-end gap-2">
        {!shared && invite}
        {children}
      </View>
    </View>
  );
}
