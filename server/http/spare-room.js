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

  async function measure() {
    free = await freeBytes(settings.dataDir);
    measuredAt = Date.now();
  }

  return async () => {
    const age = Date.now() - measuredAt;
    // Near the reserve, a few uploads within a second could use it up.
    if (age > 5 * SECOND || free < 100 * limits.documentBytes) await measure();
    // Not waited for, since it queues for a thread behind other people's photos.
    else if (age > SECOND) measure().catch(() => {});
    if (free >= settings.reservedBytes) return;
    log.error({ freeBytes: free }, 'write refused: the disk is nearly full');
    throw refuse.diskFull();
  };
}
