import { openSheet } from '#mobile/platform/sheets';

/** "Add someone I trust". `initial` may hold `name`, `category` and `shared`. */
export const addReferral = (initial) => openSheet('edit', { initial });
