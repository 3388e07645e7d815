import { HOUR } from '#rules/time.js';
import { removeUnattached } from './removal.js';

export default async function mediaSweeps(app) {
  app.sweeps.add('unattached uploads', removeUnattached, { every: HOUR });
}
