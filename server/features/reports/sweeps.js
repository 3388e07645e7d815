import { forgetOrphanedReports } from './review.js';

export default async function reportSweeps(app) {
  app.sweeps.add('reports about what is gone', forgetOrphanedReports);
}
