import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// The system may empty the cache at any time, so files that wait to be sent live elsewhere.
const unsentFolder = (accountId) => new Directory(Paths.document, 'unsent', accountId);
const downloadFolder = (accountId) => new Directory(Paths.cache, 'downloads', accountId);

function created(file) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function remove(entry) {
  if (entry.exists) entry.delete();
}

const uriIfExists = (file) => (file.exists ? file.uri : null);

// Expo leaves these unescaped in a file's address, and Android then refuses to parse it.
const addressable = (name) => name.replace(/\[/g, '(').replace(/]/g, ')').replace(/\^/g, '_');

export const sizeOf = async (uri) => new File(uri).size;

export const keepUnsent = (accountId, key, uri) =>
  new File(uri).copy(created(new File(unsentFolder(accountId), key)), { overwrite: true });

/** Looked up each time, because iOS moves the app's folders with every update. */
export const findUnsent = async (accountId, key) =>
  uriIfExists(new File(unsentFolder(accountId), key));

export const removeUnsent = async (accountId, key) =>
  remove(new File(unsentFolder(accountId), key));

export const wasRemovedByOtherTab = async () => false;

/** A local address for a private file. `fetchBytes` runs only if the device has no copy. */
export async function localCopy(accountId, { key, name }, fetchBytes) {
  const file = new File(downloadFolder(accountId), key, addressable(name));
  if (!file.exists) {
    const bytes = await fetchBytes();
    // Renamed when whole, so that a full disk leaves no half file to be opened next time.
    const draft = created(new File(downloadFolder(accountId), key, 'draft'));
    draft.write(bytes);
    draft.moveSync(file, { overwrite: true });
  }
  return file.uri;
}

export const openFile = (uri, { name, mime }) =>
  shareAsync(uri, { mimeType: mime, dialogTitle: name });

export async function eraseFiles(accountId, { keepOutbox }) {
  remove(downloadFolder(accountId));
  if (!keepOutbox) remove(unsentFolder(accountId));
}
