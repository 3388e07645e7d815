import { dismissReport, listReports, takeDownReported } from '../features/reports/review.js';
import { createBackup } from '../backup/create.js';

/** What an operator's commands can ask for: `name: async (context, options) => JSON`. */
export const tasks = { listReports, dismissReport, takeDownReported, backup: createBackup };
