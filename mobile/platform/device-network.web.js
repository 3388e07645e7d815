export function watchDeviceNetwork(onChange) {
  const report = () => onChange(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  return () => {
    window.removeEventListener('online', report);
    window.removeEventListener('offline', report);
  };
}

// A browser does not say which network it is on.
export const onNetworkSwitch = () => () => {};
