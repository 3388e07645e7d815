import { z } from 'zod';
import { readInviteCode } from '../invite-code.js';
import { limits } from '../limits.js';
import { withIdentifier } from './account.js';
import { problem } from './describe.js';
import { id } from './id.js';

export const personInput = z.object({ userId: id });

export const lookupInput = withIdentifier('identifier');

export const inviteInput = z.object({
  code: z.string().transform((typed, check) => {
    const code = readInviteCode(typed);
    if (!code) {
      check.addIssue(
        problem(
          'An invite code has 10 letters and digits.',
          'Ein Einladungscode hat 10 Buchstaben und Ziffern.',
        ),
      );
    }
    return code;
  }),
});

/** Each is the SHA-256, in hex, of a number in E.164. */
export const contactsInput = z.object({
  hashes: z.array(z.hash('sha256').toLowerCase()).max(limits.contactsPerMatch),
});
