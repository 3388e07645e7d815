import { limits } from './limits.js';

/** Every type that may be uploaded. The first extension is the usual one. */
export const fileTypes = {
  jpeg: { kind: 'image', mime: 'image/jpeg', extensions: ['jpg', 'jpeg', 'jpe', 'jfif'] },
  png: { kind: 'image', mime: 'image/png', extensions: ['png'] },
  pdf: { kind: 'document', mime: 'application/pdf', extensions: ['pdf'] },
  docx: {
    kind: 'document',
    mime: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    extensions: ['docx'],
  },
  xlsx: {
    kind: 'document',
    mime: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    extensions: ['xlsx'],
  },
  txt: { kind: 'document', mime: 'text/plain', extensions: ['txt'] },
};

export const maxBytes = { image: limits.imageBytes, document: limits.documentBytes };

export const megabytes = (kind) => `${maxBytes[kind] / (1024 * 1024)} MB`;
const megapixels = limits.imagePixels / 1_000_000;
const decodingMegabytes = limits.imageDecodingBytes / (1024 * 1024);

/** Why a file is refused, in the same words whether the app or the server noticed. */
export const attachmentMessages = {
  fileTypeUnsupported: { en: 'File type not supported', de: 'Dateityp nicht unterstützt' },
  fileEmpty: { en: 'This file is empty.', de: 'Diese Datei ist leer.' },
  imageTooLarge: {
    en: `This image is too large. Images can be up to ${megabytes('image')}.`,
    de: `Dieses Bild ist zu groß. Bilder dürfen bis zu ${megabytes('image')} groß sein.`,
  },
  documentTooLarge: {
    en: `This file is too large. Documents can be up to ${megabytes('document')}.`,
    de: `Diese Datei ist zu groß. Dokumente dürfen bis zu ${megabytes('document')} groß sein.`,
  },
  imageTooManyPixels: {
    en: `This image is too large. Images can have up to ${megapixels} megapixels.`,
    de: `Dieses Bild ist zu groß. Bilder dürfen bis zu ${megapixels} Megapixel haben.`,
  },
  imageTooDemanding: {
    en: `This image needs more than ${decodingMegabytes} MB of memory to open. Save it smaller, or not as progressive or interlaced.`,
    de: `Dieses Bild braucht zum Öffnen mehr als ${decodingMegabytes} MB Speicher. Speichere es kleiner oder nicht progressiv bzw. interlaced.`,
  },
  imageDamaged: {
    en: 'This image is damaged and can’t be opened.',
    de: 'Dieses Bild ist beschädigt und lässt sich nicht öffnen.',
  },
};

// File systems allow 255 bytes, and the ending needs a few.
const MAX_STEM_BYTES = 240;
const EXTENSION = /\.([a-z0-9]{1,8})$/i;
// Control characters, direction overrides (which disguise an extension) and what Windows forbids.
const UNSAFE_IN_NAME = /[\p{Cc}\u202a-\u202e\u2066-\u2069<>:"|?*]/gu;

export const extensionOf = (name) => EXTENSION.exec((name ?? '').trim())?.[1].toLowerCase() ?? null;

export const typeOfMime = (mime) =>
  Object.values(fileTypes).find((type) => type.mime === mime) ?? null;

/** What a file claims to be. The name decides, since pickers often report no type or a wrong one. */
export function claimedType({ name, mime }) {
  const extension = extensionOf(name);
  const byName = Object.values(fileTypes).find((type) => type.extensions.includes(extension));
  if (byName) return byName;
  // Systems call source code, logs and CSV "text/plain" too.
  return extension && mime === fileTypes.txt.mime ? null : typeOfMime(mime);
}

/** Why a file of this type (null: none of ours) and size is refused, or null if it is fine. */
export function attachmentProblem(type, sizeBytes) {
  if (sizeBytes === 0) return 'fileEmpty';
  if (!type) return 'fileTypeUnsupported';
  if (sizeBytes > maxBytes[type.kind]) return `${type.kind}TooLarge`;
  return null;
}

function shortened(stem) {
  const encoder = new TextEncoder();
  let bytes = 0;
  const fits = (character) => (bytes += encoder.encode(character).length) <= MAX_STEM_BYTES;
  return [...stem].filter(fits).join('');
}

/** The sender's name for a file, made safe to save and ending as its real type does. */
export function safeFileName(name, type) {
  const base = (name ?? '')
    .split(/[/\\]/)
    .pop()
    .replace(UNSAFE_IN_NAME, '_')
    .normalize('NFC')
    .trim();
  const fits = type.extensions.includes(extensionOf(base));
  const hasWrongEnding = !fits && claimedType({ name: base }) !== null;
  const stem = fits || hasWrongEnding ? base.replace(EXTENSION, '') : base;
  const ending = fits ? base.slice(stem.length) : `.${type.extensions[0]}`;
  return (shortened(stem) || 'file') + ending;
}
