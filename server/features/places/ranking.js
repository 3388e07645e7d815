// A place scores log10 of its population, so one point is worth ten times the people.
import { distanceKm } from '#rules/distance.js';
import { isSamePlace, KM_PER_DEGREE, placeAt, regionAt } from './place.js';

const NEARNESS_POINTS = 3;
const HALF_POINTS_KM = 100;
const OWN_COUNTRY_POINTS = 2;

const nearnessAt = (km) => NEARNESS_POINTS / (1 + km / HALF_POINTS_KM);

// By kind of name: main, other, ending, short, district. A district has its whole town's weight.
export const nameKindPoints = [0, -1, -2, -0.2, -1.5];

/** Keeps the best few of the places that it is offered, each once. */
export class Ranking {
  best = [];
  #bar = -Infinity;

  /** `near` and `countries` say where the user is. */
  constructor({ near, countries = [], limit }) {
    Object.assign(this, { near, countries, limit });
  }

  /** The points for match and size that a place must pass, wherever it lies. */
  get leastUseful() {
    const most = (this.near ? NEARNESS_POINTS : 0) + (this.countries[0] ? OWN_COUNTRY_POINTS : 0);
    return this.#bar - most;
  }

  countryPoints = ({ country }) => (this.countries.includes(country.code) ? OWN_COUNTRY_POINTS : 0);

  /** Offers a place by its position, which for most is cheaper than making it. */
  offerAt(index, id, points, details) {
    // Most places lose on latitude alone, which spares the trigonometry.
    const atLeastKm = this.near
      ? Math.abs(index.lats[id] - this.near.lat) * KM_PER_DEGREE
      : Infinity;
    const most =
      index.weights[id] + this.countryPoints(regionAt(index, id)) + nearnessAt(atLeastKm);
    if (points + most > this.#bar) this.offer({ ...details, place: placeAt(index, id), points });
  }

  /** `found` has a `place`, the `points` of its match, and whatever else should be kept with it. */
  offer(found) {
    const { near, best } = this;
    const { place, points } = found;
    const nearness = near ? nearnessAt(distanceKm(near, place)) : 0;
    const score = points + place.weight + this.countryPoints(place.region) + nearness;
    if (score <= this.#bar) return;
    const earlier = best.findIndex((entry) => isSamePlace(entry.place, place));
    if (earlier >= 0 && best[earlier].score >= score) return;
    best[earlier >= 0 ? earlier : Math.min(best.length, this.limit - 1)] = { ...found, score };
    best.sort((a, b) => b.score - a.score);
    if (best.length === this.limit) this.#bar = best.at(-1).score;
  }
}
