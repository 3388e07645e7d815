import { foldedWords } from '#rules/fold.js';
import { readAddress } from './by-address.js';
import { offerCityOfCountry, offerMistypedNames, offerNamesStartingWith } from './by-name.js';
import { describePlaces } from './labels.js';
import { Ranking } from './ranking.js';

// "Co. Cork" and "County Durham" are found by the town that they are named after.
const COUNTY = /^(?:co\.\s*|(?:co|county)\s+)(?=\S{4})/i;

function rank(index, text, options) {
  const ranking = new Ranking(index, options);
  const words = foldedWords(text);
  const isEmpty = () => ranking.best.length === 0;
  const offerReadings = (readings) => {
    for (const { id, points, explainsAll } of readings) {
      ranking.offer(id, points, explainsAll && !/\d/.test(text) ? 'name' : 'address');
    }
  };

  // After a comma comes a region: "Salem, MA" is not the start of "Salemma".
  if (!/,\s*\S/.test(text)) offerNamesStartingWith(ranking, words);
  offerCityOfCountry(ranking, words);
  const readings = isEmpty() && words.length > 1 ? readAddress(index, text) : [];
  const complete = readings.filter(({ explainsAll }) => explainsAll);
  if (complete.length > 0) {
    offerReadings(complete);
    return ranking.best;
  }
  if (ranking.best.length < options.limit) {
    offerMistypedNames(ranking, words, { unfinished: isEmpty() });
  }
  if (isEmpty()) offerReadings(readings);
  return ranking.best;
}

/** The places that a name, its start or an address means, best first. */
export function searchPlaces(index, text, { near, limit = 8, language = 'en' } = {}) {
  const found = rank(index, text.replace(COUNTY, ''), { near, limit });
  const ids = found.map(({ id }) => id);
  return describePlaces(index, ids, language).map((place, at) => ({
    ...place,
    match: found[at].match,
  }));
}
