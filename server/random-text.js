import { randomInt } from 'node:crypto';

export const randomText = (alphabet, length) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
