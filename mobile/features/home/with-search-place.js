import { LOCAL_KM } from '#rules/trust.js';

/** Home's choices while a search names a town: that is where it looks, until another is chosen. */
export function withSearchPlace(choices, place) {
  if (!place) return choices;
  const { radii, filters, ignore, setNear, show } = choices;
  return {
    ...choices,
    near: place,
    radii: Object.fromEntries(Object.entries(radii).map(([mode, km]) => [mode, km ?? LOCAL_KM])),
    setNear(near) {
      ignore('place');
      setNear(near);
    },
    // At any distance, the town no longer counts. The town's own 25 km is not kept as a choice.
    show(mode, radiusKm) {
      if (radiusKm === null) ignore('place');
      const isImplied = radii[mode] === null && radiusKm === LOCAL_KM && mode !== filters.mode;
      show(mode, isImplied ? null : radiusKm);
    },
  };
}
