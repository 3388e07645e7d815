import { useEffect, useRef } from 'react';
import { retryDelay } from './retry.js';
import { onNetworkSwitch } from './device-network';
import { i18n } from './i18n';
import { onForeground, onReconnect, probeServer } from './reachability';
import { serverUrl } from './server-address';
import { useAccount } from './session-state';
import { io } from './socket-client';

export function openSocket(credentials) {
  let offeredToken;
  let refusals = 0;
  let retry;
  let closed = false;

  const socket = io(serverUrl, {
    forceNew: true,
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    auth: (offer) => {
      offeredToken = credentials.current().accessToken;
      offer({ token: offeredToken, language: i18n.language });
    },
  });

  function reconnect() {
    clearTimeout(retry);
    // Closing first skips what is left of Socket.IO's own wait between attempts.
    socket.disconnect().connect();
  }

  const connectNow = () => !closed && !socket.connected && reconnect();

  // Socket.IO retries by itself after a network failure, but not after a refusal.
  socket.on('connect_error', async (error) => {
    if (socket.active) return;
    if (error.data?.status === 401) await credentials.renew(offeredToken).catch(() => {});
    if (!closed) retry = setTimeout(connectNow, refusals === 0 ? 0 : retryDelay(refusals));
    refusals += 1;
  });
  socket.on('connect', () => (refusals = 0));
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') retry = setTimeout(connectNow, 0);
    else if (reason !== 'io client disconnect') probeServer();
  });
  // After a switch the old connection is dead, which Socket.IO would take 45 s to notice.
  const subscriptions = [
    onReconnect(connectNow),
    onForeground(connectNow),
    onNetworkSwitch(reconnect),
  ];

  function close() {
    closed = true;
    clearTimeout(retry);
    subscriptions.forEach((unsubscribe) => unsubscribe());
    socket.disconnect();
  }

  return { socket, close };
}

/** Calls the latest `handler` for each such event on the signed-in socket. */
export function useSocketEvent(event, handler) {
  const socket = useAccount()?.socket;
  const latest = useRef(handler);
  useEffect(() => {
    latest.current = handler;
  });
  useEffect(() => {
    const listener = (...args) => latest.current(...args);
    socket?.on(event, listener);
    return () => socket?.off(event, listener);
  }, [socket, event]);
}
