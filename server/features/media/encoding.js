import sharp from 'sharp';
import { fileTypes } from '#rules/attachments.js';
import { limits } from '#rules/limits.js';

// A 120-megapixel photo would exhaust a phone's memory, and no screen shows more than this.
export const LONGEST_SIDE = { photo: 4096, thumbnail: 640 };

// Uploads are read once, so a cache would only hold deleted files open.
sharp.cache(false);

// Optimised coding would save 7% of a file, but holds the whole image in memory to do so.
const jpegOptions = { quality: 85, optimiseCoding: false };

const encode = (image, mime, side) => {
  const fitted = image.resize(side, side, { fit: 'inside', withoutEnlargement: true });
  const encoded =
    mime === fileTypes.png.mime
      ? fitted.png({ adaptiveFiltering: true })
      : fitted.jpeg(jpegOptions);
  return encoded.toBuffer({ resolveWithObject: true });
};

/** Encoding anew can make a file larger than it came, so it loses pixels until it fits the limit. */
async function encodeWithinLimit(image, mime) {
  let photo = await encode(image, mime, LONGEST_SIDE.photo);
  while (photo.data.length > limits.imageBytes) {
    const scale = 0.9 * Math.sqrt(limits.imageBytes / photo.data.length);
    const side = Math.floor(scale * Math.max(photo.info.width, photo.info.height));
    photo = await encode(sharp(photo.data), mime, side);
  }
  return photo;
}

export const openImage = ({ source, failOn }) => sharp(source, { limitInputPixels: false, failOn });

/** Takes `{ source, mime, failOn }`, and gives what `preparePhoto` does. */
export async function encodePhoto(job) {
  try {
    const { data, info } = await encodeWithinLimit(openImage(job).rotate(), job.mime);
    const thumbnail = await encode(sharp(data), job.mime, LONGEST_SIDE.thumbnail);
    return { photo: data, thumbnail: thumbnail.data, width: info.width, height: info.height };
  } catch {
    return { problem: 'imageDamaged' };
  }
}
