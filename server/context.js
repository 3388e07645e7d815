import { join } from 'node:path';
import { connect } from './database/connect.js';
import { modeOfFolder, openInstallation, refuseOtherMode } from './database/installation.js';
import { createCodeDelivery } from './gateways/code-delivery.js';
import { createFolderStorage } from './gateways/file-storage.js';
import { createLocalPush } from './gateways/push.js';
import { noReceipts, testReceipts } from './gateways/receipts.js';
import { createLog } from './log.js';
import { createRealtime } from './realtime.js';

const systemClock = { now: () => new Date() };

/** Everything that a feature works with. Any gateway, the clock or the log can be replaced. */
export async function openContext(settings, replacements = {}) {
  const log = replacements.log ?? createLog(settings.logLevel);
  refuseOtherMode(await modeOfFolder(settings.dataDir), settings.mode);
  const { db, timedDb, pool, close } = await connect(settings, log);
  const storage = createFolderStorage(join(settings.dataDir, 'media'));
  const keys = await openInstallation(db, storage, settings).catch(async (error) => {
    await close();
    throw error;
  });
  const realtime = await createRealtime({ log, databaseUrl: settings.databaseUrl });
  return {
    settings,
    log,
    // An operator's command may wait for as long as it takes; a request may not.
    db: settings.asItIs ? db : timedDb,
    patientDb: db,
    pool,
    keys,
    realtime,
    clock: systemClock,
    storage,
    push: createLocalPush({ log, realtime }),
    receipts: settings.mode === 'real' ? noReceipts : testReceipts,
    codeDelivery: createCodeDelivery(settings.smtp),
    ...replacements,
    async close() {
      await realtime.close();
      await close();
    },
  };
}
