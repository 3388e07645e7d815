import { z } from 'zod';
import { limits } from '../limits.js';
import { text } from './text.js';

export const reportReasons = ['spam', 'abuse', 'untrue', 'other'];

export const reportInput = z.object({
  kind: z.enum(['message', 'recommendation']),
  targetId: z.guid(),
  reason: z.enum(reportReasons),
  details: text({ max: limits.reportDetails }).default(''),
});
