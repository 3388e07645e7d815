import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, Card, IconButton, Tappable, Text } from '#mobile/components';
import { Faces } from '#mobile/entities/person/Faces';
import { useCopyOf } from '#mobile/entities/referral/own';
import { ReachButton } from '#mobile/entities/referral/ReachButton';
import { ReferredSummary } from '#mobile/entities/referral/ReferredSummary';
import { openSheet } from '#mobile/platform/sheets';
import { useDetails } from './useDetails';

const FACES = 3;

function Trusters({ referral: { referrers, circleCount } }) {
  const { t } = useTranslation('referrals');
  const [first, second] = referrers;
  const names = { name: first.displayName, other: second?.displayName, count: circleCount - 1 };
  const towns = [...new Set(referrers.slice(0, FACES).map(({ town }) => town))].filter(Boolean);
  return (
    <View className="flex-row items-center gap-3 pr-9">
      {second ? (
        <Faces people={referrers.slice(0, FACES)} size={36} />
      ) : (
        <Avatar size={40} name={first.displayName} photoUrl={first.photoUrl} />
      )}
      <View className="flex-1">
        <Text variant="label" tone="heading" numberOfLines={3}>
          {t(second ? 'card.trustedBySeveral' : 'card.trustedBy', names)}
        </Text>
        {towns.length > 0 && <Text variant="caption">{towns.join(' · ')}</Text>}
      </View>
    </View>
  );
}

export function SaveCopyButton({ referral, ...props }) {
  const { t } = useTranslation('referrals');
  const { own, saveCopy } = useCopyOf(referral);
  const state = own ? 'inSaved' : 'saveCopy';
  return (
    <Button
      small
      variant={own ? 'tinted' : 'outlined'}
      icon={own ? 'bookmark' : 'bookmark-outline'}
      title={t(`card.${state}`)}
      label={t(`card.${state}Name`, { name: referral.name })}
      onPress={() => (own ? openSheet('edit', { id: own.id }) : saveCopy())}
      {...props}
    />
  );
}

/** A referral from the circle: who trusts them, their words, and then the professional. */
export function ReferralCard({ referral }) {
  const { t } = useTranslation('referrals');
  const { name, referrers } = referral;
  const [first] = referrers;
  const showAll = useDetails(referral);
  const report = () => openSheet('report', { target: { kind: 'referral', id: first.referralId } });
  return (
    <Card padded={false} role="group" aria-label={name} testID="referral-card">
      <Tappable onPress={showAll} className="gap-2.5 p-3">
        <Trusters referral={referral} />
        <Text numberOfLines={4}>{t('card.quote', { text: first.text })}</Text>
        <View className="flex-row">
          <ReferredSummary referral={referral} size={48} />
        </View>
      </Tappable>
      <View className="flex-row flex-wrap gap-2 px-3 pb-3">
        <ReachButton referral={referral} variant="tinted" className="grow" />
        <SaveCopyButton referral={referral} className="grow" />
      </View>
      <View className="absolute right-1 top-1">
        <IconButton
          icon="flag-outline"
          variant="plain"
          tone="secondary"
          label={t('card.report', { name })}
          onPress={referrers.length > 1 ? showAll : report}
        />
      </View>
    </Card>
  );
}
