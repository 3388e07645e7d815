import { resolve } from 'node:path';
import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';
import { SECOND } from '#rules/time.js';
import { parseIdentifier } from '#rules/identifier.js';
import { OperatorError } from '#server/operator-error.js';

export const gatewayEnvironment = {
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' })
    .optional()
    .describe('Your mail server. With neither this nor SMS_URL, codes are printed to the console'),
  MAIL_FROM: z.string().optional().describe('Sender of those mails; needed with SMTP_URL'),
  SMS_URL: z
    .url({ protocol: /^https?$/, error: 'must start with http:// or https://' })
    .optional()
    .describe('Your text gateway, which is sent { to, text } as JSON and answers 2xx'),
  SMS_COUNTRIES: z
    .string()
    .transform((list) => list.toUpperCase().match(/[^\s,]+/g) ?? [])
    .refine(
      (list) => list.length > 0 && list.every((country) => isSupportedCountry(country)),
      'must be two-letter country codes, as in GB,IE',
    )
    .optional()
    .describe('Comma-separated countries that texts may go to (all)'),
  SMS_DAILY_LIMIT: z.coerce
    .number()
    .int()
    .min(1)
    .default(1000)
    .describe('Most texts in 24 hours, of which one address may cause a tenth (1000)'),
  GATEWAYS_MODULE: z
    .string()
    .optional()
    .describe('Your JavaScript file that replaces codes, mail, push, receipts or storage'),
  REVIEWER_ID: z
    .string()
    .transform((typed) => parseIdentifier(typed))
    .refine(({ problem }) => !problem, 'must be an e-mail address, or a number that starts with +')
    .optional()
    .describe("Phone number or e-mail address that a store's reviewers sign in with (none)"),
  REVIEWER_CODE: z
    .string()
    .regex(/^\d{6}$/, 'must be 6 digits')
    .refine((code) => !/^(.)\1+$|^123456$/.test(code), 'must be hard to guess')
    .optional()
    .describe('The 6 digits that always sign that reviewer in'),
};

const needs = [
  ['SMTP_URL', 'MAIL_FROM'],
  ['REVIEWER_ID', 'REVIEWER_CODE'],
  ['REVIEWER_CODE', 'REVIEWER_ID'],
];

// Left to itself, a client sends its password in the clear to whoever says that there is no TLS.
function requiresTls({ hostname, searchParams }, isLoopback) {
  const stated = searchParams.get('requireTLS');
  return stated ? stated !== 'false' : !isLoopback(hostname);
}

/** Only a real server sends anything, or runs the operator's code. */
export function gatewaySettings(mode, given, isLoopback) {
  for (const [name, other] of needs) {
    if (given[name] && !given[other]) throw new OperatorError(`${name} needs ${other} too.`);
  }
  const real = mode === 'real' ? given : {};
  return {
    // The app waits 15 seconds for an answer.
    sendDeadline: 10 * SECOND,
    smtp: real.SMTP_URL && {
      url: real.SMTP_URL,
      from: real.MAIL_FROM,
      requireTLS: requiresTls(new URL(real.SMTP_URL), isLoopback),
    },
    sms: { url: real.SMS_URL, countries: real.SMS_COUNTRIES, perDay: given.SMS_DAILY_LIMIT },
    gatewaysModule: real.GATEWAYS_MODULE && resolve(real.GATEWAYS_MODULE),
    reviewer: real.REVIEWER_ID && { identifier: real.REVIEWER_ID, code: real.REVIEWER_CODE },
  };
}
