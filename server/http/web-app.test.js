import assert from 'node:assert/strict';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { removeFolder, scratchFolder } from '#server/testing/scratch.js';
import { startTestServer } from '#server/testing/server.js';

const webRoot = await scratchFolder();
const files = { 'index.html': '<title>Goodword</title>', '_expo/entry-1a2b.js': 'start();' };
await mkdir(join(webRoot, '_expo'));
for (const [name, content] of Object.entries(files)) {
  await writeFile(join(webRoot, name), content);
  await writeFile(join(webRoot, `${name}.gz`), gzipSync(content));
  await writeFile(join(webRoot, `${name}.br`), brotliCompressSync(content));
}
const server = await startTestServer({ settings: { webRoot } });
after(() => Promise.all([server.close(), removeFolder(webRoot)]));

const get = (path, headers) => server.visitor.request('GET', path, undefined, headers);

test('scripts come compressed, and may be kept for a year', async () => {
  for (const encoding of ['br', 'gzip']) {
    const { headers, body } = await get('/app/_expo/entry-1a2b.js', {
      'accept-encoding': encoding,
    });
    assert.equal(String(body), 'start();');
    assert.equal(headers.get('content-encoding'), encoding);
    assert.match(headers.get('content-type'), /javascript/);
    assert.match(headers.get('cache-control'), /max-age=31536000, immutable/);
    assert.match(headers.get('vary'), /accept-encoding/i);
  }
});

test("every screen's address gives the page, which is checked each time", async () => {
  for (const path of ['/', '/app', '/app/pro/pat-plumber?recommend=1']) {
    const { body, headers } = await get(path);
    assert.equal(String(body), files['index.html']);
    assert.match(headers.get('cache-control'), /max-age=0/);
  }
  const unchanged = {
    'if-none-match': (await get('/app/')).headers.get('etag'),
    'cache-control': '',
  };
  assert.equal((await get('/app/', unchanged)).status, 304);
});

test('a missing script, or a path that leaves the build, is refused', async () => {
  for (const path of ['old.js', '..%2f..%2fetc%2fpasswd', '%00', '']) {
    const { status } = await get(`/app/_expo/${path}`);
    assert.ok(status >= 400 && status < 500, `${path}: ${status}`);
  }
});

test('long JSON is compressed too', async () => {
  assert.equal((await get('/openapi.json')).headers.get('content-encoding'), 'gzip');
});

test('without a build the API still answers, and /app says what is missing', async () => {
  await rm(join(webRoot, 'index.html'));
  assert.match((await get('/app/')).body.message, /npm run build/);
  assert.equal((await get('/health')).status, 200);
});
