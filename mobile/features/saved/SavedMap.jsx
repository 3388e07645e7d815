import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useHome } from '#mobile/entities/place/useHome';
import { ResultsMap } from '#mobile/features/map/ResultsMap';

export function SavedMap({ rows, selection }) {
  const { t } = useTranslation('saved');
  const home = useHome();
  const pins = useMemo(() => rows.map((row) => row.professional), [rows]);
  return (
    <ResultsMap
      pins={pins}
      center={home}
      fitTo={pins}
      fitKey={`${selection} ${home.lat} ${home.lng}`}
      controls={null}
      emptyText={t('noMatch.title')}
    />
  );
}
