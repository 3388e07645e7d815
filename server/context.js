import { connect } from './database/connect.js';
import { modeOfFolder, openInstallation, refuseOtherMode } from './database/installation.js';
import { openGateways } from './gateways/index.js';
import { createLog } from './log.js';
import { createRealtime } from './realtime.js';

const systemClock = { now: () => new Date() };

/** Everything that a feature works with. Any gateway, the clock or the log can be replaced. */
export async function openContext(settings, replacements = {}) {
  const { log = createLog(settings.logLevel), clock = systemClock, ...replaced } = replacements;
  refuseOtherMode(await modeOfFolder(settings.dataDir), settings.mode);
  const gateways = await openGateways(settings, log, replaced);
  const { db, timedDb, pool, close } = await connect(settings, log);
  const keys = await openInstallation(db, gateways.storage, settings).catch(async (error) => {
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
    clock,
    ...gateways,
    async close() {
      await realtime.close();
      await close();
    },
  };
}
