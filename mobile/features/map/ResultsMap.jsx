import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MeasuredFrom } from '#mobile/entities/place/reach';
import { boundsOf, cameraFitting, cameraUncovering, isWithinBounds } from './camera';
import { clusterPins, groupsInView, openCluster } from './clusters';
import { MapFrame } from './MapFrame';
import { MapNotes } from './MapNotes';
import { MapSurface } from './MapSurface';
import { MiniCard } from './MiniCard';
import { OneSpotSheet } from './OneSpotSheet';
import { mainPoints } from './opening-view';
import { useLatest } from '#mobile/hooks/useLatest';
import { useMarkers } from './useMarkers';

const CLOSEST_FIT = 12;

function Results({
  view,
  pins,
  allPins,
  center,
  selected,
  onSelect,
  onBoundsChange,
  capped,
  emptyText,
}) {
  const { t } = useTranslation('map');
  const { camera, size, covered } = view;
  const tree = useMemo(() => clusterPins(pins), [pins]);
  const groups = groupsInView(tree, camera, size);
  const [oneSpot, setOneSpot] = useState(null);
  const [cardHeight, setCardHeight] = useState(0);
  const centerName = center.name ?? t('home');
  const markers = useMarkers({ groups, pins, center, centerName, selected }, view);
  const bounds = boundsOf(camera, size, covered);
  const outside = allPins.filter((pin) => !isWithinBounds(pin, bounds)).length;

  useEffect(() => onBoundsChange?.(boundsOf(camera, size)), [camera, size, onBoundsChange]);

  const keepSelectedInView = useLatest(() => {
    const underCard = { ...covered, bottom: covered.bottom + cardHeight };
    const next = selected && cameraUncovering(selected, camera, size, underCard);
    if (next) view.moveTo(next);
  });
  // The card grows when its profile arrives.
  useEffect(
    () => keepSelectedInView.current(),
    [keepSelectedInView, selected?.id, cardHeight, covered.top, size.height],
  );

  function pressMarker(id) {
    const groupId = markers.find((marker) => marker.id === id)?.of ?? id;
    const group = groups.find((candidate) => candidate.id === groupId);
    if (!group) return;
    onSelect(group.pin?.id);
    if (group.pin) return;
    const next = openCluster(tree, group, view);
    if (next.camera) view.moveTo(next.camera);
    else setOneSpot(next.pins);
  }

  const showAll = () =>
    view.moveTo(cameraFitting([center, ...allPins], size, CLOSEST_FIT, covered));

  return (
    <>
      <MapSurface
        view={view}
        center={center}
        markers={markers}
        onMarkerPress={pressMarker}
        onPointPress={() => onSelect(null)}
      />
      {selected ? (
        <MiniCard
          pin={selected}
          bottom={covered.bottom}
          onHeight={setCardHeight}
          onClose={() => onSelect(null)}
        />
      ) : (
        <MapNotes
          view={view}
          count={pins.length}
          outside={outside}
          onShowAll={showAll}
          capped={capped}
          emptyText={emptyText}
        />
      )}
      {oneSpot && <OneSpotSheet pins={oneSpot} onClose={() => setOneSpot(null)} />}
    </>
  );
}

/**
 * Clustered `pins`, best first, around `center`, from which it measures: home, unless that has a
 * `name`. It opens on most of `fitTo`, and does so anew for a new `fitKey`. See MapFrame for
 * `controls`.
 */
export function ResultsMap({ fitTo, fitKey, controls, ...props }) {
  const [selectedId, setSelectedId] = useState(null);
  const selected = props.pins.find(({ id }) => id === selectedId);
  const fit = (size, covered) =>
    cameraFitting(mainPoints(fitTo, props.center), size, CLOSEST_FIT, covered);
  return (
    <MeasuredFrom value={props.center}>
      <MapFrame fit={fit} fitKey={fitKey} controls={controls} needsRoom={Boolean(selected)}>
        {(view) => (
          <Results
            view={view}
            allPins={fitTo}
            selected={selected}
            onSelect={setSelectedId}
            {...props}
          />
        )}
      </MapFrame>
    </MeasuredFrom>
  );
}
