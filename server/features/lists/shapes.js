import { z } from 'zod';
import { id } from '#server/http/shapes.js';

export const listShape = z.object({
  id,
  name: z.string(),
  createdAt: z.date(),
  itemIds: z.array(z.string()).describe('Ids of saved professionals and of your referrals.'),
});
