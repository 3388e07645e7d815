import { fork } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { fileTypes } from '#rules/attachments.js';
import { limits } from '#rules/limits.js';
import { decodingBytes } from './decoding-memory.js';
import { encodePhoto, LONGEST_SIDE, openImage } from './encoding.js';
import { inUploadersTurn, onFreeThread } from './photo-turns.js';

/** Settles once the process has ended, and so has given its memory back. */
const encodeApart = (job) =>
  new Promise((resolve, reject) => {
    let result;
    fork(new URL('encoding-process.js', import.meta.url), {
      execArgv: [],
      serialization: 'advanced',
    })
      .on('message', (message) => (result = message))
      .on('error', reject)
      .on('close', () => (result ? resolve(result) : reject(new Error('Encoding was cut off'))))
      .send(job);
  });

async function reencode(source, { mime }, failOn) {
  const job = { source, mime, failOn };
  const facts = await openImage(job)
    .metadata()
    .catch(() => null);
  if (!facts) return { problem: 'imageDamaged' };
  const [pixels, bytes] = [facts.width * facts.height, decodingBytes(facts)];
  if (pixels > limits.imagePixels) return { problem: 'imageTooManyPixels' };
  if (bytes > limits.imageDecodingBytes) return { problem: 'imageTooDemanding' };

  const isHeavy = pixels > LONGEST_SIDE.photo ** 2 || bytes > limits.imageDecodingBytes / 6;
  return onFreeThread(isHeavy, () => (isHeavy ? encodeApart(job) : encodePhoto(job)));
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
