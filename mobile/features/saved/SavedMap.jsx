import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHome } from '#mobile/entities/place/useHome';
import { ResultsMap } from '#mobile/features/map/ResultsMap';
import { useBottomSpace } from '#mobile/hooks/useBottomSpace';

// Every pin is on the device already, so moving the map needs nothing loaded.
const ignoreBounds = () => {};

export function SavedMap({ rows, searchText }) {
  const { t } = useTranslation('saved');
  const { lat, lng } = useHome();
  const pins = useMemo(() => rows.map((row) => row.professional), [rows]);
  return (
    <View className="flex-1 px-4" style={{ paddingBottom: useBottomSpace() }}>
      <ResultsMap
        pins={pins}
        center={{ lat, lng }}
        fitTo={pins}
        fitKey={searchText}
        emptyText={t('noMatch.title')}
        onBoundsChange={ignoreBounds}
      />
    </View>
  );
}
