import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { roundToArea } from '#rules/distance.js';
import { limits } from '#rules/limits.js';
import { formatPoint, isLink, parsePoint } from '#rules/map-links.js';
import { LOOKUP_TIMEOUT } from '#mobile/entities/place/lookup-timeout';
import { api } from '#mobile/platform/api';

// Map links outgrow the limit on search text, so only their point is sent.
function searchText(typed) {
  if (!isLink(typed)) return typed.trim();
  const point = parsePoint(typed);
  return point ? formatPoint(point, 6) : typed.slice(0, limits.searchText);
}

export function usePlaceSearch(typed, near) {
  const { i18n } = useTranslation();
  const params = { q: searchText(typed), ...(near && roundToArea(near)) };
  return useQuery({
    queryKey: ['places', i18n.language, params],
    queryFn: ({ signal }) => api.get('/places', params, { signal, timeout: LOOKUP_TIMEOUT }),
    enabled: params.q !== '',
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

/** A point under its nearest place's name. Without an answer, the point is still good. */
export async function namedPlace({ lat, lng }, fallbackLabel = formatPoint({ lat, lng }, 2)) {
  const nearest = await api.get('/places/nearest', roundToArea({ lat, lng })).catch(() => null);
  return { lat, lng, label: nearest?.label ?? fallbackLabel };
}
