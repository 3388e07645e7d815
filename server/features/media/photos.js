import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { fileTypes } from '#rules/attachments.js';
import { limits } from '#rules/limits.js';
import { decodingBytes } from './decoding-memory.js';
import { inUploadersTurn, onFreeThread } from './photo-turns.js';

// A 120-megapixel photo would exhaust a phone's memory, and no screen shows more than this.
const LONGEST_SIDE = { photo: 4096, thumbnail: 640 };

// Uploads are read once, so a cache would only hold deleted files open.
sharp.cache(false);

// Optimised coding would save 7% of a file, but holds the whole image in memory to do so.
const jpegOptions = { quality: 85, optimiseCoding: false };

const encode = (image, type, side) => {
  const fitted = image.resize(side, side, { fit: 'inside', withoutEnlargement: true });
  const encoded =
    type === fileTypes.png ? fitted.png({ adaptiveFiltering: true }) : fitted.jpeg(jpegOptions);
  return encoded.toBuffer({ resolveWithObject: true });
};

/** Encoding anew can make a file larger than it came, so it loses pixels until it fits the limit. */
async function encodeWithinLimit(image, type) {
  let photo = await encode(image, type, LONGEST_SIDE.photo);
  while (photo.data.length > limits.imageBytes) {
    const scale = 0.9 * Math.sqrt(limits.imageBytes / photo.data.length);
    const side = Math.floor(scale * Math.max(photo.info.width, photo.info.height));
    photo = await encode(sharp(photo.data), type, side);
  }
  return photo;
}

async function reencode(source, type, failOn) {
  const upload = sharp(source, { limitInputPixels: false, failOn });
  try {
    const facts = await upload.metadata();
    const [pixels, bytes] = [facts.width * facts.height, decodingBytes(facts)];
    if (pixels > limits.imagePixels) return { problem: 'imageTooManyPixels' };
    if (bytes > limits.imageDecodingBytes) return { problem: 'imageTooDemanding' };

    const isHeavy = pixels > LONGEST_SIDE.photo ** 2 || bytes > limits.imageDecodingBytes / 3;
    return await onFreeThread(isHeavy, async () => {
      const { data, info } = await encodeWithinLimit(upload.rotate(), type);
      const thumbnail = await encode(sharp(data), type, LONGEST_SIDE.thumbnail);
      return { photo: data, thumbnail: thumbnail.data, width: info.width, height: info.height };
    });
  } catch {
    return { problem: 'imageDamaged' };
  }
}

const JPEG_END = Buffer.from([0xff, 0xd9]);

async function reencodeLeniently(path, type) {
  // Cameras write small faults that every viewer forgives; only real damage is refused.
  const prepared = await reencode(path, type, 'error');
  if (prepared.problem !== 'imageDamaged' || type !== fileTypes.jpeg) return prepared;
  // Some leave out the end mark. With it added, rows that are missing show only as a warning.
  return reencode(Buffer.concat([await readFile(path), JPEG_END]), type, 'warning');
}

/**
 * Turns an uploaded image upright and re-encodes it, which drops EXIF and with it the location.
 * Resolves to `{ photo, thumbnail, width, height }`, or to `{ problem }`.
 */
export const preparePhoto = (path, type, uploaderId) =>
  inUploadersTurn(uploaderId, () => reencodeLeniently(path, type));
