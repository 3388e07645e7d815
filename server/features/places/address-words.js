import { foldedWords } from '#rules/fold.js';
import { joiningWords } from './name-keys.js';

const MOST_WORDS = 24;
// Chinese and Japanese addresses have no commas, but mark the end of the city's name.
const SEPARATOR = /[,;\n|·•]| [-–—] |(?<=[市都])/;

const wordSet = (text) => new Set(foldedWords(text));
const streetOpeners = wordSet(`rua rue via viale piazza corso calle carrera carrer paseo plaza praça
  travessa avenida av avenue boulevard bd quai chemin impasse ul ulica jalan jl`);
export const englishStreetWords = `street st road rd avenue ave lane ln drive dr boulevard blvd way
  court ct place pl square sq terrace crescent close highway hwy parkway pkwy gardens mews parade`;
const streetClosers = wordSet(`${englishStreetWords} straße str weg platz allee gasse damm ring ufer
  chaussee landstraße`);
const STREET_IN_ONE_WORD = /.{3}(?:strasse|str|gasse|allee|platz|weg|damm|straat|gracht)$/;

const nearWords = wordSet('near nr outside bei b nahe nähe près');
// Somewhere there is a village named after each of these.
const fillers = wordSet(`city town village centre center central downtown uptown midtown inner old
  greater area district county co borough suburb north south east west northeast northwest southeast
  southwest n s e w ne nw se sw upper lower side end of and at just i live my home flat apt apartment
  unit suite floor house building station airport university campus park mitte zentrum innenstadt
  altstadt stadt stadtteil ortsteil ot kreis landkreis lkr bezirk raum nord süd ost hbf bahnhof
  hauptbahnhof flughafen ich wohne von de la le kanton arrondissement ville cbd`);

const hasDigit = (word) => /\d/.test(word);

// A run is the words between commas and numbers: "Baker Street" in "221B Baker Street, London".
function runsIn(part) {
  const runs = [{ words: [] }];
  for (const word of foldedWords(part)) {
    if (!hasDigit(word)) runs.at(-1).words.push(word);
    else {
      runs.at(-1).beforeNumber = true;
      runs.push({ words: [], afterNumber: true });
    }
  }
  return runs.filter(({ words }) => words.length > 0);
}

// The street's words, from and to. "Leeds Otley Road" has the town first; "12 Old Kent Road" has not.
function streetIn({ words, afterNumber }, isLastRun, isName) {
  const closer = words.findIndex(
    (word, at) =>
      (at > 0 || afterNumber) &&
      streetClosers.has(word) &&
      // "Hamburg St. Pauli"
      !(word === 'st' && words[at + 1] && !afterNumber && isName(['st', words[at + 1]])),
  );
  if (closer > 0) return [afterNumber ? 0 : closer - 1, closer + 1];
  const opener = words.findIndex((word) => streetOpeners.has(word));
  if (opener < 0) return [0, closer + 1];
  // With nothing after it, the run may hold the town too: "rue Cler Paris".
  return [opener, isLastRun ? opener + 2 : words.length];
}

/** An address's words without its numbers, each marked with where it stands. */
export function addressWords(text, isName) {
  const runs = text.split(SEPARATOR).flatMap(runsIn);
  return runs
    .flatMap((run, runAt) => {
      const [from, to] = streetIn(run, runAt === runs.length - 1, isName);
      const last = run.words.length - 1;
      const opensText = runAt === 0 && (runs.length > 1 || last > 0);
      const byHouseNumber = (at) =>
        (run.afterNumber && at === 0) || (run.beforeNumber && at === last && runs.length > 1);
      return run.words.map((word, at) => ({
        word,
        inStreet:
          (at >= from && at < to) ||
          (STREET_IN_ONE_WORD.test(word) && !joiningWords.has(run.words[at - 1])),
        isNumbered: Boolean(run.afterNumber || run.beforeNumber),
        // Where a street's or county's name would stand: "12 Kingsway", "Santa Cruz 12", "Orange County".
        isDoubtful: (opensText && byHouseNumber(at)) || run.words[at + 1] === 'county',
        isFiller: fillers.has(word) || joiningWords.has(word) || nearWords.has(word),
        saysNear: nearWords.has(word),
        opens: at === 0 || at === to,
        closes: at === last || at === from - 1,
        endsPart: at === last,
      }));
    })
    .slice(-MOST_WORDS);
}
