import { setImmediate as nextRound } from 'node:timers/promises';
import { oneAtATime } from '#server/one-at-a-time.js';

const inLine = oneAtATime();

/**
 * For work that takes no turn: a handshake, a refusal, a piece of an upload. Anyone's request needs
 * a round of the event loop for each of its queries, so a burst done in full rounds delays it many
 * times over. This lets a client have one such piece in each round.
 */
export const pace = (client) => inLine(client, () => nextRound());
