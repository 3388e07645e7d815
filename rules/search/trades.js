import { categoryIds } from '../categories.js';
import { foldedWords } from '../fold.js';
import { noWordList } from './common-words.js';
import { withGuesses } from './guesses.js';
import { lexicon, weights } from './lexicon.js';
import { joinUnits, readTokens } from './tokens.js';

// Which trade a text is about. Words and phrases are evidence, weighed by where they stand.

// Less evidence than this is only a hint.
const CONFIDENT_WEIGHT = 5;
// Categories this close to the best one are searched too, unless there are too many to mean much.
const CLOSE_SHARE = 0.87;
const MOST_CATEGORIES = 3;
// How many other words may stand between those of a phrase.
const PHRASE_SLACK = 5;
// How far "before" reaches, in "plaster it before we can paint".
const CLAUSE_WORDS = 3;
// Each further piece of evidence for a category adds less, so hints don't outweigh a trade's name.
const FURTHER_SHARE = 0.6;

const shares = {
  guessed: 0.7,
  // "garden" in "garden gate"
  describing: 0.7,
  // "loft" in "mice in the loft"
  circumstance: 0.65,
  // "builder" in "my builder left a mess"
  bystander: 0.45,
  // What follows "I need" or "suche"
  requested: 1.2,
  // "piano", to music lessons, in "move a piano"
  inOtherPhrase: 0.25,
  // For each word between those of a phrase
  apart: 0.93,
  // For each word before, since people start with what matters
  later: 0.99,
};

const setOf = (text) => new Set(foldedWords(text));
const prepositions = setOf(`in on at for from behind under after before since near into by during
  above around of beside im am für auf aus hinter unter nach vor beim vom seit neben über wegen ins zur`);
const leadsToNeed = setOf(
  'looking look searching someone somebody anyone help quote jemand jemanden',
);
const otherTimes = setOf('before after bevor nachdem');
const owners = setOf('my our his her their mein meine meinem unser unsere unserem vom laut');
const articles =
  setOf(`a an the my our his her their new old der die das dem den ein eine einem einer
  mein meine meinem meinen meiner unser unsere unserem unseren unserer neuen alten`);
const requests = setOf(`need needs want looking recommend who someone somebody anyone suche suchen
  brauche brauchen benötige wer jemand jemanden`);

function shareOf(tokens, at, { weight }) {
  const before = tokens.slice(0, at).map(({ word }) => word);
  const lead = before.filter((word) => !articles.has(word));
  const isPerson = weight >= weights.person;
  const isCircumstance =
    (prepositions.has(lead.at(-1)) && !leadsToNeed.has(lead.at(-2))) ||
    lead.slice(-CLAUSE_WORDS).some((word) => otherTimes.has(word));
  const owner = before.filter((word) => !['new', 'old', 'neue', 'alter'].includes(word)).at(-1);
  const applies = {
    guessed: tokens[at].isGuess,
    describing: !isPerson && weight < weights.sure && tokens[at + 1]?.senses.length > 0,
    circumstance: !isPerson && isCircumstance,
    bystander: isPerson && (owners.has(owner) || ['after', 'nach'].includes(lead.at(-1))),
    requested: before.some((word) => requests.has(word)),
  };
  return Object.keys(applies).reduce(
    (share, kind) => share * (applies[kind] ? shares[kind] : 1),
    shares.later ** at,
  );
}

// "skirting" is no form of "skirt", nor "glasses" of "glass": a word sure of its trade keeps to it.
function fits({ word, forms, senses, members }, slot, { category, language }) {
  if (!forms[language].some((form) => slot.includes(form))) return false;
  const isSureOfOther =
    senses.some(({ weight, isName }) => weight >= weights.sure && !isName) &&
    senses.every((sense) => sense.category !== category);
  return !isSureOfOther || slot.includes(word) || !(members || lexicon().spelled.has(word));
}

