import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { describeSchema, schemaFile } from '#server/testing/schema.js';

test('schema.sql is what the migrations make (if not, run "npm run schema")', async () => {
  assert.equal(await readFile(schemaFile, 'utf8'), await describeSchema());
});
