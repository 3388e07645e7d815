import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import yauzl from 'yauzl';
import { fileTypes } from '#rules/attachments.js';

const officeTypes = [fileTypes.docx, fileTypes.xlsx];

// Bounds on the work that a made-up archive can cause.
const MOST_PARTS = 10_000;
const LONGEST_LIST_BYTES = 1024 * 1024;

async function listOfParts(path) {
  const archive = await yauzl.openPromise(path, { autoClose: false });
  try {
    if (archive.entryCount > MOST_PARTS) return '';
    for await (const entry of archive.eachEntry()) {
      if (
        entry.fileName === '[Content_Types].xml' &&
        entry.uncompressedSize <= LONGEST_LIST_BYTES
      ) {
        return await text(await archive.openReadStreamPromise(entry));
      }
    }
    return '';
  } finally {
    archive.close();
  }
}

/**
 * The type of a zip archive, or null. It is read from the archive's directory, since LibreOffice
 * puts the list of parts last, and a reader from the front stops at a large photo.
 */
export async function officeTypeOf(path) {
  const parts = await listOfParts(path).catch((error) => {
    if (error.syscall) throw error;
    return '';
  });
  return officeTypes.find(({ mime }) => parts.includes(`${mime}.main+xml`)) ?? null;
}

const lockedContent = Buffer.from('EncryptedPackage', 'utf16le');

/** A password wraps a document in a compound file, where only its name tells which type it is. */
export async function isLockedOfficeFile(path, claimed) {
  if (!officeTypes.includes(claimed)) return false;
  // The names of its streams lie on 128-byte steps, so none straddles two chunks.
  for await (const chunk of createReadStream(path)) if (chunk.includes(lockedContent)) return true;
  return false;
}
