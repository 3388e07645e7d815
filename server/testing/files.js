import { crc32 } from 'node:zlib';
import sharp from 'sharp';

export function pdf(sizeBytes = 200) {
  const bytes = Buffer.alloc(sizeBytes, ' ');
  bytes.write('%PDF-1.4\n');
  return bytes;
}

export const picture = (width = 60, height = 40) =>
  sharp({ create: { width, height, channels: 3, background: '#2563eb' } });

/** A small JPEG or PNG whose header gives another size, which is far cheaper than making one. */
export function claimingSize(image, width, height) {
  const bytes = Buffer.from(image);
  if (bytes[0] === 0xff) {
    const frame = bytes.findIndex(
      (byte, at) => byte === 0xff && /^c[02]$/.test(bytes[at + 1].toString(16)),
    );
    bytes.writeUInt16BE(height, frame + 5);
    bytes.writeUInt16BE(width, frame + 7);
  } else {
    bytes.writeUInt32BE(width, 16);
    bytes.writeUInt32BE(height, 20);
    bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
  }
  return bytes;
}

export const heic = () =>
  Buffer.concat([
    Buffer.from([0, 0, 0, 24]),
    Buffer.from('ftypheic\0\0\0\0mif1heic'),
    Buffer.alloc(64),
  ]);

const littleEndian = (bytes, value) => {
  const field = Buffer.alloc(bytes);
  field.writeUIntLE(value, 0, bytes);
  return field;
};
const u16 = (...values) => values.map((value) => littleEndian(2, value));
const u32 = (...values) => values.map((value) => littleEndian(4, value));

/** An uncompressed zip archive, streamed as LibreOffice writes it: sizes follow each entry. */
export function zip(files) {
  const [entries, directory] = [[], []];
  for (const [path, text] of Object.entries(files)) {
    const [name, content] = [Buffer.from(path), Buffer.from(text)];
    const format = u16(20, 8, 0, 0, 0);
    const sizes = u32(crc32(content), content.length, content.length);
    const offset = Buffer.concat(entries).length;
    entries.push(...u32(0x04034b50), ...format, ...u32(0, 0, 0), ...u16(name.length, 0), name);
    entries.push(content, ...u32(0x08074b50), ...sizes);
    directory.push(...u32(0x02014b50), ...u16(20), ...format, ...sizes);
    directory.push(...u16(name.length, 0, 0, 0, 0), ...u32(0, offset), name);
  }
  const [body, index] = [Buffer.concat(entries), Buffer.concat(directory)];
  const count = Object.keys(files).length;
  const end = [...u32(0x06054b50), ...u16(0, 0, count, count), ...u32(index.length, body.length)];
  return Buffer.concat([body, index, ...end, ...u16(0)]);
}

export const officeFile = (mime, parts) =>
  zip({
    ...parts,
    '[Content_Types].xml': `<Types><Override ContentType="${mime}.main+xml"/></Types>`,
  });

/** The outline of a compound file that holds one stream, as older and locked Office files do. */
export function compoundFile(streamName) {
  const bytes = Buffer.alloc(1536);
  bytes.write('d0cf11e0a1b11ae1', 'hex');
  bytes.write('Root Entry', 1024, 'utf16le');
  bytes.write(streamName, 1152, 'utf16le');
  return bytes;
}

export function fileForm(name, bytes, type = 'application/octet-stream') {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type }), name);
  return form;
}

export const upload = (person, name, bytes) => person.post('/media', fileForm(name, bytes));

export const uploadPhoto = async (person) =>
  upload(person, 'photo.jpg', await picture().jpeg().toBuffer());
