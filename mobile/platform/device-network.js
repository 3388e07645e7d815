import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from './server-address';

// Left alone, NetInfo would probe a Google host. The app probes its own server instead.
NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });

export const watchDeviceNetwork = (onChange) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
