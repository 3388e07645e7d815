import { MINUTE } from '#rules/time.js';
import { mailNotices } from './mailing.js';

export default async function noticeSweeps(app) {
  app.sweeps.add('mail notices', mailNotices, { every: MINUTE });
}
