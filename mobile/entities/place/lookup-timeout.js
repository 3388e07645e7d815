import { SECOND } from '#rules/time.js';

// A server's first look-up waits for its index of places to be built.
export const LOOKUP_TIMEOUT = 45 * SECOND;
