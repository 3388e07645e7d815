import { z } from 'zod';

// Control characters and halves of a surrogate pair cannot be shown, and some cannot be stored.
const unprintable = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;

// Left open, these turn around whatever the app writes after a text.
const directionControls = /[\u202a-\u202e\u2066-\u2069]/g;

// Zero-width characters, accents and fillers have their uses in a text, but are none by themselves.
const blank = /^[\s\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]+$/u;

const tidy = (typed) =>
  typed
    .replace(/\r\n?/g, '\n')
    .replace(unprintable, '')
    .replace(directionControls, '')
    .replace(blank, '')
    .normalize('NFC')
    .trim();

/** The one length rule: Unicode code points, as the database counts them. */
export const textLength = (typed) => [...tidy(typed)].length;

const bounded = (schema, { min = 0, max }) =>
  schema
    .superRefine((value, check) => {
      const length = textLength(value);
      if (length < min) check.addIssue({ code: 'too_small', origin: 'string', minimum: min });
      if (length > max) check.addIssue({ code: 'too_big', origin: 'string', maximum: max });
    })
    .meta({ minLength: min, maxLength: max });

/** Text that may run over several lines. */
export const text = (bounds) => bounded(z.string().overwrite(tidy), bounds);

/** Text on one line, such as a name. */
export const line = (bounds) =>
  bounded(
    z.string().overwrite((typed) => tidy(typed).replace(/\s+/g, ' ')),
    bounds,
  );
