import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '#mobile/components';
import { itemsOf } from '#mobile/hooks/usePagedQuery';
import { NameRow } from './NameRow';
import { useAskQuery } from './queries';

const SHOWN = 3;

/** Whom the circle has in a trade already, so that nobody is asked what they have said. */
export function AlreadyTrusted({ category, onLeave }) {
  const { t } = useTranslation('asks');
  const filter = `category=${category}&limit=${SHOWN}`;
  const cards = useAskQuery(`/feed?mode=circle&${filter}`);
  const referrals = useAskQuery(`/feed/referrals?${filter}`);
  const rows = [
    ...itemsOf(cards.data).map((card) => ({
      ...card,
      name: card.displayName,
      friend: card.recommenders[0],
      path: `/pro/${card.id}`,
    })),
    ...itemsOf(referrals.data).map(({ referrers: [friend], ...referral }) => ({
      ...referral,
      friend,
      path: `/person/${friend.id}`,
    })),
  ].slice(0, SHOWN);
  if (rows.length === 0) return null;

  function open(path) {
    onLeave();
    router.push(path);
  }

  return (
    <View className="rounded-control border border-line px-3 pb-1 pt-3">
      <Text variant="label">{t('sheet.already')}</Text>
      {rows.map(({ id, name, photoUrl, friend, circleCount, path }) => (
        <NameRow
          key={id}
          name={name}
          photoUrl={photoUrl}
          text={t(circleCount > 1 ? 'sheet.trustedBySeveral' : 'sheet.trustedBy', {
            name: friend?.displayName,
            count: circleCount - 1,
          })}
          onPress={() => open(path)}
        >
          <Icon name="chevron-forward" size={18} />
        </NameRow>
      ))}
    </View>
  );
}
