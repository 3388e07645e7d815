// What the app stores ask of whoever publishes the app and runs its server.
import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';
import { APP_ID } from '#rules/app-links.js';

// The oldest app that this server's API still serves.
const OLDEST_APP = '0.3.0';

const fingerprint = z
  .string()
  .transform((text) => text.toUpperCase().replaceAll(':', ''))
  .refine(
    (hex) => /^[\dA-F]{64}$/.test(hex),
    'must be SHA-256 fingerprints, as keytool prints them',
  )
  .transform((hex) => hex.match(/../g).join(':'));

export const publishingEnvironment = {
  OPERATOR_NAME: z.string().optional().describe('Who runs this server, for the legal pages'),
  CONTACT_EMAIL: z
    .email('must be an e-mail address')
    .optional()
    .describe('Where users can write to you, for the legal pages'),
  LEGAL_DIR: z
    .string()
    .refine((path) => statSync(path, { throwIfNoEntry: false })?.isDirectory(), 'must be a folder')
    .transform((path) => resolve(path))
    .optional()
    .describe('Folder of your own privacy, terms and contact pages'),
  APP_ID: z.string().default(APP_ID).describe(`The phone app's id in the stores (${APP_ID})`),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'must be 10 capital letters or digits')
    .optional()
    .describe('Lets links open the iPhone app'),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(fingerprint))
    .optional()
    .describe("Comma-separated fingerprints of the Android app's keys; lets links open it"),
  OLDEST_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/, 'must be a version, as in 1.2.0')
    .default(OLDEST_APP)
    .describe(`An older app asks to be updated (${OLDEST_APP})`),
};

export const publishingSettings = (given) => ({
  legal: { operator: given.OPERATOR_NAME, contact: given.CONTACT_EMAIL, folder: given.LEGAL_DIR },
  phoneApp: {
    id: given.APP_ID,
    appleTeam: given.APPLE_TEAM_ID,
    androidKeys: given.ANDROID_CERT_SHA256,
    oldestVersion: given.OLDEST_APP_VERSION,
  },
});
