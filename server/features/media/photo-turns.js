import pLimit from 'p-limit';
import { oneAtATime } from '#server/one-at-a-time.js';

// Each photo holds one of Node's four pool threads, which reading and writing files need
// too. Only one at a time may be heavy on memory.
const anyPhoto = pLimit(2);
const heavyPhoto = pLimit(1);

/** One photo of each uploader at a time, so that nobody waits behind another's whole album. */
export const inUploadersTurn = oneAtATime();

export const onFreeThread = (isHeavy, work) =>
  isHeavy ? heavyPhoto(() => anyPhoto(work)) : anyPhoto(work);
