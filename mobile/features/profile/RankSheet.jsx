import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CIRCLE_POINTS, LOCAL_KM, LOCAL_POINTS, trustScore } from '#rules/trust.js';
import {
  Badge,
  IconDisc,
  Notice,
  QueryState,
  SectionLabel,
  Sheet,
  ShowMore,
  Skeleton,
  Text,
} from '#mobile/components';
import { Recommender } from '#mobile/entities/person/Recommender';
import { useDistanceText } from '#mobile/entities/place/useDistanceText';
import { useRecommendations } from '#mobile/features/recommendations/queries';
import { itemsOf } from '#mobile/hooks/usePagedQuery';

function Addend({ icon, title, count, points }) {
  const { t } = useTranslation('profile');
  return (
    <View accessible className="flex-row flex-wrap items-center justify-end gap-x-3">
      <IconDisc name={icon} />
      <View className="min-w-40 flex-1">
        <Text variant="name" weight="medium">
          {title}
        </Text>
        <Text variant="secondary">{t('rank.each', { count: points })}</Text>
      </View>
      <Text variant="name">{`${count} × ${points} = ${count * points}`}</Text>
    </View>
  );
}

const pointsOf = ({ inCircle, isLocal }) =>
  trustScore({ circleCount: Number(inCircle), localCount: Number(isLocal) });

function WhoCounts({ professionalId, onLeave }) {
  const { t } = useTranslation('profile');
  const query = useRecommendations(professionalId);
  const counted = itemsOf(query.data).filter(({ state }) => state === 'verified');
  return (
    <View className="gap-2">
      <SectionLabel>{t('rank.whoCounts')}</SectionLabel>
      <QueryState query={query} skeleton={<Skeleton rows={1} />}>
        {() =>
          counted.map((recommendation) => (
            <View key={recommendation.id} className="flex-row items-center gap-3">
              <Recommender recommendation={recommendation} onLeave={onLeave} />
              <Badge>{`+${pointsOf(recommendation)}`}</Badge>
            </View>
          ))
        }
      </QueryState>
      <ShowMore query={query} variant="grey" />
    </View>
  );
}

/** The arithmetic behind a professional's place in this viewer's feed. */
export function RankSheet({ professional, onClose }) {
  const { t } = useTranslation('profile');
  const distanceText = useDistanceText();
  const { id, displayName, circleCount, localCount } = professional;
  return (
    <Sheet title={t('rank.title')} onClose={onClose}>
      <Text variant="secondary">{t('rank.intro', { name: displayName })}</Text>
      <Addend icon="people" title={t('rank.circle')} count={circleCount} points={CIRCLE_POINTS} />
      <Addend
        icon="location"
        title={t('rank.local', { distance: distanceText(LOCAL_KM) })}
        count={localCount}
        points={LOCAL_POINTS}
      />
      <View accessible className="flex-row items-center justify-between border-t border-line pt-3">
        <Text variant="name">{t('rank.score')}</Text>
        <Text variant="name" weight="bold" tone="brand">
          {t('rank.points', { count: professional.trustScore })}
        </Text>
      </View>
      <Notice icon="shield-checkmark" text={t('rank.promise')} />
      <WhoCounts professionalId={id} onLeave={onClose} />
    </Sheet>
  );
}
