import { once } from 'node:events';
import { parentPort, Worker } from 'node:worker_threads';

// A small heap makes the worker collect its garbage as it goes, which keeps the peak low.
const resourceLimits = { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 128 };

/**
 * What a worker script builds from `workerData`. The build neither holds up requests nor leaves
 * its garbage in the server's heap.
 */
export async function buildInBackground(script, workerData, limits = resourceLimits) {
  const worker = new Worker(script, { workerData, resourceLimits: limits, execArgv: [] });
  return (await once(worker, 'message'))[0];
}

/** Returns a function that gives what a worker script builds, starting it on first use. */
export function builtInBackground(script, prepare = (built) => built) {
  let loading;
  return () => {
    loading ??= buildInBackground(script).then(prepare, (error) => {
      loading = undefined;
      throw error;
    });
    return loading;
  };
}

function buffersIn(value) {
  if (value instanceof ArrayBuffer) return [value];
  if (ArrayBuffer.isView(value)) return [value.buffer];
  return typeof value === 'object' ? Object.values(value).flatMap(buffersIn) : [];
}

/** Ends a worker script, handing over its typed arrays without a copy. */
export const sendBuilt = (built) => parentPort.postMessage(built, buffersIn(built));
