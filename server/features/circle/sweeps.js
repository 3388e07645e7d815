import { HOUR } from '#rules/time.js';
import { forgetOldLookups } from './lookups.js';

export default async function circleSweeps(app) {
  app.sweeps.add('old look-ups', forgetOldLookups, { every: HOUR });
}
