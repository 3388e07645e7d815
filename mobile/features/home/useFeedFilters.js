import { useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { LOCAL_KM } from '#rules/trust.js';
import { useLookingNear } from '#mobile/entities/place/looking-near';
import { kmOfChoice } from '#mobile/entities/place/radius';
import { useAccountValue } from '#mobile/hooks/useAccountValue';

// Each mode keeps its own radius. Null is any distance.
const firstScope = { mode: 'circle', radii: { circle: null, local: LOCAL_KM } };

/** What the viewer has chosen on Home, and the feed's `filters` that follow from it. */
export function useFeedFilters() {
  const [{ mode, radii }, setScope] = useAccountValue('feed-scope', firstScope, { persist: true });
  const [near, setNear] = useLookingNear();
  const [category, setCategory] = useState(null);
  const [typed, setTyped] = useState('');
  const [settled] = useDebounce(typed.trim(), 200);
  const q = typed.trim() && settled;
  const radiusKm = radii[mode];
  // The parts of a search's reading that were taken away, for as long as its text stays.
  const [removed, setRemoved] = useState({ q: '', parts: undefined });
  if (removed.parts && removed.q !== typed.trim()) setRemoved({ q: '', parts: undefined });
  const ignored = removed.q === q ? removed.parts : undefined;
  const ignore = (part) => setRemoved({ q, parts: ignored ? `${ignored},${part}` : part });

  const filters = useMemo(
    () => ({
      mode,
      category: category ?? undefined,
      q: q || undefined,
      ignore: ignored,
      radiusKm: radiusKm ? kmOfChoice(radiusKm) : undefined,
      lat: near?.lat,
      lng: near?.lng,
    }),
    [mode, category, q, ignored, radiusKm, near],
  );

  const show = (nextMode, nextRadiusKm = radii[nextMode]) =>
    setScope({ mode: nextMode, radii: { ...radii, [nextMode]: nextRadiusKm } });

  function restore(earlier) {
    setScope({ mode: earlier.filters.mode, radii: earlier.radii });
    setNear(earlier.near);
    setCategory(earlier.filters.category ?? null);
    setTyped(earlier.filters.q ?? '');
    setRemoved({ q: earlier.filters.q ?? '', parts: earlier.filters.ignore });
  }

  return { filters, radii, near, typed, show, ignore, restore, setNear, setCategory, setTyped };
}
