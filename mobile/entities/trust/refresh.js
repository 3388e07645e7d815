import { reloadQueries } from '#mobile/platform/query-cache';

/**
 * Reloads all that depends on who recommends whom, on the circle, or on where home is: every query
 * with `meta.followsTrust`.
 */
export const refreshTrust = (queryClient) =>
  reloadQueries(queryClient, { predicate: ({ meta }) => meta?.followsTrust === true });
