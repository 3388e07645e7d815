import * as L from 'leaflet';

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
