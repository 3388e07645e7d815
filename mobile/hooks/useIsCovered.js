/** A phone's screen reader leaves a covered modal alone by itself. */
export const useIsCovered = () => undefined;
