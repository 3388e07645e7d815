import { verification } from './verification.js';

export default async function referralSweeps(app) {
  app.sweeps.add('pending referrals', verification.sweep);
}
