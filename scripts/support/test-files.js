import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './programs.js';

const NOT_OURS = /^(node_modules|dist|ios|android)$/;

const testsIn = (folder) =>
  readdirSync(join(root, folder), { withFileTypes: true }).flatMap((entry) => {
    const path = `${folder}/${entry.name}`;
    if (entry.isDirectory()) return NOT_OURS.test(entry.name) ? [] : testsIn(path);
    return /\.test\.jsx?$/.test(path) ? path : [];
  });

/** The files of a suite. The first pattern that a file fits names its suites, and the last fits all. */
export function filesOf(suite) {
  const claims = [
    [/^server\/.*\.embedded\.test\.js$/, 'server'],
    [/^server\/.*\.postgres\.test\.js$/, 'postgres'],
    [/^server\/.*\.both\.test\.js$/, 'server', 'postgres'],
    [/^server\//, process.env.TEST_DATABASE_URL ? 'postgres' : 'server'],
    [/^e2e\//, 'browser'],
    [/^mobile\/native-config\//, 'native'],
    [/^mobile\/tests\//, 'phone'],
    [/./, 'rules'],
  ];
  return ['bench', 'e2e', 'mobile', 'rules', 'scripts', 'server']
    .flatMap(testsIn)
    .filter((file) => claims.find(([pattern]) => pattern.test(file)).includes(suite))
    .sort();
}
