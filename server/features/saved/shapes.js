import { z } from 'zod';
import { id } from '#server/http/shapes.js';
import { quoteShape } from '#server/features/chat/quote-shapes.js';
import { profileShape } from '#server/features/professionals/profiles.js';
import { recommendationShape } from '#server/features/recommendations/shapes.js';

export const savedParams = z.object({ professionalId: id });

export const savedShape = z.object({
  userId: id,
  professionalId: id,
  note: z.string(),
  savedAt: z.date(),
  available: z.boolean(),
  professional: z
    .union([profileShape, profileShape.pick({ id: true, displayName: true, category: true })])
    .nullable()
    .describe('The profile. Unpublished, only its name and category; deleting or blocked, null.'),
  latestQuote: quoteShape.nullable().describe('The last quote that they sent you.'),
  recommendations: z
    .array(recommendationShape)
    .describe('The first few that their profile lists for you, to be read offline.'),
});
