import { useEffect } from 'react';
import { useAccount } from '#mobile/platform/session';
import { followChat } from './live';
import { useErasureCheck } from './useErasureCheck';

export function useLiveChat() {
  const account = useAccount();
  useEffect(() => followChat(account), [account]);
  useErasureCheck();
}
