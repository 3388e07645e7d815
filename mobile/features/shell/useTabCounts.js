export const useTabCounts = () => ({});
