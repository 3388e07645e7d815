import { z } from 'zod';
import { categoryId } from './category.js';
import { parseIdentifier } from '../identifier.js';
import { limits } from '../limits.js';
import { normalizeLink } from '../links.js';
import { needsCountry } from './account.js';
import { problem } from './describe.js';
import { id } from './id.js';
import { serviceName } from './professional.js';
import { line, text, textLength } from './text.js';

const typedContact = line({ max: 500 }).nullable();

const notANumber = problem(
  'That is not a whole phone number. Check its digits.',
  'Das ist keine vollständige Telefonnummer. Prüfe die Ziffern.',
);

/** `{ phone }`, to dial, in E.164, or `{ issue }`. */
function readPhone(typed, region) {
  const parsed = parseIdentifier(typed, region);
  if (parsed.kind === 'phone') return { phone: parsed.written ?? parsed.value };
  return { issue: parsed.problem === 'needsCountry' ? needsCountry : notANumber };
}

function readWebsite(typed) {
  const website = normalizeLink('website', typed);
  if (website) return { website };
  return {
    issue: problem(
      'Enter a web address, such as example.com.',
      'Gib eine Webadresse ein, etwa example.com.',
    ),
  };
}

const needsContact = (field) =>
  problem('Enter a phone number or a website.', 'Gib eine Telefonnummer oder eine Website ein.', [
    field,
  ]);

const fields = {
  name: line({ min: 1, max: limits.displayName }),
  category: categoryId,
  note: text({ max: limits.savedNote }),
  shared: z.boolean(),
  text: text({ max: limits.recommendationText.max }),
  hired: z.boolean(),
};

const seen = (names, shape) => Object.fromEntries(names.map((name) => [name, shape]));

const was = z
  .object({
    ...seen(['name', 'category', 'phone', 'website', 'note', 'text'], z.string().nullable()),
    ...seen(['shared', 'hired'], z.boolean()),
  })
  .partial()
  .describe('What you last saw. If it has changed since, the answer is 409 changed_meanwhile.');

export const referralRemoval = z.object({ was: was.optional() });

/** What an author may change. A field that is left out keeps its value. */
export const referralChanges = z
  .object({
    ...fields,
    phone: typedContact,
    website: typedContact,
    note: fields.note.nullable(),
    text: fields.text.nullable(),
    region: z.string().max(3).nullable().describe('The country of a number without a prefix.'),
    savedAt: z.iso.datetime().describe('When it was made on the device, if not just now.'),
    onlyIfNew: z.boolean().describe('If true, a referral that exists is left as it is.'),
    was,
    copyOf: id.nullable().describe("The friend's referral that this is a copy of."),
  })
  .partial()
  .transform(({ region, ...changes }, check) => {
    for (const [field, read] of Object.entries({ phone: readPhone, website: readWebsite })) {
      if (changes[field] === undefined) continue;
      const { issue, ...found } = changes[field] ? read(changes[field], region) : {};
      if (issue) check.addIssue({ ...issue, path: [field] });
      changes[field] = found[field] ?? null;
    }
    for (const field of ['note', 'text']) if (changes[field] === null) changes[field] = '';
    return changes;
  });

/** Sharing takes what a recommendation takes. */
function checkSharing({ shared, text: words = '', hired }, check) {
  if (!shared) return;
  const { min } = limits.recommendationText;
  if (textLength(words) < min) {
    check.addIssue({ code: 'too_small', origin: 'string', minimum: min, path: ['text'] });
  }
  if (!hired) {
    check.addIssue(
      problem('Confirm that you hired them.', 'Bestätige, dass du sie beauftragt hast.', ['hired']),
    );
  }
}

/** What must hold of a referral once changes are applied to it. */
export const wholeReferral = z
  .looseObject({ name: fields.name, category: fields.category })
  .superRefine(({ phone, website }, check) => {
    if (!phone && !website) check.addIssue(needsContact('phone'));
  })
  .superRefine(checkSharing);

/** One typed field as `{ phone, website }`, of which one is null, or as `{ issue }`. */
export function readContact(typed, region) {
  if (textLength(typed) === 0) return { issue: needsContact('contact') };
  const asPhone = readPhone(typed, region);
  if (asPhone.phone) return { phone: asPhone.phone, website: null };
  if (!/\p{L}/u.test(typed)) return asPhone;
  const { website } = readWebsite(typed);
  return website ? { phone: null, website } : { issue: needsContact('contact') };
}

/** The sheet, which has one field for the number or website, and any `more` fields. */
export const referralForm = (region, more) =>
  z
    .object({ ...fields, ...more, contact: z.string() })
    .superRefine(checkSharing, { when: () => true })
    .superRefine(
      ({ contact }, check) => {
        const { issue } = readContact(contact, region);
        if (issue) check.addIssue({ ...issue, path: ['contact'] });
      },
      { when: () => true },
    )
    .transform(({ contact, ...values }) => ({ ...values, ...readContact(contact, region) }));

export const swapInput = z.object({
  professionalId: id.optional().describe('The claimant whom the author saw. By default the first.'),
});

export const confirmInput = swapInput.extend({
  serviceName,
  text: text(limits.recommendationText).optional().describe("By default the referral's words."),
  hired: z.boolean().optional(),
});
