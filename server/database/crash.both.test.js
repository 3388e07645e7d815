import assert from 'node:assert/strict';
import { test } from 'node:test';
import { crashDrill } from '#server/testing/crash-drill.js';
import { scratchData } from '#server/testing/scratch.js';

test('after kill -9 during writes, every acknowledged write is there', async (t) => {
  const { env, remove } = await scratchData();
  t.after(remove);
  assert.ok((await crashDrill({ env, kills: 2 })) >= 12);
});
