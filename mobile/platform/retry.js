import { SECOND } from '#rules/time.js';

/** The server understood and said no, so sending the same again will not help. */
export const isRefusal = (error) =>
  error?.status >= 400 && error.status < 500 && ![401, 408, 429].includes(error.status);

export const retryDelay = (failures) => Math.min(15 * SECOND, SECOND * 1.5 ** failures);

/** Options for a mutation that is safe to repeat. If only the reply was lost, this finds out. */
export const againIfUnanswered = {
  retry: (failures, error) => failures === 0 && error.status === 0,
  retryDelay: SECOND / 2,
};
