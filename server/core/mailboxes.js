import { identifierHash } from './hashes.js';

const GMAIL = ['gmail.com', 'googlemail.com'];

/** The address that mail to this one lands at: without its plus tag, or Gmail's dots. */
export function mailboxOf(address) {
  const [name, domain] = address.split('@');
  const untagged = name.replace(/(.)\+.*/, '$1');
  return GMAIL.includes(domain)
    ? `${untagged.replaceAll('.', '')}@${GMAIL[0]}`
    : `${untagged}@${domain}`;
}

export const mailboxHash = (context, { value }) =>
  identifierHash(context, { value: mailboxOf(value) });
