import { z } from 'zod';
import { limits } from '../limits.js';
import { problem } from './describe.js';
import { id } from './id.js';
import { text } from './text.js';

export const MAX_SEQ = 2 ** 31 - 1;

export const conversationInput = z.object({ professionalId: id });

const messageText = text({ max: limits.message });

/** `id` is made by the sender, so that the server knows a message that comes twice. */
export const messageInput = z
  .object({ id, text: messageText.default(''), mediaId: id.nullish() })
  .refine(
    (message) => message.text !== '' || Boolean(message.mediaId),
    problem(
      'Write a message or attach a file.',
      'Schreibe eine Nachricht oder hänge eine Datei an.',
      ['text'],
    ),
  );

export const addressedMessageInput = messageInput.safeExtend({ conversationId: id });

/** Without `seq`, everything so far counts as read. */
export const readInput = z.object({
  conversationId: id,
  seq: z.int().min(0).max(MAX_SEQ).default(MAX_SEQ),
});
