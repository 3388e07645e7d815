import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBottomSpace } from '../../hooks/useBottomSpace';
import { ResultsMap } from '../map/ResultsMap';
import { useHome } from '../places/useHome';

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
