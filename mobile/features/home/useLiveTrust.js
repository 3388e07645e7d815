import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { events } from '#rules/events.js';
import { refreshTrust } from '#mobile/entities/trust/refresh';
import { refreshMe, useAccount } from '#mobile/platform/session';
import { useSocketEvent } from '#mobile/platform/socket';

/** Keeps feeds and profiles current as friends recommend, and catches up after a lost socket. */
export function useLiveTrust() {
  const queryClient = useQueryClient();
  const wasConnected = useRef(useAccount().socket.connected);
  useSocketEvent(events.feedChanged, () => refreshTrust(queryClient));
  // Home may have moved on another device.
  const refreshAll = () => refreshMe().then(() => refreshTrust(queryClient));
  useSocketEvent(events.accountChanged, refreshAll);
  useSocketEvent('connect', () => {
    if (wasConnected.current) refreshAll();
    wasConnected.current = true;
  });
}
