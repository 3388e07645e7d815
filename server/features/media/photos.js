import { readFile } from 'node:fs/promises';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { fileTypes } from '#rules/attachments.js';
import { limits } from '#rules/limits.js';

// A 120-megapixel photo would exhaust a phone's memory, and no screen shows more than this.
const LONGEST_SIDE = { photo: 4096, thumbnail: 640 };

// Uploads are read once, so a cache would only hold deleted files open.
sharp.cache(false);

const encode = (image, type, side) => {
  const fitted = image.resize(side, side, { fit: 'inside', withoutEnlargement: true });
  const encoded =
    type === fileTypes.png ? fitted.png({ adaptiveFiltering: true }) : fitted.jpeg({ quality: 85 });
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

// Each photo holds one of Node's four pool threads, which checking tokens and reading files need
// too. Heavy ones have a queue of their own: a progressive image at the limit takes over 500 MB.
const turns = { light: pLimit(1), heavy: pLimit(1) };

async function reencode(source, type, failOn) {
  const upload = sharp(source, { limitInputPixels: false, failOn });
  try {
    const { width, height, isProgressive } = await upload.metadata();
    if (width * height > limits.imagePixels) return { problem: 'imageTooManyPixels' };

    const isHeavy = isProgressive || width * height > LONGEST_SIDE.photo ** 2;
    const inTurn = isHeavy ? turns.heavy : turns.light;
    return await inTurn(async () => {
      const { data, info } = await encodeWithinLimit(upload.rotate(), type);
      const thumbnail = await encode(sharp(data), type, LONGEST_SIDE.thumbnail);
      return { photo: data, thumbnail: thumbnail.data, width: info.width, height: info.height };
    });
  } catch {
    return { problem: 'imageDamaged' };
  }
}

const JPEG_END = Buffer.from([0xff, 0xd9]);

/**
 * Turns an uploaded image upright and re-encodes it, which drops EXIF and with it the location.
 * Resolves to `{ photo, thumbnail, width, height }`, or to `{ problem }`.
 */
export async function preparePhoto(path, type) {
  // Cameras write small faults that every viewer forgives; only real damage is refused.
  const prepared = await reencode(path, type, 'error');
  if (prepared.problem !== 'imageDamaged' || type !== fileTypes.jpeg) return prepared;
  // Some leave out the end mark. With it added, rows that are missing show only as a warning.
  return reencode(Buffer.concat([await readFile(path), JPEG_END]), type, 'warning');
}
