// `npm test` runs every suite; `npm test -- server browser` runs those named.
import { readdirSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { mobile, root, succeeds } from './support/programs.js';
import { buildWebApp, installApp, installServer } from './support/setup.js';

const FILE_TIMEOUT_MS = 5 * 60_000;
const workers = Math.min(availableParallelism(), 4);
const { TEST_DATABASE_URL } = process.env;

// No test may reach the data or the mail server of whoever runs it.
for (const name of Object.keys(process.env)) {
  if (/^(DATABASE_URL|DATA_DIR|PORT|HOST|PUBLIC_URL|SMTP_URL)$/.test(name))
    delete process.env[name];
}

const testsIn = (folder) =>
  readdirSync(join(root, folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => join(folder, file));

const readReport = (file) => readFile(file, 'utf8').catch(() => '');

async function nodeTests(files, report, env) {
  const ok = await succeeds(
    [
      // Optimising the embedded database's code costs a short test more than it saves.
      '--wasm-tiering-budget=100000000',
      '--disable-warning=MODULE_TYPELESS_PACKAGE_JSON',
      ...['--test', `--test-concurrency=${workers}`, `--test-timeout=${FILE_TIMEOUT_MS}`],
      ...['--test-reporter=spec', '--test-reporter-destination=stdout'],
      ...['--test-reporter=tap', `--test-reporter-destination=${report}`],
      ...files,
    ],
    { env: { SCRATCH_DATABASE_URL: TEST_DATABASE_URL ?? '', ...env } },
  );
  const tap = await readReport(report);
  const count = (name) => Number(tap.match(new RegExp(`^# ${name} (\\d+)$`, 'm'))?.[1] ?? 0);
  return { ok, passed: count('pass'), failed: count('fail') + count('cancelled') };
}

async function phoneTests(report) {
  const flags = [`--maxWorkers=${workers}`, '--json', `--outputFile=${report}`];
  const ok = await succeeds(['node_modules/jest/bin/jest.js', ...flags], { cwd: mobile });
  const { numPassedTests = 0, numFailedTests = 0 } = JSON.parse((await readReport(report)) || '{}');
  return { ok, passed: numPassedTests, failed: numFailedTests };
}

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
  // These need neither a server nor a screen, so they share one process.
  rules: (report) =>
    nodeTests(['scripts/support/run-together.js'], report, {
      TEST_FILES: JSON.stringify(plainFolders.flatMap(testsIn)),
    }),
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

const total = (column) => Object.values(results).reduce((sum, row) => sum + row[column], 0);
console.table(results);
if (!TEST_DATABASE_URL)
  console.log("Set TEST_DATABASE_URL to run the server's tests on PostgreSQL.");
console.log(`${total('passed')} passed, ${total('failed')} failed`);
process.exitCode = total('failed') > 0 ? 1 : 0;
