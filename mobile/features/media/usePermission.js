import { useEffect } from 'react';
import { onForeground } from '../../platform/reachability';

const unknown = () => null;

/** Takes the result of one of Expo's permission hooks. */
export function usePermission([permission, request, recheck]) {
  // The user may have changed their mind in the system's settings.
  useEffect(() => onForeground(() => recheck().catch(unknown)), [recheck]);

  return {
    denied: permission?.status === 'denied',
    canAskAgain: permission?.canAskAgain ?? true,
    /** Resolves to whether it is granted, asking the user if need be. */
    obtain: async () => Boolean(permission?.granted || (await request().catch(unknown))?.granted),
  };
}
