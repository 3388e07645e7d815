import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { legalPages } from '#rules/legal.js';
import { removeFolder, scratchFolder } from '#server/testing/scratch.js';
import { startTestServer } from '#server/testing/server.js';

const LEGAL_DIR = await scratchFolder();
const server = await startTestServer({
  env: { LEGAL_DIR, OPERATOR_NAME: 'Sample & <Co>', CONTACT_EMAIL: 'help@goodword.example' },
});
after(() => Promise.all([server.close(), removeFolder(LEGAL_DIR)]));

const read = async (path) => String(await server.visitor.get(path));

test('each page names the operator and their address, in both languages', async () => {
  for (const name of legalPages) {
    for (const language of ['en', 'de']) {
      const page = await read(`/${name}?lang=${language}`);
      assert.ok(page.includes(`<html lang="${language}">`));
      assert.ok(page.includes('Sample &amp; &lt;Co&gt;'));
      assert.ok(page.includes('href="mailto:help@goodword.example"'));
      assert.doesNotMatch(page, /{{/);
    }
  }
  assert.match(
    await read('/privacy?lang=fr'),
    /within 25 km.*Referrals.*within 30 days\. The messages and files that you sent stay/s,
  );
});

test("the operator's own page replaces ours, in every language that it has none for", async () => {
  await writeFile(join(LEGAL_DIR, 'terms.md'), '\uFEFF# House rules\r\n\r\nAsk {{operator}}.');
  await writeFile(join(LEGAL_DIR, 'contact.de.md'), '# Impressum');
  await server.restart();
  assert.match(await read('/terms?lang=de'), /<title>House rules .*Ask Sample &amp;/s);
  assert.match(await read('/contact?lang=de'), /<h1>Impressum/);
  assert.match(await read('/contact'), /<h1>Contact/);
});
