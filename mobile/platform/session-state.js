import { create } from 'zustand';

export const signedOutState = {
  // starting, unreachable (tokens, but neither a stored user nor a server) or ready
  phase: 'ready',
  user: null,
  account: null,
  deletion: null,
  expired: false,
};

export const useSession = create(() => ({ ...signedOutState, phase: 'starting' }));

export const useMe = () => useSession((session) => session.user);

export const useAccount = () => useSession((session) => session.account);

export const currentAccount = () => useSession.getState().account;
