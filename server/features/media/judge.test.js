import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { fileTypes } from '#rules/attachments.js';
import { compoundFile, fileForm, officeFile, picture } from '#server/testing/files.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(() => server.close());
const user = await server.signUp();

async function outcome(name, bytes) {
  const { body } = await user.request('POST', '/media', fileForm(name, bytes));
  return body.mime ?? body.code;
}

for (const type of ['docx', 'xlsx']) {
  const { mime } = fileTypes[type];

  test(`a ${type} with a large photo ahead of its list of parts is accepted`, async () => {
    const file = officeFile(mime, { 'media/image1.jpg': Buffer.alloc(3_000_000, 1) });
    assert.equal(await outcome(`report.${type}`, file), mime);
  });

  test(`a ${type} with a password is accepted, and an older format under its name is not`, async () => {
    assert.equal(await outcome(`locked.${type}`, compoundFile('EncryptedPackage')), mime);
    assert.equal(await outcome(`old.${type}`, compoundFile('Workbook')), 'file_type_unsupported');
  });
}

test('a locked file of another type, and half a document, are refused', async () => {
  const half = officeFile(fileTypes.docx.mime).subarray(0, 100);
  assert.equal(await outcome('half.docx', half), 'file_type_unsupported');
  assert.equal(await outcome('a.pptx', compoundFile('EncryptedPackage')), 'file_type_unsupported');
});

test('a JPEG that lacks its end mark is accepted, and one that lacks rows is not', async () => {
  for (const progressive of [false, true]) {
    const jpeg = await picture(1200, 800).jpeg({ progressive }).toBuffer();
    assert.equal(await outcome('a.jpg', jpeg.subarray(0, -2)), 'image/jpeg');
    assert.equal(await outcome('b.jpg', jpeg.subarray(0, -1)), 'image/jpeg');
  }
  const jpeg = await picture(1200, 800).jpeg().toBuffer();
  assert.equal(await outcome('c.jpg', jpeg.subarray(0, jpeg.length / 2)), 'image_damaged');
});
