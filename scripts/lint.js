import { succeeds } from './support/programs.js';
import { installServer } from './support/setup.js';

await installServer();
const fix = process.argv.includes('--fix');
const results = [
  await succeeds(['node_modules/eslint/bin/eslint.js', fix ? '--fix' : '--max-warnings=0']),
  await succeeds(['node_modules/prettier/bin/prettier.cjs', fix ? '-lw' : '--check', '.']),
];
process.exitCode = results.every(Boolean) ? 0 : 1;
