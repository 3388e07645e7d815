import { createStore, delMany, get, keys, set } from 'idb-keyval';

const unsent = createStore('goodword-files', 'unsent');
// Left in a removed file's place. Other tabs see this at once, and the outbox's change only later.
const REMOVED = null;
const addresses = new Map();

const nameOf = (accountId, key) => `${accountId}/${key}`;
const blobAt = async (uri) => (await fetch(uri)).blob();

async function addressOf(name, loadBlob) {
  if (!addresses.has(name)) {
    const blob = await loadBlob();
    if (!blob) return null;
    addresses.set(name, URL.createObjectURL(blob));
  }
  return addresses.get(name);
}

function release(name) {
  URL.revokeObjectURL(addresses.get(name));
  addresses.delete(name);
}

export const sizeOf = async (uri) => (await blobAt(uri)).size;

export const keepUnsent = async (accountId, key, uri) =>
  set(nameOf(accountId, key), await blobAt(uri), unsent);

export function findUnsent(accountId, key) {
  const name = nameOf(accountId, key);
  return addressOf(name, () => get(name, unsent));
}

export async function removeUnsent(accountId, key) {
  release(nameOf(accountId, key));
  await set(nameOf(accountId, key), REMOVED, unsent);
}

export const wasRemovedByOtherTab = async (accountId, key) =>
  (await get(nameOf(accountId, key), unsent)) === REMOVED;

/** A local address for a private file. A browser keeps it in memory only. */
export const localCopy = (accountId, { key, mime }, fetchBytes) =>
  addressOf(nameOf(accountId, key), async () => new Blob([await fetchBytes()], { type: mime }));

export async function openFile(uri, { name }) {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

export const shareFile = openFile;

export const opensApartFromSharing = false;

export async function eraseFiles(accountId, { keepOutbox }) {
  const isTheirs = (name) => name.startsWith(nameOf(accountId, ''));
  [...addresses.keys()].filter(isTheirs).forEach(release);
  if (!keepOutbox) await delMany((await keys(unsent)).filter(isTheirs), unsent);
}
