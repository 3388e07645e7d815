import { createStore } from 'zustand';
import { watchOtherTabs } from './other-tabs';
import { accountPrefix, keysUnder, parseJson, readJson, removeKeys, writeJson } from './storage';

/**
 * An account's preferences and drafts by name: one copy for every screen and browser tab. Nobody
 * could send them again, so they are kept apart from the cache, which drops things.
 */
export async function openValues(accountId) {
  const prefix = `${accountPrefix(accountId)}value:`;
  const nameOf = (key) => key.slice(prefix.length);
  const reads = (await keysUnder(prefix)).map(async (key) => [nameOf(key), await readJson(key)]);
  const stored = Object.fromEntries(await Promise.all(reads));
  const store = createStore(() => stored);
  let closed = false;

  /** Shows at once, and resolves when stored. Null removes the value. */
  async function set(name, value, { persist = true } = {}) {
    store.setState({ [name]: value });
    if (!persist || closed) return;
    await (value === null ? removeKeys([prefix + name]) : writeJson(prefix + name, value));
  }

  const stopWatching = watchOtherTabs(({ key, newValue }) => {
    if (key?.startsWith(prefix)) store.setState({ [nameOf(key)]: parseJson(newValue) });
  });

  function close() {
    closed = true;
    stopWatching();
  }

  return { get: (name) => store.getState()[name] ?? null, set, subscribe: store.subscribe, close };
}
