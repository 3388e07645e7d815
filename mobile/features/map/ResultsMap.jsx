import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { categoryIcon, categoryName } from '#mobile/entities/category/category';
import { boundsOf, cameraFitting, cameraUncovering } from './camera';
import { clusterPins, groupsInView, openCluster } from './clusters';
import { MapFrame } from './MapFrame';
import { MapNotes } from './MapNotes';
import { MapSurface } from './MapSurface';
import { MiniCard } from './MiniCard';
import { OneSpotSheet } from './OneSpotSheet';

const CLOSEST_FIT = 12;
const MINI_CARD_REACH = 220;

function useMarkers(groups, center, selected) {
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

  return [{ kind: 'centre', id: 'centre', ...center, label: t('centre') }, ...groups.map(markerOf)];
}

function Results({ view, pins, capped, emptyText, center, onBoundsChange }) {
  const { camera, size } = view;
  const tree = useMemo(() => clusterPins(pins), [pins]);
  const groups = groupsInView(tree, camera, size);
  const [selectedId, setSelectedId] = useState(null);
  const [oneSpot, setOneSpot] = useState(null);
  const selected = pins.find(({ id }) => id === selectedId);
  const markers = useMarkers(groups, center, selected);

  useEffect(() => onBoundsChange(boundsOf(camera, size)), [camera, size, onBoundsChange]);

  function pressMarker(id) {
    const group = groups.find((candidate) => candidate.id === id);
    if (!group) return;
    setSelectedId(group.pin?.id);
    const next = group.pin
      ? {
          camera: cameraUncovering(
            group,
            camera,
            size,
            Math.min(MINI_CARD_REACH, size.height - 30),
          ),
        }
      : openCluster(tree, group, view);
    if (next.camera) view.moveTo(next.camera);
    if (next.pins) setOneSpot(next.pins);
  }

  return (
    <>
      <MapSurface
        view={view}
        center={center}
        markers={markers}
        onMarkerPress={pressMarker}
        onPointPress={() => setSelectedId(null)}
      />
      <MapNotes count={pins.length} capped={capped} emptyText={emptyText} />
      {selected && <MiniCard pin={selected} onClose={() => setSelectedId(null)} />}
      {oneSpot && <OneSpotSheet pins={oneSpot} onClose={() => setOneSpot(null)} />}
    </>
  );
}

/** Clustered `pins` around `center`. It shows all of `fitTo`, and does so anew for a new `fitKey`. */
export function ResultsMap({ fitTo, fitKey, ...props }) {
  const fit = (size) => cameraFitting([props.center, ...fitTo], size, CLOSEST_FIT);
  return (
    <MapFrame fit={fit} fitKey={fitKey}>
      {(view) => <Results view={view} {...props} />}
    </MapFrame>
  );
}
