import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bone, QueryState, Skeleton } from '#mobile/components';
import { useIsFarFromHome } from '#mobile/entities/place/FarFromHome';
import { useHome } from '#mobile/entities/place/useHome';
import { usePins } from './queries';
import { ResultsMap } from './ResultsMap';

const loading = (
  <Skeleton>
    <Bone className="h-80" />
  </Skeleton>
);

function LoadedMap({ all }) {
  const { t } = useTranslation('map');
  const home = useHome();
  const { filters } = all;
  const filterKey = JSON.stringify(filters);
  const [bounds, setBounds] = useState(null);
  // Where the server had to leave pins out, each view asks for its own best.
  const { data: inView } = usePins(filters, { bounds, enabled: all.capped && bounds !== null });
  const shown = all.capped && JSON.stringify(inView?.filters) === filterKey ? inView : all;
  const { lat, lng } = filters.lat == null ? home : filters;
  const isFar = useIsFarFromHome({ lat, lng });
  return (
    <ResultsMap
      pins={shown.items}
      capped={shown.capped}
      emptyText={t(isFar && filters.mode === 'local' ? 'farFromHome' : 'empty')}
      center={{ lat, lng }}
      fitTo={all.items}
      fitKey={`${filterKey} ${lat} ${lng}`}
      onBoundsChange={setBounds}
    />
  );
}

/** The professionals that the feed lists for the same `filters`, on a map. */
export function FeedMap({ filters }) {
  return (
    <View className="flex-1 gap-2">
      <QueryState query={usePins(filters)} skeleton={loading}>
        {(all) => <LoadedMap all={all} />}
      </QueryState>
    </View>
  );
}
