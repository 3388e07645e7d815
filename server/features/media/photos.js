import sharp from 'sharp';
import { fileTypes } from '../../../rules/attachments.js';
import { limits } from '../../../rules/limits.js';
import { createTurns } from '../../../rules/turns.js';

// A 120-megapixel photo would exhaust a phone's memory, and no screen shows more than this.
const LONGEST_SIDE = { photo: 4096, thumbnail: 640 };

// Uploads are read once, so a cache would only hold deleted files open.
sharp.cache(false);

const encode = (image, type, side) => {
  const fitted = image.resize(side, side, { fit: 'inside', withoutEnlargement: true });
  const encoded = type === fileTypes.png ? fitted.png() : fitted.jpeg({ quality: 85 });
  return encoded.toBuffer({ resolveWithObject: true });
};

// A progressive image is decoded whole, which at the limit takes over 500 MB. So those take turns.
const inTurn = createTurns();

/**
 * Turns an uploaded image upright and re-encodes it, which drops EXIF and with it the location.
 * Resolves to `{ photo, thumbnail, width, height }`, or to `{ problem }`.
 */
export async function preparePhoto(path, type) {
  // Cameras write small faults that every viewer forgives; only real damage is refused.
  const upload = sharp(path, { limitInputPixels: false, failOn: 'error' });
  try {
    const { width, height, isProgressive } = await upload.metadata();
    if (width * height > limits.imagePixels) return { problem: 'imageTooManyPixels' };

    const shrink = () => encode(upload.rotate(), type, LONGEST_SIDE.photo);
    const photo = await (isProgressive ? inTurn(shrink) : shrink());
    const thumbnail = await encode(sharp(photo.data), type, LONGEST_SIDE.thumbnail);
    return {
      photo: photo.data,
      thumbnail: thumbnail.data,
      width: photo.info.width,
      height: photo.info.height,
    };
  } catch {
    return { problem: 'imageDamaged' };
  }
}
