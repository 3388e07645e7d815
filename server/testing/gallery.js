import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const plainPicture = (background = 'teal') =>
  sharp({ create: { width: 48, height: 36, channels: 3, background } })
    .png()
    .toBuffer();

export async function upload(person, bytes, name = 'work.png') {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  return person.post('/media', form);
}

/** Uploads `count` pictures into a professional's gallery, and gives their Media records. */
export async function fillGallery(pro, count) {
  const picture = await plainPicture();
  const images = [];
  while (images.length < count) {
    images.push(await upload(pro, picture));
    await pro.post('/me/professional/gallery', { mediaId: images.at(-1).id });
  }
  return images;
}

export const buyPlus = (person) =>
  person.post('/entitlements/verify', { receipt: `test-${randomUUID()}`, platform: 'ios' });
