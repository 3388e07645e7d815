import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { attachmentProblem, claimedType, fileTypes, safeFileName } from './attachments.js';
import { limits } from './limits.js';

test('a file claims its type by name first, then by what the picker reports', () => {
  assert.equal(claimedType({ name: 'IMG.JPG' }), fileTypes.jpeg);
  assert.equal(claimedType({ name: 'offer.docx', mime: 'application/zip' }), fileTypes.docx);
  assert.equal(claimedType({ name: 'Scan 12.03.2026', mime: 'application/pdf' }), fileTypes.pdf);
  assert.equal(claimedType({ name: 'notes', mime: 'text/plain' }), fileTypes.txt);
  assert.equal(claimedType({ name: 'run.sh', mime: 'text/plain' }), null);
  assert.equal(claimedType({ name: 'clip.gif', mime: 'image/gif' }), null);
  assert.equal(claimedType({ name: 'pdf' }), null);
});

test('size limits are inclusive and differ by kind', () => {
  assert.equal(attachmentProblem(fileTypes.png, limits.imageBytes), null);
  assert.equal(attachmentProblem(fileTypes.png, limits.imageBytes + 1), 'imageTooLarge');
  assert.equal(attachmentProblem(fileTypes.pdf, limits.documentBytes), null);
  assert.equal(attachmentProblem(fileTypes.pdf, limits.documentBytes + 1), 'documentTooLarge');
  assert.equal(attachmentProblem(fileTypes.txt, 0), 'fileEmpty');
  assert.equal(attachmentProblem(null, 1), 'fileTypeUnsupported');
});

test('a name is kept, unless it is unsafe or lies about the type', () => {
  assert.equal(safeFileName('Orçamento 1.pdf', fileTypes.pdf), 'Orçamento 1.pdf');
  assert.equal(safeFileName('IMG.JPG', fileTypes.jpeg), 'IMG.JPG');
  assert.equal(safeFileName('shot.jpg', fileTypes.png), 'shot.png');
  assert.equal(safeFileName('Scan 12.03.2026', fileTypes.pdf), 'Scan 12.03.2026.pdf');
  assert.equal(safeFileName('setup.exe', fileTypes.pdf), 'setup.exe.pdf');
  assert.equal(safeFileName('C:\\Users\\ana\\..\\bill.pdf', fileTypes.pdf), 'bill.pdf');
  assert.equal(safeFileName('', fileTypes.txt), 'file.txt');
});

test('any name becomes one that a file system takes, with the right type', () => {
  const names = fc.string({ unit: 'binary', maxLength: 400, size: 'max' });
  fc.assert(
    fc.property(names, fc.constantFrom(...Object.values(fileTypes)), (name, type) => {
      const safe = safeFileName(name, type);
      assert.equal(claimedType({ name: safe }), type);
      assert.doesNotMatch(safe, /[/\\\p{Cc}]/u);
      assert.ok(Buffer.byteLength(safe) <= 255);
    }),
    { seed: 6 },
  );
});