/** Each phrase in the tokens, with the places of its words. */
function findPhrases(tokens) {
  const found = new Map();
  tokens.forEach((token, at) => {
    const forms = new Set([...token.forms.en, ...token.forms.de]);
    const phrases = [...forms].flatMap((form) => lexicon().phrasesByEntry.get(form) ?? []);
    const nearestFirst = [...tokens.keys()].sort((a, b) => Math.abs(a - at) - Math.abs(b - at));
    for (const phrase of phrases) {
      if (found.has(phrase) || !fits(token, phrase.slots[0], phrase)) continue;
      const places = [at];
      const isFree = (place) =>
        Math.abs(place - at) < phrase.slots.length + PHRASE_SLACK && !places.includes(place);
      for (const slot of phrase.slots.slice(1)) {
        places.push(
          nearestFirst.find((place) => isFree(place) && fits(tokens[place], slot, phrase)),
        );
      }
      if (!places.includes(undefined)) found.set(phrase, places);
    }
  });
  return [...found].map(([{ category, weight }, places]) => ({ category, weight, places }));
}

function evidenceIn(tokens) {
  const phrases = findPhrases(tokens).map((phrase) => {
    const { places, weight } = phrase;
    const between = Math.max(...places) - Math.min(...places) + 1 - places.length;
    const share = Math.max(...places.map((at) => shareOf(tokens, at, { weight: weights.sure })));
    return { ...phrase, score: weight * share * shares.apart ** between };
  });
  const isTakenFrom = ({ category, weight }, at) => {
    const holding = phrases.filter((one) => one.places.includes(at) && one.weight > weights.clear);
    return (
      weight < weights.person &&
      holding.length > 0 &&
      holding.every((one) => one.category !== category)
    );
  };
  const words = tokens.flatMap(({ senses }, at) =>
    senses
      .filter(
        (sense, place) => senses.findIndex((one) => one.category === sense.category) === place,
      )
      .map((sense) => ({
        ...sense,
        places: [at],
        score:
          sense.weight *
          shareOf(tokens, at, sense) *
          (isTakenFrom(sense, at) ? shares.inOtherPhrase : 1),
      })),
  );
  return [...phrases, ...words].map((one) => ({
    ...one,
    tokens: one.places.map((at) => tokens[at]),
  }));
}

const total = (values) =>
  values.sort((a, b) => b - a).reduce((sum, value, at) => sum + value * FURTHER_SHARE ** at, 0);

function weigh(tokens) {
  const all = evidenceIn(tokens);
  const about = (id) => all.filter(({ category }) => category === id);
  const found = new Set(all.map(({ category }) => category));
  // Where two tie, the one that the catalogue lists first leads.
  const ranked = categoryIds
    .filter((id) => found.has(id))
    .map((id) => ({ id, score: total(about(id).map(({ score }) => score)) }))
    .sort((a, b) => b.score - a.score);
  const close = ranked
    .filter(({ score }) => score >= ranked[0].score * CLOSE_SHARE)
    .map(({ id }) => id);
  // "other" wins for work that no category covers, such as tuning a piano.
  const isUnclear = close.length > MOST_CATEGORIES || close[0] === 'other';
  const categories = isUnclear ? [] : close.filter((id) => id !== 'other');
  const best = about(categories[0]);
  return {
    tokens,
    categories,
    evidence: categories.flatMap(about),
    isConfident: total(best.map(({ weight }) => weight)) >= CONFIDENT_WEIGHT,
    isGuess: best.every(
      (one) => one.weight < CONFIDENT_WEIGHT || one.tokens.some((token) => token.isGuess),
    ),
  };
}

/**
 * The `categories` that a text is about, best first, with the `evidence` for them. Typos are
 * guessed at only with `isOrdinary(word, language)`, which says what is no typo.
 */
export function findTrades(text, isOrdinary) {
  const { sources, language, tokens } = readTokens(text, isOrdinary ?? noWordList);
  const asTyped = weigh(joinUnits(tokens, language));
  if (!isOrdinary) return { ...asTyped, sources, language };
  const guessed = withGuesses(tokens, { language, isOrdinary, isKnown: !asTyped.isGuess });
  const isSame = guessed.every((token, at) => token === tokens[at]);
  return { ...(isSame ? asTyped : weigh(joinUnits(guessed, language))), sources, language };
}
