import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, SectionLabel } from '#mobile/components';
import { itemsOf } from '#mobile/hooks/usePagedQuery';
import { AskCard } from './AskCard';
import { AskOffer } from './AskOffer';
import { useAsks, useUpdates } from './queries';

const SHOWN = 2;

/** The top of Circle: the asks that need the user, then their own open ones, and the way to all. */
export function CircleAsks() {
  const { t } = useTranslation('asks');
  const needed = useUpdates().data?.asks ?? [];
  const all = itemsOf(useAsks().data);
  const open = all.filter(
    ({ id, isOwn, state }) => isOwn && state === 'open' && !needed.some((ask) => ask.id === id),
  );
  const shown = [...needed, ...open].slice(0, SHOWN);
  return (
    <View className="gap-3">
      {shown.length > 0 && <SectionLabel>{t('title')}</SectionLabel>}
      {shown.map((ask) => (
        <AskCard key={ask.id} ask={ask} />
      ))}
      <View className="flex-row flex-wrap gap-2">
        <AskOffer small className="grow" />
        {all.length > shown.length && (
          <Button
            small
            variant="outlined"
            className="grow"
            title={t('all')}
            onPress={() => router.push('/asks')}
          />
        )}
      </View>
    </View>
  );
}
