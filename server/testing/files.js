import { crc32 } from 'node:zlib';
import sharp from 'sharp';

export function pdf(sizeBytes = 200) {
  const bytes = Buffer.alloc(sizeBytes, ' ');
  bytes.write('%PDF-1.4\n');
  return bytes;
}

export const picture = (width = 60, height = 40) =>
  sharp({ create: { width, height, channels: 3, background: '#2563eb' } });

export const heic = () =>
  Buffer.concat([
    Buffer.from([0, 0, 0, 24]),
    Buffer.from('ftypheic\0\0\0\0mif1heic'),
    Buffer.alloc(64),
  ]);

/** The entries of a zip archive, uncompressed: enough for its type to be told. */
export function zip(files) {
  const entries = Object.entries(files).flatMap(([name, content]) => {
    const header = Buffer.alloc(30);
    header.writeUInt32LE(0x04034b50, 0);
    header.writeUInt16LE(20, 4);
    header.writeUInt32LE(crc32(content), 14);
    header.writeUInt32LE(content.length, 18);
    header.writeUInt32LE(content.length, 22);
    header.writeUInt16LE(name.length, 26);
    return [header, Buffer.from(name), Buffer.from(content)];
  });
  return Buffer.concat(entries);
}

export const officeFile = (mime) =>
  zip({ '[Content_Types].xml': `<Types><Override ContentType="${mime}.main+xml"/></Types>` });

export function fileForm(name, bytes, type = 'application/octet-stream') {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type }), name);
  return form;
}

export const upload = (person, name, bytes) => person.post('/media', fileForm(name, bytes));

export const uploadPhoto = async (person) =>
  upload(person, 'photo.jpg', await picture().jpeg().toBuffer());
