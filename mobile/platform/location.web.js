const options = { timeout: 12_000, maximumAge: 2 * 60_000 };
const problemsByCode = { 1: 'denied', 2: 'off', 3: 'timeout' };

export function locateDevice() {
  // Browsers tell a position only to pages on HTTPS or localhost.
  if (!window.isSecureContext) return Promise.resolve({ problem: 'insecure' });
  if (!navigator.geolocation) return Promise.resolve({ problem: 'off' });
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ point: { lat: coords.latitude, lng: coords.longitude } }),
      ({ code }) => resolve({ problem: problemsByCode[code] }),
      options,
    );
  });
}
