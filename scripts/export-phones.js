// Bundles the app for iOS and Android, which catches what only the web accepts.
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expo, mobile, offlineExpo, run, thrift } from './support/programs.js';
import { installApp, installServer } from './support/setup.js';

await installServer();
await installApp();

const phones = ['ios', 'android'];
const output = join(mobile, 'dist/phones');
// With one worker, what is transformed for one phone serves the other.
const flags = ['--max-workers=1', '--no-bytecode', '--no-minify', `--output-dir=${output}`];
await run([...thrift, expo, 'export', ...phones.map((phone) => `--platform=${phone}`), ...flags], {
  cwd: mobile,
  env: {
    EXPO_PUBLIC_SERVER_URL: process.env.EXPO_PUBLIC_SERVER_URL || 'https://goodword.example',
    GOODWORD_BOTH_PHONES: '1',
    ...offlineExpo,
  },
});

/** Expo would have Hermes optimise the code too, which takes seven times as long. */
function compile(phone) {
  const system = { linux: 'linux64', darwin: 'osx', win32: 'win64' }[process.platform];
  const compiler = join(mobile, `node_modules/hermes-compiler/hermesc/${system}-bin/hermesc`);
  const cwd = join(output, '_expo/static/js', phone);
  const args = ['-O0', '-w', '-emit-binary', '-out', 'entry.hbc', ...readdirSync(cwd)];
  execFileSync(compiler, args, { cwd, stdio: 'inherit' });
}

// On Linux, Hermes's compiler is published for x64 only.
if (process.platform !== 'linux' || process.arch === 'x64') phones.forEach(compile);
