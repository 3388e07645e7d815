import { useMemo } from 'react';
import { useMe } from '#mobile/platform/session';

/** The user's home as a place, or null until onboarding has set it. */
export function useHome() {
  const { homeLat: lat, homeLng: lng, homeLabel: label } = useMe();
  return useMemo(() => (lat === null ? null : { lat, lng, label }), [lat, lng, label]);
}
