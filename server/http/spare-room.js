import { limits } from '#rules/limits.js';
import { SECOND } from '#rules/time.js';
import { freeBytes } from '#server/disk.js';
import { refuse } from './errors.js';

/**
 * A database that cannot write its log must stop, and reads stop with it. So the last of the disk
 * is kept for it: the function returned refuses a write once only the reserve is left.
 */
export function spareRoomGuard({ settings, log }) {
  let free;
  let measuredAt = -Infinity;
  return async () => {
    // Near the reserve, a few uploads within a second could use it up.
    if (Date.now() - measuredAt > SECOND || free < 100 * limits.documentBytes) {
      free = await freeBytes(settings.dataDir);
      measuredAt = Date.now();
    }
    if (free >= settings.reservedBytes) return;
    log.error({ freeBytes: free }, 'write refused: the disk is nearly full');
    throw refuse.diskFull();
  };
}
