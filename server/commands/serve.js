import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openContext } from '#server/context.js';
import { strandedAccounts } from '#server/features/auth/stranded.js';
import { lacksUploads } from '#server/features/media/folder-check.js';
import { readSettings } from '#server/settings.js';
import { runServer } from './run-server.js';

export async function serve({ test }) {
  const settings = readSettings(test ? 'test' : 'real');
  let afterStop;
  if (test && !process.env.DATA_DIR) {
    settings.dataDir = await mkdtemp(join(tmpdir(), 'goodword-test-'));
    afterStop = () => rm(settings.dataDir, { recursive: true, force: true });
  }
  const lacksAddress = !test && !settings.publicUrl;
  const context = await openContext(settings);
  if (await lacksUploads(context)) {
    console.error(
      `Uploaded files are missing from ${settings.dataDir}. ` +
        'Every process on one database needs the same DATA_DIR.',
    );
  }
  for (const warning of await strandedAccounts(context)) console.error(warning);
  const { url } = await runServer(context, { afterStop });
  if (lacksAddress) console.error(`PUBLIC_URL is not set, so shared links will start with ${url}.`);
}
