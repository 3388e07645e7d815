import KDBush from 'kdbush';
import { builtInBackground } from '#server/background-build.js';
import { describeRegions } from './regions.js';

/** The index of all places, built once in a process. A place is its position in the arrays. */
export const loadPlaceIndex = builtInBackground(
  new URL('./index-worker.js', import.meta.url),
  ({ treeData, regionCodes, ...arrays }) => ({
    ...arrays,
    tree: KDBush.from(treeData),
    regions: describeRegions(regionCodes),
  }),
);

export const pointOf = (index, id) => ({ lat: index.lats[id], lng: index.lngs[id] });
