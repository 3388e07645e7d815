import { dismissReport, listReports, takeDownReported } from '#server/features/reports/review.js';
import { createBackup } from '#server/backup/create.js';

/** What an operator's commands can ask for: `name: async (context, options) => JSON`. */
export const tasks = { listReports, dismissReport, takeDownReported, backup: createBackup };
