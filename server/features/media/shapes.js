import { z } from 'zod';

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

export const presentMedia = (row) => ({
  ...row,
  url: `/media/${row.id}`,
  thumbnailUrl: row.kind === 'image' ? `/media/${row.id}/thumbnail` : null,
});
