// Runs the test files in TEST_FILES one after another in this process, which so loads the server
// and its indexes once. Each is a suite, so that its hooks stay its own.
import { describe } from 'node:test';
import { pathToFileURL } from 'node:url';

const FILE_TIMEOUT_MS = 10 * 60_000;

for (const file of JSON.parse(process.env.TEST_FILES)) {
  await describe(file, { timeout: FILE_TIMEOUT_MS }, () => import(pathToFileURL(file)));
}
