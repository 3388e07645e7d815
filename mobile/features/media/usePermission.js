import { useMediaLibraryPermissions } from 'expo-image-picker';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { onForeground } from '#mobile/platform/reachability';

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

const notNeeded = { denied: false, obtain: async () => true };

// Android's picker needs no permission. Asked for one all the same, Expo wants write access to
// storage up to Android 12, which the app doesn't declare and so is always denied.
export function usePhotosPermission() {
  const permission = usePermission(useMediaLibraryPermissions());
  return Platform.OS === 'android' ? notNeeded : permission;
}
