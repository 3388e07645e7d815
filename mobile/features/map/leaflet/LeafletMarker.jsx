import * as L from 'leaflet';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { anchorOf, frameOf, stacking } from '../marker-frames';
import { MarkerFace } from '../MarkerFace';
import { useLatest } from '#mobile/hooks/useLatest';

function createMarker(marker) {
  const { width, height, ...offset } = frameOf(marker);
  const { x, y } = anchorOf({ width, height, ...offset });
  const face = document.createElement('div');
  const isControl = marker.kind === 'result' || marker.kind === 'drop';
  const layer = L.marker([marker.lat, marker.lng], {
    icon: L.divIcon({
      html: face,
      className: '',
      iconSize: [width, height],
      iconAnchor: [x * width, y * height],
    }),
    interactive: isControl,
    keyboard: isControl,
    draggable: marker.kind === 'drop',
    autoPan: true,
    zIndexOffset: 2000 * (1 + stacking[marker.kind]),
  });
  return { face, layer };
}

export function LeafletMarker({ map, marker, colors, onPress, onDrop }) {
  const { id, kind, lat, lng, label } = marker;
  const [{ face, layer }] = useState(() => createMarker(marker));
  const latest = useLatest({ onPress, onDrop });

  useEffect(() => {
    const press = () => latest.current.onPress?.(id);
    const handlers = {
      click: press,
      keydown: ({ originalEvent }) => {
        if (originalEvent.key !== 'Enter' && originalEvent.key !== ' ') return;
        originalEvent.preventDefault();
        press();
      },
      dragend: () => latest.current.onDrop({ ...layer.getLatLng() }),
    };
    layer.on(handlers).addTo(map);
    return () => layer.off(handlers).remove();
  }, [map, layer, latest, id]);

  useEffect(() => {
    layer.setLatLng([lat, lng]);
  }, [layer, lat, lng]);

  useEffect(() => {
    // A tag repeats what its marker's label says.
    if (kind === 'tag') return;
    layer.getElement().setAttribute('aria-label', label);
    layer.getElement().setAttribute('role', kind === 'centre' ? 'img' : 'button');
  }, [layer, kind, label]);

  return createPortal(<MarkerFace marker={marker} colors={colors} />, face);
}
