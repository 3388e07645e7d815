import { HOUR } from '#rules/time.js';
import { eraseDueAccounts } from './erasure.js';

export default async function deletionSweeps(app) {
  app.sweeps.add('erasure', eraseDueAccounts, { every: HOUR });
}
