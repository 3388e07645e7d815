import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from './server-address';

// Left alone, NetInfo would probe a Google host. The app probes its own server instead.
NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });

export const watchDeviceNetwork = (onChange) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));

/** Calls `listener` when the phone moves to another network, as from Wi-Fi to mobile data. */
export function onNetworkSwitch(listener) {
  let before;
  return NetInfo.addEventListener(({ isConnected, type, details }) => {
    if (!isConnected) return;
    const network = `${type} ${details?.ipAddress}`;
    if (before && before !== network) listener();
    before = network;
  });
}
