export const haptics = { tap() {}, success() {} };
