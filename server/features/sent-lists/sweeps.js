import { MINUTE } from '#rules/time.js';
import { emptyClosedLists } from './removal.js';

export default async function sentListSweeps(app) {
  app.sweeps.add('entries of closed lists', emptyClosedLists, { every: 10 * MINUTE });
}
