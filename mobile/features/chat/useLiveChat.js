import { useEffect } from 'react';
import { useAccount } from '../../platform/session';
import { followChat } from './live';
// Registers the outbox handler, so that queued messages go out from any screen.
import './sending';
import { useErasureCheck } from './useErasureCheck';

export function useLiveChat() {
  const account = useAccount();
  useEffect(() => followChat(account), [account]);
  useErasureCheck();
}
