import pLimit from 'p-limit';

// Each photo holds one of Node's four pool threads, which checking tokens and reading files need
// too. Only one at a time may be heavy on memory.
const anyPhoto = pLimit(2);
const heavyPhoto = pLimit(1);
const byUploader = new Map();

/** One photo of each uploader at a time, so that nobody waits behind another's whole album. */
export async function inUploadersTurn(uploaderId, work) {
  const own = byUploader.get(uploaderId) ?? { inTurn: pLimit(1), photos: 0 };
  byUploader.set(uploaderId, own);
  own.photos += 1;
  try {
    return await own.inTurn(work);
  } finally {
    if (--own.photos === 0) byUploader.delete(uploaderId);
  }
}

export const onFreeThread = (isHeavy, work) =>
  isHeavy ? heavyPhoto(() => anyPhoto(work)) : anyPhoto(work);
