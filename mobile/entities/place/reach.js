import { createContext, useContext } from 'react';
import { reachOf } from '#rules/distance.js';
import { useHome } from './useHome';

/** The place that a screen says it measures from. Where none is given, that is home. */
export const MeasuredFrom = createContext(null);

export function useMeasuredFrom() {
  const [place, home] = [useContext(MeasuredFrom), useHome()];
  return place ?? (home && { ...home, isHome: true });
}

/**
 * A professional's `km` from that place, and whether their radius `covers` it. The server's own
 * figures are never shown, since a copy on the device may have been measured from anywhere.
 */
export function useReach(professional) {
  const place = useMeasuredFrom();
  return place && professional?.lat !== undefined ? reachOf(professional, place) : null;
}
