import { useAccountValue } from './useAccountValue';

/** `{ index, home }` from onboarding's first step to its last, through restarts; otherwise null. */
export const useOnboardingProgress = () => useAccountValue('onboarding', null, { persist: true });
