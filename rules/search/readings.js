import { oneEditAway } from '../fold.js';
import { dictionaryForms } from './inflections.js';
import { knownWords, wordSenses } from './lexicon.js';

// A guess counts for less than a word spelled out: "Baumann" is more likely a name than a tree.
const GUESS = 0.7;
// And "Jan" is more likely a name than the start of "janitor".
const WILD_GUESS = 0.4;
const SHORTEST = {
  prefix: 3,
  tellingPrefix: 5,
  typo: 5,
  inflectedTypo: 8,
  compound: 6,
  compoundPart: 4,
};

const entries = [...wordSenses.keys()];
const isTrade = (word) => [...wordSenses.get(word).values()].some(({ kind }) => kind === 'trade');
const knownForms = (word) => dictionaryForms(word).filter((form) => knownWords.has(form));
const entryFor = (word) => dictionaryForms(word).find((form) => wordSenses.has(form));

function completions(prefix) {
  if (prefix.length < SHORTEST.prefix) return [];
  const matches = entries.filter((entry) => entry.startsWith(prefix));
  const trades = matches.filter(isTrade);
  return trades.length > 0 || prefix.length === SHORTEST.prefix ? trades : matches;
}

// Slips rarely hit the first letter, and allowing them there turns "Peter" into "meter".
function corrections(word) {
  if (word.length < SHORTEST.typo || word.length > 30) return [];
  const spellings = oneEditAway(word).filter((spelling) => spelling[0] === word[0]);
  const direct = spellings.filter((spelling) => wordSenses.has(spelling));
  if (direct.length > 0 || word.length < SHORTEST.inflectedTypo) return direct;
  return [...new Set(spellings.map(entryFor).filter((entry) => entry?.length >= SHORTEST.typo))];
}

// German joins nouns freely ("Dachrinnenreinigung"), sometimes with a linking letter.
function compoundParts(word) {
  if (word.length < SHORTEST.compound || word.length > 60) return { parts: [], isWhole: false };
  const known = (part) => entryFor(part) ?? (knownWords.has(part) ? part : undefined);
  let head, tail;
  for (let cut = word.length - 3; cut >= 3; cut -= 1) {
    const [left, right] = [word.slice(0, cut), word.slice(cut)];
    const [first, second] = [known(left), known(right)];
    if (first && second) return { parts: [first, second], isWhole: true };
    if (!head && cut >= SHORTEST.compoundPart)
      head = [left, `${left}e`, `${left}en`].find((form) => wordSenses.has(form));
    if (second && right.length >= SHORTEST.compoundPart) tail = second;
  }
  return { parts: [head, tail].filter(Boolean), isWhole: false };
}

/**
 * What a typed word may stand for. `forms` can take part in phrases; of each list in `meanings`
 * the strongest entry counts, scaled by `certainty`.
 */
export function readWord(word, { isLast, isCommon }) {
  if (isCommon) return { forms: [word], meanings: [], certainty: 1 };

  const forms = knownForms(word);
  const entry = entryFor(word);
  if (entry) return { forms, meanings: [[entry]], certainty: 1 };

  const completed = isLast && !knownWords.has(word) ? completions(word) : [];
  if (completed.length > 0) {
    const certainty = word.length >= SHORTEST.tellingPrefix ? GUESS : WILD_GUESS;
    return { forms, meanings: [completed], certainty };
  }
  if (forms.length > 0) return { forms, meanings: [], certainty: 1 };

  const { parts, isWhole } = compoundParts(word);
  const corrected = corrections(word);
  if (corrected.length > 0 && !isWhole) {
    return { forms: corrected, meanings: [corrected], certainty: GUESS };
  }
  return {
    forms: parts,
    meanings: parts.filter((part) => wordSenses.has(part)).map((part) => [part]),
    certainty: isWhole ? 1 : GUESS,
  };
}
