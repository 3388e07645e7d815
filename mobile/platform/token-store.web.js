import { watchOtherTabs } from './other-tabs';
import { readJson, removeKeys, writeJson } from './storage';

// Browsers have no keychain; the page's content security policy guards local storage.
const KEY = 'tokens';

export const readTokens = () => readJson(KEY);
export const writeTokens = (tokens) => writeJson(KEY, tokens);
export const clearTokens = () => removeKeys([KEY]);

/** Calls back when another tab signs in, signs out or refreshes. */
export const watchTokens = (onChange) =>
  watchOtherTabs(({ key }) => (key === KEY || key === null) && onChange());
