// Crockford's base 32, which survives being read aloud: it has no I, L, O or U.
export const INVITE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_LENGTH = 10;

const wellFormed = new RegExp(`^[${INVITE_ALPHABET}]{${INVITE_LENGTH}}$`);

/** The code in what was typed or pasted, be it the bare code or the whole invitation; or null. */
export function readInviteCode(typed) {
  const code = (typed.match(/\/invite\/([\w-]+)/)?.[1] ?? typed)
    .toUpperCase()
    .replace(/[\s\p{Pd}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return wellFormed.test(code) ? code : null;
}

export const formatInviteCode = (code) =>
  `${code.slice(0, INVITE_LENGTH / 2)}-${code.slice(INVITE_LENGTH / 2)}`;
