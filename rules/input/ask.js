import { z } from 'zod';
import { limits } from '../limits.js';
import { categoryId } from './category.js';
import { problem } from './describe.js';
import { id } from './id.js';
import { referralForm } from './referral.js';
import { line, text } from './text.js';

export const askInput = z.object({
  id: id.optional().describe("A UUID of the client's makes it safe to send again."),
  text: text(limits.askText),
  category: categoryId.nullish(),
  to: z
    .array(id)
    .max(limits.connections)
    .nullish()
    .describe(
      'Friends by user id, or the whole circle if left out. With none, only its link works.',
    ),
});

const answerLine = text({ max: limits.answerText });

export const answerLineInput = z.object({ text: answerLine });

/** The sheet that answers with a new referral, and a `line` for the asker. */
export const newAnswerForm = (region) => referralForm(region, { line: answerLine });

export const answerInput = z
  .object({
    recommendationId: id.nullish(),
    referralId: id.nullish(),
    text: answerLine.nullish(),
    code: line({ max: 100 })
      .toLowerCase()
      .optional()
      .describe("The code of the ask's link, from someone it was not sent to. Asks to connect."),
  })
  .refine(
    ({ recommendationId, referralId }) => Boolean(recommendationId) !== Boolean(referralId),
    problem(
      'Choose one recommendation or one referral.',
      'Wähle eine Empfehlung oder einen Eintrag.',
    ),
  );
