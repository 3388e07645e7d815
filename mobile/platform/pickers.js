import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { extensionOf, fileTypes } from '#rules/attachments.js';
import { isInExpoGo } from './expo-go';
import { sizeOf } from './files';

// Each picker resolves to { uri, name, mime, sizeBytes }, or to null when the user backs out.

const HEIC = /^(image\/)?hei[cf]$/;

const IOS_PICKER_CLOSING_MS = 700;

const measured = async (file) => ({ ...file, sizeBytes: await sizeOf(file.uri) });

export const jpegAt = (uri, stem = 'photo') =>
  measured({ uri, name: `${stem}.jpg`, mime: fileTypes.jpeg.mime });

async function toJpeg({ uri, name }) {
  const image = await ImageManipulator.manipulate(uri).renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  image.release();
  return jpegAt(saved.uri, name.replace(/\.[^.]*$/, ''));
}

function fromAsset({ uri, name, fileName, mimeType }) {
  const file = { uri, name: name ?? fileName ?? 'photo', mime: mimeType };
  const isHeic = [file.mime, extensionOf(file.name)].some((label) => HEIC.test(label));
  // Most browsers can't read HEIC. The file then stays as it is, and is refused by its type.
  return isHeic ? toJpeg(file).catch(() => measured(file)) : measured(file);
}

// iOS answers while its picker is still sliding away, and gives no sign when it has gone. A sheet
// that closes under it in that time is never dismissed, and blocks the app.
async function afterPickerCloses(picked) {
  const closed =
    Platform.OS === 'ios' && new Promise((resolve) => setTimeout(resolve, IOS_PICKER_CLOSING_MS));
  const [file] = await Promise.all([picked, closed]);
  return file;
}

export async function pickPhoto() {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return canceled ? null : afterPickerCloses(fromAsset(assets[0]));
}

/** Offers every file: a greyed-out one would not say why it can't be sent. */
export async function pickFile() {
  // In Android's Expo Go the picker's copy lands outside the folders that the app may read.
  const copyToCacheDirectory = !(Platform.OS === 'android' && isInExpoGo());
  const { canceled, assets } = await getDocumentAsync({ base64: false, copyToCacheDirectory });
  return canceled || assets.length === 0 ? null : afterPickerCloses(fromAsset(assets[0]));
}
