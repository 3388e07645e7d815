import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../platform/api';
import { paddedBounds } from './camera';

const boundsText = ({ west, south, east, north }) => [west, south, east, north].join(',');

export function useScenery(view) {
  const { i18n } = useTranslation();
  const bounds = boundsText(paddedBounds(view));
  return useQuery({
    queryKey: ['scenery', i18n.language, bounds],
    queryFn: ({ signal }) => api.get('/map', { bounds }, { signal }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 60_000,
  });
}
