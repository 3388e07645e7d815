// Bundles the app for iOS and Android, which catches what only the web accepts.
import { expo, mobile, offlineExpo, run } from './support/programs.js';
import { installApp, installServer } from './support/setup.js';

await installServer();
await installApp();

// Hermes's compiler is published for Linux on x64 only.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
const flags = ['--platform', 'ios', '--platform', 'android', '--output-dir', 'dist/phones'];
await run([expo, 'export', ...flags, ...(hasCompiler ? [] : ['--no-bytecode'])], {
  cwd: mobile,
  env: {
    EXPO_PUBLIC_SERVER_URL: process.env.EXPO_PUBLIC_SERVER_URL || 'https://goodword.example',
    ...offlineExpo,
  },
});
