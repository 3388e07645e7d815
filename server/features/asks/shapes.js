import { z } from 'zod';
import { referredShape } from '#server/core/professional-shapes.js';
import { personShape } from '#server/core/user-shapes.js';
import { cardShape } from '#server/features/discovery/shapes.js';

export const askShape = z.object({
  id: z.string(),
  text: z.string(),
  category: z.string().nullable(),
  author: personShape,
  isOwn: z.boolean(),
  toEveryone: z.boolean(),
  state: z.enum(['open', 'closed']),
  createdAt: z.date(),
  closesAt: z.date(),
  url: z.string().nullable().describe('The link to pass around. Only its author is given it.'),
  answerCount: z.int().describe('Of the answers that you may see.'),
  newAnswerCount: z.int(),
  isNew: z.boolean().describe('It was sent to you, and you have not seen it.'),
  hidden: z.boolean(),
});

export const answerShape = z.object({
  id: z.string(),
  askId: z.string(),
  author: personShape,
  text: z.string(),
  createdAt: z.date(),
  recommendationId: z.string().nullable(),
  referralId: z.string().nullable(),
  professionalId: z.string().nullable(),
  professional: cardShape.nullable(),
  referral: referredShape.nullable(),
  group: z.string().describe('The same for answers that name one professional.'),
  recommended: z.boolean().describe('Verified and from the circle. Otherwise it is passed on.'),
  words: z.string().nullable().describe('The text of what is recommended.'),
  inCircle: z.boolean(),
  joined: z.boolean().describe("Posted later in the ask's category, and not sent as an answer."),
  isNew: z.boolean(),
  thanked: z.boolean(),
});

export const wholeAskShape = askShape.extend({
  to: z.array(personShape).describe('The chosen friends. Only its author is given them.'),
  takesAnswer: z.boolean().describe('It is open, and was sent to you.'),
  answers: z.array(answerShape),
});

export const linkedAskShape = askShape.pick({ id: true, text: true, category: true }).extend({
  authorFirstName: z.string(),
  isOwn: z.boolean(),
  inCircle: z.boolean(),
  wasAsked: z.boolean(),
});

const choiceShape = z.object({
  recommendationId: z.string().nullable(),
  referralId: z.string().nullable(),
  name: z.string(),
  photoUrl: z.string().nullable(),
  category: z.string(),
  verified: z.boolean(),
  matches: z.boolean().describe('It is in the trade that was asked for.'),
  sent: z.boolean(),
});

export const choicesShape = z.object({ items: z.array(choiceShape) });
