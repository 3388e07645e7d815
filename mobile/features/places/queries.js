import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { roundToArea } from '#rules/distance.js';
import { limits } from '#rules/limits.js';
import { formatPoint, isLink, parsePoint } from '#rules/map-links.js';
import { MINUTE } from '#rules/time.js';
import { LOOKUP_TIMEOUT } from '#mobile/entities/place/lookup-timeout';
import { api } from '#mobile/platform/api';
import { deviceRegion, i18n } from '#mobile/platform/i18n';

// Map links outgrow the limit on search text, so only their point is sent.
function searchText(typed) {
  if (!isLink(typed)) return typed.trim();
  const point = parsePoint(typed);
  return point ? formatPoint(point, 6) : typed.slice(0, limits.searchText);
}

function placeQuery(typed, near) {
  const params = { q: searchText(typed), region: deviceRegion(), ...(near && roundToArea(near)) };
  return {
    queryKey: ['places', i18n.language, params],
    queryFn: ({ signal }) => api.get('/places', params, { signal, timeout: LOOKUP_TIMEOUT }),
    staleTime: Infinity,
    // What was typed may be a whole address, so it is soon forgotten.
    gcTime: MINUTE,
  };
}

export const usePlaceSearch = (typed, near) =>
  useQuery({
    ...placeQuery(typed, near),
    enabled: typed.trim() !== '',
    placeholderData: keepPreviousData,
  });

/** The first place for a text, whether or not its results have come yet. */
export function useFirstPlace(near) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (typed) =>
      (await queryClient.fetchQuery(placeQuery(typed, near))).items[0] ?? null,
  });
}

const nearest = (point) => api.get('/places/nearest', roundToArea(point));

/** The large town by which a user can tell whether a point is where they think. */
export const useLargeTown = (point) =>
  useQuery({
    queryKey: ['large-town', i18n.language, roundToArea(point)],
    queryFn: async () => (await nearest(point)).largeTown,
    placeholderData: keepPreviousData,
    gcTime: MINUTE,
  }).data;

/** A point under its nearest place's name. Without an answer, the point is still good. */
export async function namedPlace({ lat, lng }, fallbackLabel = formatPoint({ lat, lng }, 2)) {
  const named = await nearest({ lat, lng }).catch(() => null);
  return { lat, lng, label: named?.label ?? fallbackLabel };
}
