import { importCycles, scriptsIn } from './support/import-cycles.js';
import { root, succeeds, thrift } from './support/programs.js';
import { installServer } from './support/setup.js';

function hasNoCycle() {
  const cycles = importCycles(
    ['rules', 'server', 'mobile'].flatMap((side) => scriptsIn(root, side)),
  );
  for (const cycle of cycles) console.error(`Imports run in a cycle: ${cycle}`);
  return cycles.length === 0;
}

await installServer();
const fix = process.argv.includes('--fix');
const results = [
  hasNoCycle(),
  await succeeds([
    ...thrift,
    'node_modules/eslint/bin/eslint.js',
    fix ? '--fix' : '--max-warnings=0',
  ]),
  await succeeds([
    ...thrift,
    'node_modules/prettier/bin/prettier.cjs',
    fix ? '-lw' : '--check',
    '.',
  ]),
];
process.exitCode = results.every(Boolean) ? 0 : 1;
