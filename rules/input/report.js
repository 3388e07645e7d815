import { z } from 'zod';
import { limits } from '../limits.js';
import { id } from './id.js';
import { text } from './text.js';

export const reportKinds = [
  'message',
  'recommendation',
  'referral',
  'ask',
  'answer',
  'list',
  'profile',
  'photo',
  'person',
];

export const reportReasons = ['spam', 'abuse', 'untrue', 'other'];

export const reportInput = z.object({
  kind: z.enum(reportKinds),
  targetId: id,
  reason: z.enum(reportReasons),
  details: text({ max: limits.reportDetails }).default(''),
});
