// Samples for each pixel of a colour JPEG, which may keep its colour at a lower resolution.
const jpegSamples = { '4:2:0': 1.5, '4:1:1': 1.5, '4:2:2': 2, '4:4:0': 2 };

// While it shrinks an image, libvips holds about this many of its rows, in three copies.
const ROWS_HELD = 256;
const COPIES = 3;

/**
 * About how many bytes it takes to decode an image, from sharp's metadata. The file's size says
 * nothing of it: a progressive JPEG or an interlaced PNG must be held whole, any other by rows.
 */
export function decodingBytes({ format, width, height, channels, depth, ...more }) {
  const pixelBytes = channels * (depth === 'uchar' ? 1 : 2);
  const byRows = width * Math.min(height, ROWS_HELD) * pixelBytes * COPIES;
  if (!more.isProgressive) return byRows;
  const samples = (channels === 3 && jpegSamples[more.chromaSubsampling]) || channels;
  // A JPEG is held as coefficients, of two bytes each.
  return Math.max(byRows, width * height * (format === 'jpeg' ? 2 * samples : pixelBytes));
}
