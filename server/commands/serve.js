import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openContext } from '../context.js';
import { readSettings } from '../settings.js';
import { runServer } from './run-server.js';

export async function serve({ test }) {
  const settings = readSettings(test ? 'test' : 'real');
  let afterStop;
  if (test && !process.env.DATA_DIR) {
    settings.dataDir = await mkdtemp(join(tmpdir(), 'goodword-test-'));
    afterStop = () => rm(settings.dataDir, { recursive: true, force: true });
  }
  const lacksAddress = !test && !settings.publicUrl;
  const { url } = await runServer(await openContext(settings), { afterStop });
  if (lacksAddress) console.error(`PUBLIC_URL is not set, so shared links will start with ${url}.`);
}
