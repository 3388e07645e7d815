import * as L from 'leaflet';
import { fontFamily } from '#rules/tokens.js';
import { frameOf } from '../marker-frames';

const KM_PER_DEGREE = 111.195;
const LETTER_WIDTH = 6.5;
const NAME_HEIGHT = 16;
const NAME_SPACING = 14;
const MARKER_REACH = { result: 21, drop: 21, centre: 9 };
// Below, above, right, left, then the corners.
const SIDES = [
  [0, 1],
  [0, -1],
  [1, 0],
  [-1, 0],
  [0.7, 0.7],
  [-0.7, 0.7],
  [0.7, -0.7],
  [-0.7, -0.7],
];
// How far from its point a city's name may stand, since it often lies under several clusters.
const CITY_GAPS = [23, 34, 46, 60];

const nameSize = (name) => L.point(name.length * LETTER_WIDTH + 8, NAME_HEIGHT);
const boxAround = (middle, reach) => L.bounds(middle.subtract(reach), middle.add(reach));

function drawName(map, { name, middle }, style) {
  const text = document.createElement('div');
  text.textContent = name;
  text.setAttribute('aria-hidden', 'true');
  Object.assign(text.style, {
    font: `500 12px/${NAME_HEIGHT}px ${fontFamily}`,
    textAlign: 'center',
    whiteSpace: 'nowrap',
    ...style,
  });
  return L.marker(map.unproject(middle), {
    icon: L.divIcon({ html: text, className: '', iconSize: nameSize(name) }),
    interactive: false,
    keyboard: false,
  });
}

// The legend, the buttons and the credit, which the app lays over the map.
const underControls = ({ min, max }, { top, bottom }) => [
  L.bounds(min, [max.x, min.y + top]),
  L.bounds(min, min.add([220, top + 44])),
  L.bounds([max.x - 60, min.y], [max.x, min.y + top + 164]),
  L.bounds([min.x, max.y - bottom - 18], max),
];

function boxOfTag(map, tag) {
  const { width, height, right, down } = frameOf(tag);
  return boxAround(map.project([tag.lat, tag.lng]).add([right, down]), [width / 2, height / 2]);
}

const spotsAround = (point, name) =>
  CITY_GAPS.flatMap((gap) => {
    const reach = nameSize(name).divideBy(2).add([gap, gap]);
    return SIDES.map((side) => point.add(reach.scaleBy(L.point(side))));
  });

// To one side, a town's name would reach so far as to seem another place's.
const spotsBelowAndAbove = (box) =>
  [box.max.y + 10, box.min.y - 10].map((y) => L.point(box.getCenter().x, y));

/** The rings' distances and the towns' names, each where nothing covers it. */
export function drawNames(map, { towns = [], rings, markers, covered }, colors) {
  const view = map.getPixelBounds();
  const [tags, discs] = [true, false].map((is) =>
    markers.filter(({ kind }) => (kind === 'tag') === is),
  );
  const markerBoxes = discs.map(({ kind, lat, lng }) =>
    boxAround(map.project([lat, lng]), [MARKER_REACH[kind], MARKER_REACH[kind]]),
  );
  const taken = [
    ...underControls(view, covered),
    ...markerBoxes,
    ...tags.map((tag) => boxOfTag(map, tag)),
  ];
  const unnamedMarkers = new Set(markerBoxes);

  function place(name, spots) {
    const reach = nameSize(name).divideBy(2);
    const middle = spots.find((spot) => {
      const box = boxAround(spot, reach);
      const isCutOff = view.intersects(box) && !view.contains(box);
      return !isCutOff && !taken.some((other) => other.overlaps(box));
    });
    if (!middle) return [];
    taken.push(boxAround(middle, reach.add([NAME_SPACING, NAME_SPACING])));
    return [{ name, middle }];
  }

  // Pins stand on the very towns that matter, so the largest under each is named beside it.
  function placeTown({ name, lat, lng, isCity }) {
    const point = map.project([lat, lng]);
    const marker = [...unnamedMarkers].find((box) => box.contains(point));
    unnamedMarkers.delete(marker);
    if (isCity) return place(name, [point, ...spotsAround(point, name)]);
    return place(name, marker ? spotsBelowAndAbove(marker) : [point]);
  }

  function placeDistance({ lat, lng, km, label }) {
    const north = km / KM_PER_DEGREE;
    const east = north / Math.cos((lat * Math.PI) / 180);
    const spots = SIDES.map(([x, y]) => map.project([lat + y * north, lng + x * east]));
    return place(
      label,
      spots.filter((spot) => view.contains(spot)),
    );
  }

  const drawn = (names, style) => names.map((placed) => drawName(map, placed, style));
  // The halo keeps a name legible where a ring or the coast runs through it.
  const textShadow = Array(3).fill(`0 0 3px ${colors.land}`).join();
  const [cities, smaller] = [true, false].map((is) => towns.filter(({ isCity }) => isCity === is));
  return L.layerGroup([
    ...drawn(cities.flatMap(placeTown), { color: colors.heading, fontWeight: 700, textShadow }),
    ...drawn(rings.flatMap(placeDistance), {
      color: colors.onPill,
      background: colors.pill,
      borderRadius: '8px',
    }),
    ...drawn(smaller.flatMap(placeTown), { color: colors.body, textShadow }),
  ]);
}
