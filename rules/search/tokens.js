import { isPadding, languageOf, stopWords, troubleWords } from './common-words.js';
import { compoundParts } from './compounds.js';
import { entriesFor, exactly, joinForms, lexicon, lookUp, sensesOf } from './lexicon.js';
import { splitWords } from './words.js';

// A token is `{ word, source, forms, entry, senses }`: `source` is the stretch that was typed,
// `forms` what it may be in a phrase, and `entry` what it is by itself.

// Two typed words that make one this long, as "dish washer" does, are that word.
const SHORTEST_JOINED = 7;

export function tokenOf(word, source, language) {
  const forms = stopWords.has(word) ? exactly(word) : entriesFor(word, language);
  const found = isPadding(word) || troubleWords.has(word) ? null : lookUp(word, language, forms);
  return { word, source, forms, entry: word, senses: [], ...found };
}

// Without its dots, a kitchen would be a cake.
const spellingsOf = ({ typed, parts, joined }) =>
  joined && lexicon().spelled.has(joined)
    ? [joined]
    : parts.map((part) => (/k(ü|ue)chen/i.test(typed) ? part.replace('kuchen', 'kuche') : part));

function splitCompound(token, language, isOrdinary) {
  const { word, source, senses } = token;
  const isUnderstood =
    senses.length > 0 || lexicon().spelled.has(word) || isPadding(word) || troubleWords.has(word);
  if (isUnderstood || (language !== 'de' && isOrdinary(word, 'en'))) return [token];
  const { parts, isWhole } = compoundParts(word, language, isOrdinary);
  if (parts.length === 0) return [token];
  return parts.map((part) => ({
    ...tokenOf(part, source, language === 'en' ? 'en' : 'de'),
    compound: word,
    isGuess: !isWhole,
  }));
}

/** The longest entry such as "washing_machine" that starts at a token, as one token. */
function unitAt(tokens, at, language) {
  const isNext = ({ words, language: own }) => {
    // "the books" are an accountant's, but "the book" is not.
    const mayBeInflected = !words.some((word) => stopWords.has(word));
    return words.every((word, step) => {
      const token = tokens[at + step];
      return token?.word === word || (mayBeInflected && token?.forms[own].includes(word));
    });
  };
  const { word: first, forms } = tokens[at];
  const units = [...new Set([first, ...forms.en, ...forms.de])].flatMap(
    (form) => lexicon().unitsByStart.get(form) ?? [],
  );
  const [unit] = units.filter(isNext).sort((a, b) => b.words.length - a.words.length);
  const pair = tokens.slice(at, at + 2).map(({ word }) => word);
  const together = pair.join('');
  const isSplitWord =
    pair.length === 2 &&
    together.length >= SHORTEST_JOINED &&
    !pair.some((word) => stopWords.has(word)) &&
    sensesOf(together, language).length > 0;
  if (!unit && !isSplitWord) return null;

  const entry = unit?.entry ?? together;
  const members = tokens.slice(at, at + (unit?.words.length ?? 2));
  const senses = sensesOf(entry, language);
  // A unit that stands only in phrases, as "look_after" does, leaves its words their own senses.
  if (senses.length === 0) return { ...tokens[at], forms: joinForms(exactly(entry), forms) };
  const joined = joinForms(exactly(entry), ...members.map((member) => member.forms));
  return { word: entry, source: tokens[at].source, forms: joined, entry, senses, members };
}

export function joinUnits(tokens, language) {
  const joined = [];
  for (let at = 0; at < tokens.length; at += joined.at(-1).members?.length ?? 1) {
    joined.push(unitAt(tokens, at, language) ?? tokens[at]);
  }
  return joined;
}

const particles = [
  'ab',
  'an',
  'auf',
  'aus',
  'ein',
  'um',
  'zu',
  'weg',
  'hoch',
  'nach',
  'vor',
  'bei',
  'mit',
];

/** German parts a verb from its prefix: "Wer baut den Schrank auf?" is about "aufbauen". */
function withSeparatedVerbs(tokens, text) {
  const endsClause = ({ source }) => /^\s*($|[,.?!]|und\b)/.test(text.slice(source.end));
  return tokens.map((token, at) => {
    const particle = tokens
      .slice(at + 1)
      .find((one) => particles.includes(one.word) && endsClause(one));
    if (!particle || stopWords.has(token.word) || /^\p{Lu}/u.test(token.source.typed)) return token;
    const verb = tokenOf(particle.word + token.word, token.source, 'de');
    const meant = verb.senses.length > 0 ? verb : token;
    return { ...meant, word: token.word, forms: joinForms(token.forms, verb.forms) };
  });
}

/** A text's stretches, its language, and a token for each word or part of a compound. */
export function readTokens(text, isOrdinary) {
  const sources = splitWords(text);
  const language =
    languageOf(sources.flatMap(({ parts }) => parts)) ?? (/[äöüß]/i.test(text) ? 'de' : null);
  const tokens = sources
    .flatMap((source) => spellingsOf(source).map((word) => tokenOf(word, source, language)))
    .flatMap((token) => splitCompound(token, language, isOrdinary));
  return {
    sources,
    language,
    tokens: language === 'de' ? withSeparatedVerbs(tokens, text) : tokens,
  };
}
