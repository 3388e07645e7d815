import pLimit from 'p-limit';

/** Returns `(key, work)`, which runs the work of one key in order, and of different keys at once. */
export function oneAtATime() {
  const lines = new Map();
  return async (key, work) => {
    const line = lines.get(key) ?? { inTurn: pLimit(1), length: 0 };
    lines.set(key, line);
    line.length += 1;
    try {
      return await line.inTurn(work);
    } finally {
      if (--line.length === 0) lines.delete(key);
    }
  };
}
