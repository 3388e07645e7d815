// Phones restore a screen reader's place by themselves.
export function useFocusReturn() {}
