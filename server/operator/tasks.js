import { dismissReport, listReports, takeDownReported } from '#server/features/reports/review.js';
import { listMadeUp } from '#server/features/reports/made-up.js';
import {
  deleteSuspendedAccount,
  restoreAccount,
  restoreProfileOf,
  suspendAccount,
  takeDownProfileOf,
} from '#server/features/reports/sanctions.js';
import { importPostcodes } from '#server/features/places/postcodes/store.js';
import { createBackup } from '#server/backup/create.js';

/** What an operator's commands can ask for: `name: async (context, options) => JSON`. */
export const tasks = {
  listReports,
  dismissReport,
  takeDownReported,
  suspendAccount,
  restoreAccount,
  deleteSuspendedAccount,
  takeDownProfileOf,
  restoreProfileOf,
  listMadeUp,
  importPostcodes,
  backup: createBackup,
};
