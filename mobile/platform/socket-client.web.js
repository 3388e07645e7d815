import { retryDelay } from './retry.js';

/**
 * Socket.IO's `io`, for as much of a socket as the app uses. Home does not wait for the library:
 * until that has arrived, this is a socket that is not connected yet.
 */
export function io(url, options) {
  let real = null;
  let isWanted = false;
  let listeners = [];

  async function open(failures = 0) {
    const library = await import('./socket-library').catch(() => null);
    if (real || !isWanted) return;
    if (!library) return setTimeout(() => open(failures + 1), retryDelay(failures + 1));
    real = library.io(url, options);
    listeners.forEach((pair) => real.on(...pair));
  }

  const socket = {
    get connected() {
      return real?.connected ?? false;
    },
    get active() {
      return real?.active ?? isWanted;
    },
    on(event, listener) {
      if (real) real.on(event, listener);
      else listeners.push([event, listener]);
      return socket;
    },
    off(event, listener) {
      real?.off(event, listener);
      listeners = listeners.filter((pair) => pair[0] !== event || pair[1] !== listener);
      return socket;
    },
    emit(...message) {
      real?.emit(...message);
      return socket;
    },
    connect() {
      isWanted = true;
      if (real) real.connect();
      else open();
      return socket;
    },
    disconnect() {
      isWanted = false;
      real?.disconnect();
      return socket;
    },
  };
  return socket.connect();
}
