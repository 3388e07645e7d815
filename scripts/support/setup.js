// Runs before anything is installed, so it imports nothing but Node's own modules.
import { existsSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { mobile, root, run, thrift } from './programs.js';

// Standard output is left to the command itself: `npm pack` prints a file name there.
const stdio = ['ignore', process.stderr, process.stderr];

const readJson = (file) => (existsSync(file) ? JSON.parse(readFileSync(file)) : null);

function matchesLockFile(folder, dev) {
  const { packages } = readJson(join(folder, 'package-lock.json'));
  return Object.entries(packages)
    .filter(([path, entry]) => path && !entry.optional && !entry.devOptional && (dev || !entry.dev))
    .every(
      ([path, { version }]) => readJson(join(folder, path, 'package.json'))?.version === version,
    );
}

async function install(folder, dev) {
  if (matchesLockFile(folder, dev)) return;
  const npm = process.env.npm_execpath;
  if (!npm) throw new Error('Packages are missing. Run this through npm, which installs them.');
  console.error(`Installing the packages of ${folder}…`);
  // `npm ci` empties node_modules first, which would break a server that runs from it.
  const command = existsSync(join(folder, 'node_modules')) ? ['install', '--no-save'] : ['ci'];
  const flags = [
    '--ignore-scripts',
    '--include=dev',
    '--no-audit',
    '--no-fund',
    '--loglevel=error',
  ];
  // An outer npm, as in `npm install --global` or `npm pack --dry-run`, hands its flags down.
  const undone = ['--no-global', '--no-dry-run', '--package-lock', `--prefix=${folder}`];
  await run([...thrift, npm, ...command, ...flags, ...undone], { cwd: folder, stdio });
}

// Node reads an alias only inside its package, so the app's plain modules reach #rules by a link.
function linkRules() {
  const link = join(mobile, 'rules');
  if (existsSync(link)) return;
  rmSync(link, { force: true });
  symlinkSync(join(root, 'rules'), link, 'junction');
}

/** Without `dev`, missing test and lint tools are no reason to install. */
export async function installServer({ dev = true } = {}) {
  if (dev) linkRules();
  await install(root, dev);
}

export const installApp = () => install(mobile, true);

export async function buildWebApp() {
  await Promise.all([installServer({ dev: false }), installApp()]);
  await run(['scripts/build-web.js'], { stdio });
}
