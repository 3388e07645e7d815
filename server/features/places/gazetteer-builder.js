import { foldedWords } from '#rules/fold.js';
import { nameKeys, nameKinds, splitName } from './name-keys.js';
import { NumberListBuilder } from './number-list.js';
import { sortTexts, TextListBuilder } from './text-list.js';

function keysOf(name, otherNames) {
  const kinds = new Map();
  const short = splitName(name)?.short ?? [];
  for (const [words, kind] of [
    [foldedWords(name), nameKinds.main],
    [short, nameKinds.short],
    ...otherNames,
  ]) {
    for (const key of nameKeys(words)) if (!kinds.has(key)) kinds.set(key, kind);
  }
  return kinds;
}

function positionIn(positions, value) {
  if (!positions.has(value)) positions.set(value, positions.size);
  return positions.get(value);
}

/** Packs places into typed arrays, with their names sorted for search. A place is its position. */
export class GazetteerBuilder {
  #regions = new Map();
  #districts = new Map();
  #names = new TextListBuilder();
  #keys = new TextListBuilder();
  #ofPlace = {
    lats: new NumberListBuilder(Float64Array),
    lngs: new NumberListBuilder(Float64Array),
    weights: new NumberListBuilder(Float32Array),
    regionOf: new NumberListBuilder(Uint16Array),
    districtOf: new NumberListBuilder(Uint32Array),
  };
  #ofKey = {
    keyPlaces: new NumberListBuilder(Uint32Array),
    keyWeights: new NumberListBuilder(Uint8Array),
    keyKinds: new NumberListBuilder(Uint8Array),
  };

  /** `otherNames` are pairs of folded words and their kind. Returns the place's position. */
  add({ name, otherNames, lat, lng, weight, region, district }) {
    const id = this.#names.add(name);
    const { lats, lngs, weights, regionOf, districtOf } = this.#ofPlace;
    lats.add(lat);
    lngs.add(lng);
    weights.add(weight);
    regionOf.add(positionIn(this.#regions, region));
    districtOf.add(positionIn(this.#districts, district));
    for (const [key, kind] of keysOf(name, otherNames)) {
      this.#keys.add(key);
      this.#ofKey.keyPlaces.add(id);
      this.#ofKey.keyWeights.add(Math.ceil(weight));
      this.#ofKey.keyKinds.add(kind);
    }
    return id;
  }

  finish() {
    const districts = new TextListBuilder();
    for (const name of this.#districts.keys()) districts.add(name);
    const { sorted, order } = sortTexts(this.#keys.finish());
    const built = {
      names: this.#names.finish(),
      regionCodes: [...this.#regions.keys()],
      districts: districts.finish(),
      keys: sorted,
    };
    for (const [name, list] of Object.entries(this.#ofPlace)) built[name] = list.finish();
    for (const [name, list] of Object.entries(this.#ofKey)) {
      built[name] = list.finishInOrder(order);
    }
    return built;
  }
}
