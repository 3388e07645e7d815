'use dom';

// On Android this file runs in a web view, so its props are plain data and top-level callbacks.
import './leaflet.css';
import * as L from 'leaflet';
import { useEffect, useRef, useState } from 'react';
import { MAX_ZOOM, MIN_ZOOM } from '../camera';
import { LeafletMarker } from './LeafletMarker';
import { drawNames } from './names';
import { drawLand, drawRings } from './scenery';
import { useLatest } from '#mobile/hooks/useLatest';

const show = (map, { lat, lng, zoom }) => map.setView([lat, lng], zoom, { animate: false });

function useLayer(map, draw, data, colors) {
  useEffect(() => {
    if (!map || !data) return undefined;
    const layer = draw(data, colors).addTo(map);
    return () => layer.remove();
  }, [map, draw, data, colors]);
}

export default function LeafletMap({
  target,
  size,
  covered,
  colors,
  land,
  towns,
  rings,
  markers,
  onCameraChange,
  onMarkerPress,
  onPointPress,
}) {
  const container = useRef(null);
  const [map, setMap] = useState(null);
  const latest = useLatest({ target, onCameraChange, onPointPress });

  useEffect(() => {
    const created = L.map(container.current, {
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      zoomSnap: 0.25,
      zoomControl: false,
      attributionControl: false,
      worldCopyJump: true,
      // Leaflet's zoom animation throws if the map is closed while it runs.
      zoomAnimation: false,
      renderer: L.svg({ padding: 1 }),
    });
    show(created, latest.current.target);
    created.on('moveend', () =>
      latest.current.onCameraChange({ ...created.getCenter(), zoom: created.getZoom() }),
    );
    created.on('click', ({ latlng }) => latest.current.onPointPress({ ...latlng }));
    setMap(created);
    return () => created.remove();
  }, [latest]);

  // A web view gets new copies of all props on each render, so moves are told apart by number.
  useEffect(() => {
    if (map) show(map, latest.current.target);
  }, [map, latest, target.move]);

  useEffect(() => {
    map?.invalidateSize();
  }, [map, size.width, size.height]);

  useLayer(map, drawLand, land, colors);
  useLayer(map, drawRings, rings, colors);

  useEffect(() => {
    if (!map) return undefined;
    const layer = drawNames(map, { towns, rings, markers, covered }, colors).addTo(map);
    return () => layer.remove();
  }, [map, towns, rings, markers, covered, colors]);

  return (
    <div ref={container} style={{ ...size, background: land ? colors.water : colors.land }}>
      {map &&
        markers.map((marker) => (
          <LeafletMarker
            key={marker.id}
            map={map}
            marker={marker}
            colors={colors}
            onPress={onMarkerPress}
            onDrop={onPointPress}
          />
        ))}
    </div>
  );
}
