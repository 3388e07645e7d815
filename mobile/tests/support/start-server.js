const { spawn } = require('node:child_process');
const path = require('node:path');

const root = path.join(__dirname, '../../..');

/** Starts one real server, which every test file on both presets shares. */
module.exports = async () => {
  const { migratedData } = require(path.join(root, 'server/testing/scratch.js'));
  const data = await migratedData();
  const { DATABASE_URL: _, ...inherited } = process.env;
  const child = spawn(process.execPath, [path.join(root, 'server/cli.js'), 'serve', '--test'], {
    env: { ...inherited, ...data.env, PORT: '0', LOG_LEVEL: 'error' },
    stdio: ['ignore', 'inherit', 'pipe'],
  });
  globalThis.testServer = { child, data };

  process.env.TEST_SERVER_URL = await new Promise((resolve, reject) => {
    let output = '';
    child.stderr.on('data', (text) => {
      output += text;
      const url = output.match(/listening at (http\S+)\s/)?.[1];
      if (url) resolve(url);
    });
    child.on('exit', () => reject(new Error(`The test server stopped.\n${output}`)));
  });
};
