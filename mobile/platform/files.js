import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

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

export const shareFile = (uri, { name, mime }) =>
  shareAsync(uri, { mimeType: mime, dialogTitle: name });

const GRANT_READ_URI_PERMISSION = 1;

/** Android's share sheet lists no viewers, so there opening and sharing are two things. */
export const opensApartFromSharing = Platform.OS === 'android';

export async function openFile(uri, media) {
  if (!opensApartFromSharing) return shareFile(uri, media);
  const view = {
    data: new File(uri).contentUri,
    type: media.mime,
    flags: GRANT_READ_URI_PERMISSION,
  };
  // It fails where no app shows this type.
  return startActivityAsync('android.intent.action.VIEW', view).catch(() => shareFile(uri, media));
}

export async function eraseFiles(accountId, { keepOutbox }) {
  remove(downloadFolder(accountId));
  if (!keepOutbox) remove(unsentFolder(accountId));
}
