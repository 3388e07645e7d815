import { createHash, createHmac } from 'node:crypto';

export const sha256 = (text) => createHash('sha256').update(text).digest('hex');

export const keyedHash = ({ keys }, text) =>
  createHmac('sha256', keys.hashing).update(text).digest('hex');

/**
 * All that is kept of a phone number or e-mail address. The inner hash is the one that the app
 * makes of its contacts, so `keyedHash` of a contact's hash finds the same person.
 */
export const identifierHash = (context, { value }) => keyedHash(context, sha256(value));

export const hashColumn = { email: 'emailHash', phone: 'phoneHash' };
