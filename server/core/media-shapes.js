import { z } from 'zod';
import { typeOfMime } from '#rules/attachments.js';

export const mediaShape = z.object({
  id: z.string(),
  url: z.string(),
  thumbnailUrl: z.string().nullable(),
  kind: z.enum(['image', 'document']),
  mime: z.string(),
  sizeBytes: z.number(),
  name: z.string(),
  width: z.number().nullable(),
  height: z.number().nullable(),
  uploadedBy: z.string(),
  createdAt: z.date(),
});

export const thumbnailUrl = (id) => `/media/${id}/thumbnail`;

export const presentMedia = (row) => ({
  ...row,
  url: `/media/${row.id}`,
  thumbnailUrl: row.kind === 'image' ? thumbnailUrl(row.id) : null,
});

/** For an image that anyone may see. The name that it was uploaded under could be a client's. */
export const withoutName = (row) => ({
  ...row,
  name: `photo.${typeOfMime(row.mime).extensions[0]}`,
});
