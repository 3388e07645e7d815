import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { fileTypeFromFile } from 'file-type';
import { claimedType, fileTypes, typeOfMime } from '#rules/attachments.js';
import { isLockedOfficeFile, officeTypeOf } from './office-files.js';

// PDF readers accept the header anywhere in the first kilobyte, and some scanners rely on that.
const HEAD_BYTES = 1024;

// Text files hold no control characters but white space, escape and the DOS end mark.
// eslint-disable-next-line no-control-regex
const BINARY = /[\x00-\x08\x0e-\x19\x1c-\x1f]/;

/** Every other encoding keeps ASCII's control characters, so Latin-1 stands in for them all. */
function encodingOf([first, second]) {
  if ((first === 0xff && second === 0xfe) || (first && second === 0)) return 'utf-16le';
  if ((first === 0xfe && second === 0xff) || (first === 0 && second)) return 'utf-16be';
  return 'latin1';
}

async function isText(path, head) {
  const decoder = new TextDecoder(encodingOf(head));
  for await (const chunk of createReadStream(path)) {
    if (BINARY.test(decoder.decode(chunk, { stream: true }))) return false;
  }
  return true;
}

/** The entry of `fileTypes` that a file's bytes really are, or null. */
export async function judgeFile(path, claim) {
  const claimed = claimedType(claim);
  const head = await buffer(createReadStream(path, { end: HEAD_BYTES - 1 }));

  // Text has no signature, and can start with another type's: "BMW" reads as a bitmap.
  if (claimed === fileTypes.txt && (await isText(path, head))) return fileTypes.txt;

  // A damaged archive makes the detector throw; it is then none of our types.
  const detected = await fileTypeFromFile(path).catch((error) => {
    if (error.syscall) throw error;
  });
  if (detected?.ext === 'zip') return officeTypeOf(path);
  if (detected?.ext === 'cfb') return (await isLockedOfficeFile(path, claimed)) ? claimed : null;
  if (detected) return detected.ext === 'apng' ? fileTypes.png : typeOfMime(detected.mime);
  return claimed === fileTypes.pdf && head.includes('%PDF-') ? fileTypes.pdf : null;
}
