import { z } from 'zod';
import { limits } from '../limits.js';
import { id } from './id.js';
import { serviceName } from './professional.js';
import { text } from './text.js';

export const recommendationInput = z.object({
  // Made by the author, so that a retry after a lost answer posts no second one.
  id: id.optional(),
  professionalId: id,
  serviceName,
  text: text(limits.recommendationText),
  hired: z.boolean(),
});

export const textCheckInput = recommendationInput.pick({ professionalId: true, text: true });
