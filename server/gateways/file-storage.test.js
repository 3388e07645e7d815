import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { createFolderStorage } from './file-storage.js';

async function scratchStorage(t) {
  const folder = await mkdtemp(join(tmpdir(), 'goodword-files-'));
  t.after(() => rm(folder, { recursive: true }));
  return { folder, storage: createFolderStorage(folder), incoming: join(folder, 'incoming') };
}

async function keysOf(storage) {
  const keys = [];
  for await (const { key } of storage.list()) keys.push(key);
  return keys.sort();
}

test('stores, lists, reads and removes files, also for another process', async (t) => {
  const { folder, storage } = await scratchStorage(t);
  const other = createFolderStorage(folder);
  assert.deepEqual(await keysOf(storage), []);

  await Promise.all([storage.put('aa1', Buffer.from('one')), other.put('aa2', Buffer.from('two'))]);
  assert.deepEqual(await keysOf(other), ['aa1', 'aa2']);
  assert.equal(await text((await other.read('aa1')).stream), 'one');

  await storage.remove('aa1');
  await storage.remove('aa1');
  assert.equal(await other.read('aa1'), null);
});

test('files that the system puts among ours are not listed', async (t) => {
  const { folder, storage } = await scratchStorage(t);
  await storage.put('aa1', Buffer.from('one'));
  for (const name of ['.nfs000a1', '.DS_Store']) await writeFile(join(folder, 'aa', name), 'x');
  assert.deepEqual(await keysOf(storage), ['aa1']);
});

test('a file is invisible until complete, and a failed one leaves nothing', async (t) => {
  const { storage, incoming } = await scratchStorage(t);
  const source = new PassThrough();
  const writing = storage.put('bb1', source);
  await new Promise((resolve) => source.write(Buffer.alloc(1 << 20), resolve));
  assert.equal(await storage.read('bb1'), null);

  source.destroy(new Error('connection lost'));
  await assert.rejects(writing, /connection lost/);
  assert.deepEqual(await keysOf(storage), []);
  assert.deepEqual(await readdir(incoming), []);
});

test('a spooled file lasts as long as its use, and old drafts are cleared', async (t) => {
  const { storage, incoming } = await scratchStorage(t);
  assert.equal(await storage.spool(Buffer.from('hi'), ({ path }) => readFile(path, 'utf8')), 'hi');

  await writeFile(join(incoming, 'crashed'), 'half');
  await utimes(join(incoming, 'crashed'), 0, 0);
  await writeFile(join(incoming, 'running'), 'half');
  await storage.removeDraftsBefore(new Date(1000));
  assert.deepEqual(await readdir(incoming), ['running']);
});

test('a key cannot name a path', async (t) => {
  const { storage } = await scratchStorage(t);
  await assert.rejects(storage.read('../secret'), /Not a storage key/);
});
