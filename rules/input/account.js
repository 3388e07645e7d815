import { z } from 'zod';
import { withWesternDigits } from '../digits.js';
import { parseIdentifier } from '../identifier.js';
import { limits } from '../limits.js';
import { problem } from './describe.js';
import { bothOrNeither, latitude, longitude } from './point.js';
import { line } from './text.js';

const problems = {
  needsCountry: [
    'Add the country code, as in +44 7400 123456, or check the number.',
    'Ergänze die Ländervorwahl, etwa +49 151 23456789, oder prüfe die Nummer.',
  ],
  identifier: [
    'Enter a phone number or an e-mail address.',
    'Gib eine Telefonnummer oder eine E-Mail-Adresse ein.',
  ],
  phone: ['Enter a phone number.', 'Gib eine Telefonnummer ein.'],
  email: ['Enter an e-mail address.', 'Gib eine E-Mail-Adresse ein.'],
};

export const needsCountry = problem(...problems.needsCountry);

/** An object whose `field` ('identifier', 'phone' or 'email') is read into `{ kind, value }`. */
export const withIdentifier = (field, others = {}) =>
  z
    .object({ [field]: z.string().max(320), region: z.string().max(3).nullish(), ...others })
    .transform(({ region, ...input }, check) => {
      const parsed = parseIdentifier(input[field], region);
      if (parsed.problem || (field !== 'identifier' && parsed.kind !== field)) {
        const cause = field !== 'email' && problems[parsed.problem];
        check.addIssue(problem(...(cause || problems[field]), [field]));
      }
      return { ...input, [field]: parsed };
    });

const oneTimeCode = z
  .string()
  .overwrite((typed) => withWesternDigits(typed).replace(/[\s-]/g, ''))
  .refine((code) => /^\d{6}$/.test(code), problem('Enter the 6 digits.', 'Gib die 6 Ziffern ein.'));

export const codeInput = z.object({ code: oneTimeCode });
export const requestCodeInput = withIdentifier('identifier');
export const verifyCodeInput = withIdentifier('identifier', { code: oneTimeCode });
export const requestPhoneCodeInput = withIdentifier('phone');
export const verifyPhoneInput = withIdentifier('phone', { code: oneTimeCode });
export const noticeAddressInput = withIdentifier('email');
export const verifyNoticeAddressInput = withIdentifier('email', { code: oneTimeCode });

const displayName = line({ min: 1, max: limits.displayName });
export const nameInput = z.object({ displayName });

export const notificationKinds = ['messages', 'quotes', 'connections', 'recommendations', 'asks'];

export const notificationSwitches = z.object(
  Object.fromEntries(notificationKinds.map((kind) => [kind, z.boolean()])),
);

export const accountChanges = z
  .object({
    displayName,
    photoId: z.guid().nullable(),
    homeLat: latitude,
    homeLng: longitude,
    homeLabel: line({ max: limits.placeLabel }),
    findableByPhone: z.boolean(),
    notifications: notificationSwitches.partial(),
  })
  .partial()
  .superRefine(bothOrNeither('homeLat', 'homeLng'));
