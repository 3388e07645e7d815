import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, IconButton, Sheet, Tappable, Text } from '#mobile/components';
import { openFriend } from '#mobile/entities/person/Recommender';
import { ReachButton } from '#mobile/entities/referral/ReachButton';
import { ReferredSummary } from '#mobile/entities/referral/ReferredSummary';
import { ReportSheet } from '#mobile/features/safety/ReportSheet';
import { formatDate } from '#mobile/platform/dates';
import { contactTexts } from './contact-text';
import { SaveCopyButton } from './ReferralCard';

function Referrer({ referrer, shownName, onOpen, onReport }) {
  const { t } = useTranslation('referrals');
  const { displayName, photoUrl, town, text, name, sharedAt } = referrer;
  const facts = [town, formatDate(sharedAt), name !== shownName && t('details.knownAs', { name })];
  return (
    <View className="gap-1 border-t border-line pt-3">
      <View className="flex-row items-center">
        <Tappable onPress={onOpen} className="min-h-touch flex-1 flex-row items-center gap-3">
          <Avatar size={40} name={displayName} photoUrl={photoUrl} />
          <View className="flex-1">
            <Text variant="name">{displayName}</Text>
            <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
          </View>
        </Tappable>
        <IconButton
          icon="flag-outline"
          variant="plain"
          tone="secondary"
          label={t('details.report', { name: displayName })}
          onPress={onReport}
        />
      </View>
      <Text>{text}</Text>
    </View>
  );
}

/** A referral from the circle, with every friend's words in full. */
export function DetailsSheet({ referral, onClose }) {
  const { t } = useTranslation('referrals');
  const [reported, setReported] = useState(null);
  const unnamed = referral.circleCount - referral.referrers.length;
  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <ReachButton referral={referral} className="grow" />
      <SaveCopyButton referral={referral} className="grow" />
    </View>
  );
  return (
    <Sheet title={t('section.title')} footer={footer} onClose={onClose}>
      <View className="flex-row">
        <ReferredSummary referral={referral}>
          <Text selectable variant="label" className="max-w-full">
            {contactTexts(referral).join('\n')}
          </Text>
        </ReferredSummary>
      </View>
      {referral.referrers.map((referrer) => (
        <Referrer
          key={referrer.id}
          referrer={referrer}
          shownName={referral.name}
          onOpen={() => {
            onClose();
            openFriend(referrer);
          }}
          onReport={() => setReported({ kind: 'referral', id: referrer.referralId })}
        />
      ))}
      {unnamed > 0 && <Text variant="secondary">{t('details.more', { count: unnamed })}</Text>}
      <ReportSheet target={reported} onClose={() => setReported(null)} />
    </Sheet>
  );
}
