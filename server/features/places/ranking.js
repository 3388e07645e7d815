// A place scores log10 of its population, so one point is worth ten times the people.
import { distanceKm } from '#rules/distance.js';
import { pointOf } from './place-index.js';

const NEARNESS_POINTS = 3;
const HALF_POINTS_KM = 100;
const KM_PER_DEGREE = 111;

const nearnessAt = (km) => NEARNESS_POINTS / (1 + km / HALF_POINTS_KM);

// By kind of name: main, other, ending.
export const nameKindPoints = [0, -1, -2];

/** Keeps the best few of the places that it is offered, each once. */
export class Ranking {
  best = [];
  #bar = -Infinity;

  constructor(index, { near, limit }) {
    this.index = index;
    this.near = near;
    this.limit = limit;
  }

  /** The points for match and size that a place must pass, however near it is. */
  get leastUseful() {
    return this.#bar - (this.near ? NEARNESS_POINTS : 0);
  }

  offer(id, matchPoints, match) {
    const { index, near, best } = this;
    let score = matchPoints + index.weights[id];
    if (near) {
      // Most places lose on latitude alone, which spares the trigonometry.
      const atLeastKm = Math.abs(index.lats[id] - near.lat) * KM_PER_DEGREE;
      if (score + nearnessAt(atLeastKm) <= this.#bar) return;
      score += nearnessAt(distanceKm(near, pointOf(index, id)));
    }
    if (score <= this.#bar) return;
    const earlier = best.findIndex((entry) => entry.id === id);
    if (earlier >= 0 && best[earlier].score >= score) return;
    best[earlier >= 0 ? earlier : Math.min(best.length, this.limit - 1)] = { id, score, match };
    best.sort((a, b) => b.score - a.score);
    if (best.length === this.limit) this.#bar = best.at(-1).score;
  }
}
