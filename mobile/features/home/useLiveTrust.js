import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useAccount } from '../../platform/session';
import { useSocketEvent } from '../../platform/socket';
import { refreshTrust } from '../profile/queries';

/** Keeps feeds and profiles current as friends recommend, and catches up after a lost socket. */
export function useLiveTrust() {
  const queryClient = useQueryClient();
  const wasConnected = useRef(useAccount().socket.connected);
  useSocketEvent('feed:changed', () => refreshTrust(queryClient));
  useSocketEvent('connect', () => {
    if (wasConnected.current) refreshTrust(queryClient);
    wasConnected.current = true;
  });
}
