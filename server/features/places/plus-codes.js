import plusCodes from 'pluscodes';

const DIGIT = '[2-9CFGHJMPQRVWX]';
const PLUS_CODE = new RegExp(
  `(?<![\\w+])((?:${DIGIT}{2}){2,4})(\\+${DIGIT}{2})${DIGIT}{0,5}(?![\\w+])`,
  'i',
);

/**
 * The plus code in a text, as `{ rest, isShort, pointNear }`, or null. A short one, such as
 * "6P22+22 Ismaning", repeats every degree or so, and means the spot nearest to its town.
 */
export function takePlusCode(text) {
  const found = PLUS_CODE.exec(text);
  if (!found) return null;
  // Two digits after the plus are exact to 14 m, and `expand` miscounts with more.
  const code = (found[1] + found[2]).toUpperCase();
  const isShort = found[1].length < 8;
  function pointNear(town) {
    const full = isShort
      ? plusCodes.expand(code, { latitude: town.lat, longitude: town.lng })
      : code;
    const { latitude, longitude } = plusCodes.decode(full) ?? {};
    return { lat: latitude, lng: longitude };
  }
  return { rest: text.replace(PLUS_CODE, '').trim(), isShort, pointNear };
}
