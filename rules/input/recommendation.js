import { z } from 'zod';
import { limits } from '../limits.js';
import { serviceName } from './professional.js';
import { text } from './text.js';

export const recommendationInput = z.object({
  professionalId: z.guid().toLowerCase(),
  serviceName,
  text: text(limits.recommendationText),
  hired: z.boolean(),
});
