import { setImmediate as breathe } from 'node:timers/promises';
import KDBush from 'kdbush';
import { buildInBackground } from '#server/background-build.js';
import { keyOf, nameKinds } from '../name-keys.js';
import { builtUpKm, isWithin, pointOf, surroundingsKm } from '../place.js';
import { equalTo } from '../prefix-ranges.js';
import { nameKindPoints } from '../ranking.js';
import { describeCountry, describeRegion } from '../regions.js';
import { textAt } from '../text-list.js';

const worker = new URL('./index-worker.js', import.meta.url);
// Room for the whole world's file.
const heap = { maxYoungGenerationSizeMb: 2, maxOldGenerationSizeMb: 1024 };
const CITY_WEIGHT = 5.5;
// A city's district counts as a town of one part in 400 of its people.
const DISTRICT_SHARE = -2.6;
// One that is listed among its town's districts comes just before the town itself.
const WELL_KNOWN_SHARE = nameKindPoints[nameKinds.district] + 0.3;
const WIDEST_CITY_DEGREES = 0.5;
// A city's name is on the post for far around it.
const POST_TOWN_KM = 60;
const KEYS_AT_A_TIME = 2000;

function regionFor(towns, line) {
  const [countryCode, code, name] = line.split('\t');
  const inCountry = towns.regions.filter(({ country }) => country.code === countryCode);
  const country = inCountry[0]?.country ?? describeCountry(countryCode);
  const key = keyOf(name);
  return (
    inCountry.find(({ keys }) => keys.includes(key)) ??
    describeRegion(`${countryCode}.${code}`, name, country)
  );
}

// The Clapham that most people mean is the one in London.
function raise(postal, id, weight) {
  postal.weights[id] = Math.max(postal.weights[id], weight);
}

/** For each place, the town of the same name in the same spot, or -1. */
async function findTwins(towns, postal) {
  const twins = new Int32Array(postal.lats.length).fill(-1);
  for (let at = 0; at < postal.keyPlaces.length; at += 1) {
    if (at % KEYS_AT_A_TIME === 0) await breathe();
    if (postal.keyKinds[at] === nameKinds.ending) continue;
    const id = postal.keyPlaces[at];
    const { from, to } = equalTo(towns.keys, textAt(postal.keys, at));
    for (let other = from; other < to; other += 1) {
      const [town, kind] = [towns.keyPlaces[other], towns.keyKinds[other]];
      const weight = towns.weights[town];
      const km = kind === nameKinds.main && weight >= 5 ? POST_TOWN_KM : surroundingsKm(weight);
      if (!isWithin(pointOf(towns, town), pointOf(postal, id), km)) continue;
      if (kind === nameKinds.district) raise(postal, id, weight + WELL_KNOWN_SHARE);
      else if (kind !== nameKinds.ending && !(towns.weights[twins[id]] > weight)) twins[id] = town;
    }
  }
  return twins;
}

/** For each place, the largest city whose built-up area it lies in, or -1. */
function findCities(towns, postal) {
  const cities = new Int32Array(postal.lats.length).fill(-1);
  const tree = new KDBush(postal.lats.length, 64, Float32Array);
  postal.lats.forEach((lat, id) => tree.add(postal.lngs[id], lat));
  tree.finish();
  towns.weights.forEach((weight, city) => {
    if (weight < CITY_WEIGHT) return;
    const middle = pointOf(towns, city);
    for (const id of tree.within(middle.lng, middle.lat, WIDEST_CITY_DEGREES)) {
      if (!isWithin(middle, pointOf(postal, id), builtUpKm(weight))) continue;
      raise(postal, id, weight + DISTRICT_SHARE);
      if (!(towns.weights[cities[id]] > weight)) cities[id] = city;
    }
  });
  return cities;
}

/** The postcodes of the US and of `imported`, a list of `{ country, lines }`, tied to the towns. */
export async function buildPostalIndex(towns, imported) {
  const { regionCodes, ...postal } = await buildInBackground(worker, imported, heap);
  const [twins, cities] = [await findTwins(towns, postal), findCities(towns, postal)];
  const countries = imported.map(({ country }) => country);
  return {
    ...postal,
    towns,
    twins,
    cities,
    keyWeights: Uint8Array.from(postal.keyPlaces, (id) => Math.ceil(postal.weights[id])),
    regions: regionCodes.map((line) => regionFor(towns, line)),
    imported: countries,
    countries: ['US', ...countries],
  };
}
