import { wrapLng } from './camera';
import { MapFrame } from './MapFrame';
import { MapSurface } from './MapSurface';

const TOWN_ZOOM = 12;

/** A map with one pin, which a drag or a tap moves. Distances are shown from `origin`. */
export function PinMap({ origin, pin, label, onMove }) {
  const point = { lat: pin.lat, lng: pin.lng };
  return (
    <MapFrame fit={() => ({ ...point, zoom: TOWN_ZOOM })}>
      {(view) => (
        <MapSurface
          view={view}
          center={origin}
          markers={[{ ...point, id: 'pin', kind: 'drop', label }]}
          onPointPress={({ lat, lng }) => onMove({ lat, lng: wrapLng(lng) })}
        />
      )}
    </MapFrame>
  );
}
