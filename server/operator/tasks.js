import { dismissReport, listReports, takeDownReported } from '#server/features/reports/review.js';
import { listMadeUp } from '#server/features/reports/made-up.js';
import {
  restoreAccount,
  restoreProfileOf,
  suspendAccount,
  takeDownProfileOf,
} from '#server/features/reports/sanctions.js';
import { createBackup } from '#server/backup/create.js';

/** What an operator's commands can ask for: `name: async (context, options) => JSON`. */
export const tasks = {
  listReports,
  dismissReport,
  takeDownReported,
  suspendAccount,
  restoreAccount,
  takeDownProfileOf,
  restoreProfileOf,
  listMadeUp,
  backup: createBackup,
};
