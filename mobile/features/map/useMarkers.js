import { useTranslation } from 'react-i18next';
import { categoryIcon, categoryName } from '#mobile/entities/category/category';
import { tagsFor } from './tags';

/** What a map of results draws: the centre, a marker for each group, and the best ones' names. */
export function useMarkers({ groups, pins, center, centerName, selected }, view) {
  const { t } = useTranslation('map');

  function markerOf({ id, lat, lng, count, inCircle, pin }) {
    const label = pin
      ? t(inCircle ? 'pinInCircle' : 'pin', {
          name: pin.displayName,
          category: categoryName(pin.category),
        })
      : t(inCircle ? 'clusterInCircle' : 'cluster', { count });
    const icon = pin && categoryIcon(pin.category);
    return {
      kind: 'result',
      id,
      lat,
      lng,
      count,
      inCircle,
      icon,
      label,
      selected: id === selected?.id,
    };
  }

  const nameOf = ({ rank, count }) => pins[rank].displayName + (count > 1 ? ` +${count - 1}` : '');

  return [
    { kind: 'centre', id: 'centre', lat: center.lat, lng: center.lng, label: t('centre') },
    ...groups.map(markerOf),
    ...tagsFor({ groups, center, centerName, nameOf }, view),
  ];
}
