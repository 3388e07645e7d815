import { readJson, removeKeys, writeJson } from './storage';

// Browsers have no keychain; the page's content security policy guards local storage.
const KEY = 'tokens';

export const readTokens = () => readJson(KEY);
export const writeTokens = (tokens) => writeJson(KEY, tokens);
export const clearTokens = () => removeKeys([KEY]);

/** Calls back when another tab signs in, signs out or refreshes. */
export function watchTokens(onChange) {
  const listener = ({ key }) => (key === KEY || key === null) && onChange();
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
