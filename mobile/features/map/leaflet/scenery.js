import * as L from 'leaflet';
import { fontFamily } from '../../../../rules/tokens.js';

const KM_PER_DEGREE = 111.195;
const LETTER_WIDTH = 6.5;
const NAME_HEIGHT = 16;
const NAME_SPACING = 14;
const MARKER_REACH = 18;

export function drawLand(coastlines, colors) {
  const land = L.polygon(coastlines, {
    interactive: false,
    stroke: false,
    fillColor: colors.land,
    fillOpacity: 1,
  });
  return land.on('add', () => land.bringToBack());
}

export const drawRings = (rings, colors) =>
  L.layerGroup(
    rings.map(({ lat, lng, km }) =>
      L.circle([lat, lng], {
        radius: km * 1000,
        interactive: false,
        fill: false,
        color: colors.inputBorder,
        weight: 1,
        dashArray: '3 5',
      }),
    ),
  );

const nameSize = ({ name }) => L.point(name.length * LETTER_WIDTH + 8, NAME_HEIGHT);

function drawName(entry, style) {
  const text = document.createElement('div');
  text.textContent = entry.name;
  text.setAttribute('aria-hidden', 'true');
  Object.assign(text.style, {
    font: `500 12px/${NAME_HEIGHT}px ${fontFamily}`,
    textAlign: 'center',
    whiteSpace: 'nowrap',
    ...style,
  });
  return L.marker([entry.lat, entry.lng], {
    icon: L.divIcon({ html: text, className: '', iconSize: nameSize(entry) }),
    interactive: false,
    keyboard: false,
  });
}

/** The rings' distances and the towns' names, leaving out any that a marker or name would cover. */
export function drawNames(map, { towns = [], rings, markers }, colors) {
  const boxAround = ({ lat, lng }, reach) => {
    const middle = map.project([lat, lng]);
    return L.bounds(middle.subtract(reach), middle.add(reach));
  };
  const view = map.getPixelBounds();
  const taken = markers.map((marker) => boxAround(marker, [MARKER_REACH, MARKER_REACH]));

  // A name sits on its point or, if that is taken, one of `drops` pixels lower.
  function place(entry, drops) {
    const reach = nameSize(entry).divideBy(2);
    for (const drop of drops) {
      const spot = map.unproject(map.project([entry.lat, entry.lng]).add([0, drop]));
      const box = boxAround(spot, reach);
      const isCutOff = view.intersects(box) && !view.contains(box);
      if (isCutOff || taken.some((other) => other.overlaps(box))) continue;
      taken.push(boxAround(spot, reach.add([NAME_SPACING, NAME_SPACING])));
      return [{ ...entry, ...spot }];
    }
    return [];
  }

  const pill = { color: colors.onPill, background: colors.pill, borderRadius: '8px' };
  const distances = rings
    .flatMap(({ lat, lng, km, label }) =>
      place({ lat: lat + km / KM_PER_DEGREE, lng, name: label }, [0]),
    )
    .map((ring) => drawName(ring, pill));
  const names = towns
    .flatMap((town) => place(town, town.isCity ? [0, 30, -30] : [0]))
    .map((town) =>
      drawName(
        town,
        town.isCity ? { color: colors.heading, fontWeight: 700 } : { color: colors.body },
      ),
    );
  return L.layerGroup([...distances, ...names]);
}
