import { useIncomingCount } from '../circle/queries';

export const useTabCounts = () => ({ circle: useIncomingCount() });
