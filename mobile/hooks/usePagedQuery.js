import { useInfiniteQuery } from '@tanstack/react-query';
import { api } from '#mobile/platform/api';

/** A list route of the API, page by page. Other options go to `useInfiniteQuery`. */
export const usePagedQuery = ({ path, params, ...options }) =>
  useInfiniteQuery({
    queryFn: ({ pageParam, signal }) => api.get(path, { ...params, cursor: pageParam }, { signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });

export const itemsOf = (data) => data?.pages?.flatMap((page) => page.items) ?? data?.items ?? [];
