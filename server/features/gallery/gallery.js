import { z } from 'zod';

export const galleryImageShape = z.object({ id: z.string() });

export const ownGalleryFields = {
  tier: z.enum(['free', 'plus']),
  tierExpiresAt: z.date().nullable(),
  gallery: z.array(galleryImageShape),
};

/** The images that others see, for each professional's id. */
export async function visibleGalleries(_context, _professionalIds) {
  return new Map();
}

/** The owner's tier and every image. */
export async function ownGallery(_context, _profile) {
  return { tier: 'free', tierExpiresAt: null, gallery: [] };
}
