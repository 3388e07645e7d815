// Runs the test files in TEST_FILES one after another in this process, which so loads the server
// and its indexes once. Each is a suite, so that its hooks stay its own.
import asyncHooks from 'node:async_hooks';
import { pathToFileURL } from 'node:url';

const FILE_TIMEOUT_MS = 10 * 60_000;

// node:test follows every promise, the server's too, to tell which suite declares a test. That is
// slow, and needed only while a file loads. An uncaught error fails the run either way.
const { createHook } = asyncHooks;
let tracking;
asyncHooks.createHook = (callbacks) => (tracking = createHook(callbacks));
const { describe } = await import('node:test');
asyncHooks.createHook = createHook;

for (const file of JSON.parse(process.env.TEST_FILES)) {
  tracking?.enable();
  await describe(file, { timeout: FILE_TIMEOUT_MS }, async () => {
    await import(pathToFileURL(file));
    tracking?.disable();
  });
}
