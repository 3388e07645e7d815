import { z } from 'zod';
import { personShape } from '#server/core/user-shapes.js';
import { serviceShape } from '#server/core/professional-shapes.js';

export const pinShape = z.object({
  id: z.string(),
  displayName: z.string(),
  category: z.string(),
  otherCategories: z.array(z.string()),
  lat: z.number(),
  lng: z.number(),
  distanceKm: z.number().nullable(),
  trustScore: z.int(),
  circleCount: z.int(),
  localCount: z.int(),
});

export const relationShape = { inCircle: z.boolean(), isLocal: z.boolean(), isViewer: z.boolean() };

export const cardShape = pinShape.extend({
  userId: z.string(),
  slug: z.string(),
  photoUrl: z.string().nullable(),
  workPhotoUrl: z.string().nullable().describe('The gallery’s first upload, on any plan'),
  phone: z.string().nullable().describe('The first phone among the social links, in E.164'),
  areaLabel: z.string(),
  radiusKm: z.number(),
  covers: z.boolean(),
  lowestPrice: serviceShape.extend({ hasDearer: z.boolean() }).nullable(),
  recommenderCount: z.int(),
  recommendedByViewer: z.boolean(),
  recommenders: z.array(personShape.extend(relationShape)),
  excerpt: z.object({ authorId: z.string(), authorName: z.string(), text: z.string() }).nullable(),
});

export const matchShape = z.object({
  source: z.enum(['name', 'category', 'service', 'bio', 'recommendation']),
  text: z.string(),
  authorName: z.string().optional(),
  marks: z
    .array(z.array(z.int()))
    .optional()
    .describe('The start and end of each word found in the text, in UTF-16 units'),
});

export const searchShape = z.object({
  categories: z.array(z.string()).describe('The trades that it lists, best first'),
  narrowedBy: z.array(z.string()).describe('Words that leave out some of the trade'),
  more: z.int().nullable().describe('How many those leave out. Null after the first page.'),
  place: z.object({ label: z.string(), lat: z.number(), lng: z.number() }).nullable(),
  relaxed: z.boolean().describe('Nobody had the words, so the whole trade is listed'),
});
