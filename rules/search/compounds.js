import { isPadding, noWordList, stopWords } from './common-words.js';
import { lexicon, lookUp } from './lexicon.js';

// German joins nouns freely, so the vocabulary cannot spell them all out.

const SHORTEST = { part: 3, lonePart: 4, loanWord: 5, ownCompound: 7 };
const LONGEST_COMPOUND = 40;
// "Entscheidung" is no kind of "Scheidung".
const prefix =
  /^(ent|ver|zer|emp|miss|unter|uber|wider|hinter|durch|nach|vor|aus|auf|ein|ange|abge|auf?ge|ausge|einge|zuge|nachge)$/;

// A word may gain or lose letters where it joins the next: "Heizungs-", "Rinnen-", "Schul-".
const asHead = (text) =>
  [
    text,
    text.replace(/(e?s|e?n|er?)$/, ''),
    text.replace(/n$/, ''),
    `${text}e`,
    `${text}en`,
  ].filter((form) => form.length >= SHORTEST.part);

/**
 * The known words in a compound such as "Dachrinnenreinigung", and whether they are the whole of
 * it. If only one part is known, the other must at least be a word.
 */
export function compoundParts(word, language, isOrdinary) {
  const { spelled, spelledIn } = lexicon();
  const isSpelled = (part) =>
    spelledIn[language ?? 'de'].has(part) ||
    (part.length >= SHORTEST.loanWord && spelled.has(part));
  const isWord = (forms) =>
    forms[0].length >= SHORTEST.part &&
    (isOrdinary === noWordList
      ? forms[0].length >= SHORTEST.lonePart
      : forms.some((form) => isOrdinary(form, 'de')));

  let [head, tail] = [];
  const lastCut = word.length > LONGEST_COMPOUND ? 0 : word.length - SHORTEST.part;
  for (let cut = lastCut; cut >= SHORTEST.part; cut -= 1) {
    const [left, right] = [word.slice(0, cut), word.slice(cut)];
    if (prefix.test(left)) continue;
    const first = asHead(left).find((form) => isSpelled(form) && !isPadding(form));
    const isLast =
      !stopWords.has(right) &&
      (isSpelled(right) ||
        (right.length > SHORTEST.lonePart &&
          (lookUp(right, 'de') || isSpelled(right.replace(/e?n$/, '')))));
    if (first && isLast) return { parts: [first, right], isWhole: true };
    // A long remainder is likely a compound itself, which no word list holds.
    const isLong = (part) => part.length >= SHORTEST.ownCompound;
    if (first && !head && right.length >= SHORTEST.lonePart && (isLong(right) || isWord([right])))
      head = first;
    if (isLast && right.length >= SHORTEST.lonePart) {
      tail = isLong(left) || isLong(right) || isWord(asHead(left)) ? right : undefined;
    }
  }
  return { parts: language === 'en' ? [] : [head, tail].filter(Boolean), isWhole: false };
}
