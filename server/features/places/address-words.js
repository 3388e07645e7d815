import { foldedWords } from '#rules/fold.js';

const MOST_WORDS = 24;
// Chinese and Japanese addresses have no commas, but mark the end of the city's name.
const SEPARATOR = /[,;\n()]|(?<=[市都])/;
const NAME_THEN_HOUSE_NUMBER = /^[^,\d]+ \d{1,3}(?!\d)/;

const streetOpeners = new Set(
  foldedWords(`rua rue via viale piazza corso calle carrera carrer paseo plaza praça travessa
    avenida av avenue boulevard bd quai chemin ul ulica jalan jl`),
);
const streetClosers = new Set(
  foldedWords(`street st road rd avenue ave lane ln drive dr boulevard blvd way court ct place pl
    square sq terrace crescent close highway hwy parkway pkwy straße str weg platz allee gasse
    damm ring ufer chaussee`),
);

const hasDigit = (word) => /\d/.test(word);

// A run is the words between commas and numbers: "Baker Street" in "221B Baker Street, London".
function runsIn(part) {
  const runs = [[]];
  for (const word of foldedWords(part)) {
    if (hasDigit(word)) runs.push([]);
    else runs.at(-1).push(word);
  }
  return runs.filter((run) => run.length > 0);
}

function streetLength(run, isLastRun) {
  const closer = run.findIndex((word, at) => at > 0 && streetClosers.has(word));
  if (closer > 0) return closer + 1;
  if (!streetOpeners.has(run[0])) return 0;
  // With nothing after it, the run may hold the town too: "rue Cler Paris".
  return isLastRun ? 2 : run.length;
}

/** An address's words without its numbers, each marked with where it stands. */
export function addressWords(text) {
  const runs = text.split(SEPARATOR).flatMap(runsIn);
  const hasHouseNumber = NAME_THEN_HOUSE_NUMBER.test(text);
  return runs
    .flatMap((run, runAt) => {
      const street = streetLength(run, runAt === runs.length - 1);
      return run.map((word, at) => ({
        word,
        inStreet: at < street,
        beforeHouseNumber: runAt === 0 && hasHouseNumber,
        opens: at === 0 || at === street,
        closes: at === run.length - 1,
      }));
    })
    .slice(-MOST_WORDS);
}
