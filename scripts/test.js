// `npm test` runs every suite; `npm test -- server browser` runs those named.
import { readdirSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { mobile, root, succeeds } from './support/programs.js';
import { buildWebApp, installApp, installServer } from './support/setup.js';

// The same files share a process on every machine, however many of those run at once.
const SHARDS = 4;
const SHARD_TIMEOUT_MS = 20 * 60_000;
const workers = Math.min(availableParallelism(), SHARDS);
// Tests make much short-lived garbage.
const roomyHeap = '--min-semi-space-size=32';
const { TEST_DATABASE_URL } = process.env;

// No test may reach the data or the mail server of whoever runs it.
for (const name of Object.keys(process.env)) {
  if (/^(DATABASE_URL|DATA_DIR|PORT|HOST|PUBLIC_URL|SMTP_URL)$/.test(name))
    delete process.env[name];
}

const testsIn = (folder) =>
  readdirSync(join(root, folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => join(folder, file))
    .sort();

const sum = (rows, column) => rows.reduce((total, row) => total + row[column], 0);

const readReport = (file) => readFile(file, 'utf8').catch(() => '');

async function runShard(files, report, env) {
  const ok = await succeeds(
    [
      roomyHeap,
      // Optimising the embedded database's code costs a short test more than it saves.
      '--wasm-tiering-budget=100000000',
      '--disable-warning=MODULE_TYPELESS_PACKAGE_JSON',
      ...['--test-reporter=spec', '--test-reporter-destination=stdout'],
      ...['--test-reporter=tap', `--test-reporter-destination=${report}`],
      'scripts/support/run-together.js',
    ],
    {
      timeout: SHARD_TIMEOUT_MS,
      env: {
        SCRATCH_DATABASE_URL: TEST_DATABASE_URL ?? '',
        TEST_FILES: JSON.stringify(files),
        ...env,
      },
    },
  );
  const tap = await readReport(report);
  const count = (name) => Number(tap.match(new RegExp(`^# ${name} (\\d+)$`, 'm'))?.[1] ?? 0);
  return { ok, passed: count('pass'), failed: count('fail') + count('cancelled') };
}

async function nodeTests(files, report, env) {
  const { default: pLimit } = await import('p-limit');
  const shards = Array.from({ length: Math.min(SHARDS, files.length) }, (_, shard) =>
    files.filter((_file, at) => at % SHARDS === shard),
  );
  const results = await pLimit(workers).map(shards, (some, at) => runShard(some, report + at, env));
  return {
    ok: results.every(({ ok }) => ok),
    passed: sum(results, 'passed'),
    failed: sum(results, 'failed'),
  };
}

async function phoneTests(report) {
  const flags = [`--maxWorkers=${workers}`, '--json', `--outputFile=${report}`];
  const ok = await succeeds([roomyHeap, 'node_modules/jest/bin/jest.js', ...flags], {
    cwd: mobile,
    env: { SCRATCH_DATABASE_URL: TEST_DATABASE_URL ?? '' },
  });
  const { numPassedTests = 0, numFailedTests = 0 } = JSON.parse((await readReport(report)) || '{}');
  return { ok, passed: numPassedTests, failed: numFailedTests };
}

// Their tests need neither a server nor a screen.
const plainFolders = [
  'rules',
  'scripts',
  ...['assets', 'entities', 'features', 'platform'].map((name) => `mobile/${name}`),
];

// A server test runs on PostgreSQL where there is one, and else on the embedded database. Its name
// can end in the one that it is about, or in `both`.
const serverTests = (kinds) =>
  testsIn('server').filter((file) =>
    kinds.includes(file.match(/\.(\w+)\.test\.js$/)?.[1] ?? 'any'),
  );
const onEmbedded = ['embedded', 'both', ...(TEST_DATABASE_URL ? [] : ['any'])];

const suites = {
  rules: (report) => nodeTests(plainFolders.flatMap(testsIn), report),
  server: (report) => nodeTests(serverTests(onEmbedded), report, { SCRATCH_DATABASE_URL: '' }),
  postgres: (report) => nodeTests(serverTests(['postgres', 'both', 'any']), report),
  async browser(report) {
    await buildWebApp();
    (await import('../e2e/support/browser.js')).requireBrowser();
    return nodeTests(testsIn('e2e'), report);
  },
  async native(report) {
    await installApp();
    return nodeTests(testsIn('mobile/native-config'), report);
  },
  async phone(report) {
    await installApp();
    return phoneTests(report);
  },
};

const available = Object.keys(suites).filter((name) => name !== 'postgres' || TEST_DATABASE_URL);
const chosen = process.argv.length > 2 ? process.argv.slice(2) : available;
if (!chosen.every((name) => available.includes(name))) {
  console.error(
    `The suites are ${Object.keys(suites).join(', ')}. postgres needs TEST_DATABASE_URL.`,
  );
  process.exit(1);
}

await installServer();
const reports = await mkdtemp(join(tmpdir(), 'goodword-reports-'));
const results = {};
for (const name of chosen) {
  console.log(`\n== ${name} ==`);
  const started = Date.now();
  const { ok, passed, failed } = await suites[name](join(reports, name));
  // A suite that broke outside any test has failed too.
  results[name] = {
    passed,
    failed: Math.max(failed, ok && passed > 0 ? 0 : 1),
    seconds: Math.round((Date.now() - started) / 1000),
  };
}
await rm(reports, { recursive: true });

const total = (column) => sum(Object.values(results), column);
console.table(results);
if (!TEST_DATABASE_URL)
  console.log("Set TEST_DATABASE_URL to run the server's tests on PostgreSQL.");
console.log(`${total('passed')} passed, ${total('failed')} failed`);
process.exitCode = total('failed') > 0 ? 1 : 0;
