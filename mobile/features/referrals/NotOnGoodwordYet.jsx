import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RefetchNotice, SectionLabel, ShowMore, Text } from '#mobile/components';
import { itemsOf } from '#mobile/hooks/usePagedQuery';
import { ReferralCard } from './ReferralCard';
import { personKey } from './useDetails';

// One that gains a friend while pages load can be in two of them.
const distinct = (items) => [...new Map(items.map((one) => [personKey(one), one])).values()];

/** The referrals of a paged `query`, apart from any ranked list. Nothing if it has none. */
export function NotOnGoodwordYet({ query }) {
  const { t } = useTranslation('referrals');
  const referrals = distinct(itemsOf(query.data));
  if (referrals.length === 0) {
    const hasFailed = query.error && query.error.code !== 'offline';
    return hasFailed ? <RefetchNotice query={{ ...query, data: [] }} /> : null;
  }
  return (
    <View className={`gap-3 ${query.isPlaceholderData ? 'opacity-60' : 'opacity-100'}`}>
      <View>
        <SectionLabel>{t('section.title')}</SectionLabel>
        <Text variant="caption" className="px-1">
          {t('section.text')}
        </Text>
      </View>
      {referrals.map((referral) => (
        <ReferralCard key={personKey(referral)} referral={referral} />
      ))}
      <RefetchNotice query={query} />
      <ShowMore query={query} small={false} variant="outlined" />
    </View>
  );
}
