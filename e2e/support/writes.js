import assert from 'node:assert/strict';
import { eventually } from '#server/testing/wait.js';
import { button, doubleTap } from './controls.js';

const ID = /[\da-f-]{36}/g;
const unasked = /devices|refresh|check|socket\.io/;

/** `tap(control, ...writes)` double-taps, then holds that just these writes were added. */
export function countingWrites(page) {
  const [answered, expected] = [[], []];
  let started = 0;
  const isWrite = (request) => request.method() !== 'GET' && !unasked.test(request.url());
  page.on('request', (request) => (started += isWrite(request)));
  page.on('response', (response) => {
    const request = response.request();
    const path = new URL(request.url()).pathname.replace(ID, ':id');
    if (isWrite(request)) answered.push(`${request.method()} ${path}${response.ok() ? '' : '!'}`);
  });
  async function wrote(...writes) {
    expected.push(...writes);
    await eventually(async () =>
      assert.deepEqual([answered, started], [expected, expected.length]),
    );
  }
  async function tap(control, ...writes) {
    await doubleTap(typeof control === 'string' ? button(page, control) : control);
    await wrote(...writes);
  }
  return { page, tap, wrote };
}
