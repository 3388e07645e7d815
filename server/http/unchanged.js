import { isSame } from '#rules/same.js';
import { defineRefusals } from './refusals.js';

const refuse = defineRefusals({
  changedMeanwhile: {
    status: 409,
    en: 'This was changed on another device meanwhile.',
    de: 'Das wurde inzwischen auf einem anderen Gerät geändert.',
  },
});

/**
 * Refuses a write made on an old copy. `was` holds fields as the writer last saw them. A field that
 * has its new value already passes, so that a write can be repeated. Call it under a lock.
 */
export function requireUnchanged(current, was = {}, changes = {}) {
  const isExpected = (field) =>
    isSame(current[field], was[field]) ||
    (field in changes && isSame(current[field], changes[field]));
  if (!Object.keys(was).every(isExpected)) throw refuse.changedMeanwhile();
}
