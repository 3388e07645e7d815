// `npm test` runs every suite; `npm test -- server browser` runs those named.
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { mobile, succeeds, thrift } from './support/programs.js';
import { buildWebApp, installApp, installServer } from './support/setup.js';
import { filesOf } from './support/test-files.js';

const PROCESS_TIMEOUT_MS = 30 * 60_000;
const { TEST_DATABASE_URL } = process.env;

// No test may reach the data or the mail server of whoever runs it.
for (const name of Object.keys(process.env)) {
  if (/^(DATABASE_URL|DATA_DIR|PORT|HOST|PUBLIC_URL|SMTP_URL)$/.test(name))
    delete process.env[name];
}
process.env.SCRATCH_DATABASE_URL = TEST_DATABASE_URL ?? '';

const sum = (rows, column) => rows.reduce((total, row) => total + row[column], 0);

const readReport = (file) => readFile(file, 'utf8').catch(() => '');

async function runInNode(files, report, env) {
  const ok = await succeeds(
    [
      ...thrift,
      '--disable-warning=MODULE_TYPELESS_PACKAGE_JSON',
      ...['--test-reporter=spec', '--test-reporter-destination=stdout'],
      ...['--test-reporter=tap', `--test-reporter-destination=${report}`],
      'scripts/support/run-together.js',
    ],
    { timeout: PROCESS_TIMEOUT_MS, env: { TEST_FILES: JSON.stringify(files), ...env } },
  );
  const tap = await readReport(report);
  const count = (name) => Number(tap.match(new RegExp(`^# ${name} (\\d+)$`, 'm'))?.[1] ?? 0);
  return { ok, passed: count('pass'), failed: count('fail') + count('cancelled') };
}

async function runInJest(_files, report) {
  const flags = ['--runInBand', '--json', `--outputFile=${report}`];
  const ok = await succeeds([...thrift, 'node_modules/jest/bin/jest.js', ...flags], {
    cwd: mobile,
    timeout: PROCESS_TIMEOUT_MS,
  });
  const { numPassedTests = 0, numFailedTests = 0 } = JSON.parse((await readReport(report)) || '{}');
  return { ok, passed: numPassedTests, failed: numFailedTests };
}

async function prepareBrowser() {
  await buildWebApp();
  (await import('../e2e/support/browser.js')).requireBrowser();
}

// The suites run side by side, the longest first. Each process has to load and warm up anew.
const suites = {
  browser: { processes: 2, prepare: prepareBrowser },
  postgres: {},
  phone: { prepare: installApp, run: runInJest },
  server: { processes: TEST_DATABASE_URL ? 1 : 3, env: { SCRATCH_DATABASE_URL: '' } },
  native: { prepare: installApp },
  rules: { prepare: installApp },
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
for (const name of chosen) await suites[name].prepare?.();
const limit = (await import('p-limit')).default(availableParallelism());
const reports = await mkdtemp(join(tmpdir(), 'goodword-reports-'));

async function runSuite(name) {
  const { processes = 1, run = runInNode, env } = suites[name];
  const parts = await limit.map(Array(processes).keys(), async (part) => {
    const files = filesOf(name).filter((_file, at) => at % processes === part);
    const { ok, passed, failed } = await run(files, join(reports, name + part), env);
    // A process that broke outside any test has failed too.
    return { passed, failed: Math.max(failed, ok && passed > 0 ? 0 : 1) };
  });
  return [name, { passed: sum(parts, 'passed'), failed: sum(parts, 'failed') }];
}

const results = Object.fromEntries(await Promise.all(chosen.map(runSuite)));
await rm(reports, { recursive: true });

const total = (column) => sum(Object.values(results), column);
console.table(results);
if (!TEST_DATABASE_URL)
  console.log("Set TEST_DATABASE_URL to run the server's tests on PostgreSQL.");
console.log(`${total('passed')} passed, ${total('failed')} failed`);
process.exitCode = total('failed') > 0 ? 1 : 0;
