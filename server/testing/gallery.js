import { randomUUID } from 'node:crypto';
import { uploadPhoto } from './files.js';

/** Uploads `count` photos into a professional's gallery, and gives their Media records. */
export async function fillGallery(pro, count) {
  const images = [];
  while (images.length < count) {
    images.push(await uploadPhoto(pro));
    await pro.post('/me/professional/gallery', { mediaId: images.at(-1).id });
  }
  return images;
}

export const buyPlus = (person) =>
  person.post('/entitlements/verify', { receipt: `test-${randomUUID()}`, platform: 'ios' });
