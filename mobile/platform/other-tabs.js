// Only in a browser can another window change what is stored.
export const watchOtherTabs = () => () => {};

export const inTurnWithOtherTabs = (_name, task) => task();
