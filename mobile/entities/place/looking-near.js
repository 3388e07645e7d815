import { useAccountValue } from '#mobile/hooks/useAccountValue';

/** The place that distances are measured from, as `[place, setPlace]`. Null is home. */
export const useLookingNear = () => useAccountValue('looking-near', null);
