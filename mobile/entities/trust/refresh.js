/**
 * Reloads all that depends on who recommends whom, on the circle, or on where home is: every query
 * with `meta.followsTrust`.
 */
export const refreshTrust = (queryClient) =>
  queryClient.invalidateQueries({ predicate: ({ meta }) => meta?.followsTrust === true });
