import { z } from 'zod';
import { personShape } from '#server/core/user-shapes.js';
import { mediaShape } from '#server/core/media-shapes.js';
import { quoteShape } from './quote-shapes.js';

export const messageShape = z.object({
  id: z.string(),
  conversationId: z.string(),
  seq: z.number(),
  senderId: z.string(),
  kind: z.enum(['text', 'image', 'document', 'quote', 'decision', 'erased']),
  text: z.string(),
  media: mediaShape.nullable(),
  quote: quoteShape.nullable(),
  createdAt: z.date(),
});

export const conversationShape = z.object({
  id: z.string(),
  seekerId: z.string(),
  professionalId: z.string().nullable(),
  chatChannelId: z.string(),
  lastMessageAt: z.date(),
  role: z.enum(['seeker', 'professional']),
  other: personShape,
  category: z.string().nullable(),
  phone: z.string().nullable().describe('For the seeker: the number on the published profile'),
  // Of the professional's first service, to start a quote with.
  currency: z.string().nullable(),
  closed: z.enum(['blocked', 'deleted', 'unavailable']).nullable(),
  lastMessage: messageShape.nullable(),
  unreadCount: z.number(),
  readSeq: z.number(),
  otherReadSeq: z.number(),
});
