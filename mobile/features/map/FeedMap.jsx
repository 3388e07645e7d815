import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bone, QueryState, Skeleton } from '#mobile/components';
import { hasUsableData } from '#mobile/components/QueryState';
import { useIsFarFromHome } from '#mobile/entities/place/FarFromHome';
import { useMeasuredFrom } from '#mobile/entities/place/reach';
import { shortName } from '#mobile/entities/place/short-name';
import { usePins } from './queries';
import { ResultsMap } from './ResultsMap';

const loading = (
  <Skeleton>
    <Bone className="h-80" />
  </Skeleton>
);

function LoadedMap({ all, hasReferrals, controls }) {
  const { t } = useTranslation('map');
  const { filters } = all;
  const filterKey = JSON.stringify(filters);
  const [bounds, setBounds] = useState(null);
  // Where the server had to leave pins out, each view asks for its own best.
  const { data: inView } = usePins(filters, { bounds, enabled: all.capped && bounds !== null });
  const shown = all.capped && JSON.stringify(inView?.filters) === filterKey ? inView : all;
  const { lat, lng, label, isHome } = useMeasuredFrom();
  const isFar = useIsFarFromHome({ lat, lng });
  const whyEmpty = isFar && filters.mode === 'local' ? 'farFromHome' : 'empty';
  return (
    <ResultsMap
      pins={shown.items}
      capped={shown.capped}
      emptyText={t(hasReferrals ? 'onlyReferrals' : whyEmpty)}
      center={{ lat, lng, name: isHome ? undefined : shortName({ label }) }}
      fitTo={all.items}
      fitKey={`${filterKey} ${all.home} ${lat} ${lng}`}
      controls={controls}
      onBoundsChange={setBounds}
    />
  );
}

/** The professionals that the feed lists for the same `filters`. See MapFrame for `controls`. */
export function FeedMap({ filters, hasReferrals, controls }) {
  const query = usePins(filters);
  const isWaiting = !hasUsableData(query);
  return (
    <View className={`flex-1 gap-2 ${controls && isWaiting ? 'px-4 pt-2' : ''}`}>
      {isWaiting && controls}
      <QueryState query={query} skeleton={loading}>
        {(all) => <LoadedMap all={all} hasReferrals={hasReferrals} controls={controls} />}
      </QueryState>
    </View>
  );
}
