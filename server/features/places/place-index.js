import KDBush from 'kdbush';
import { builtInBackground } from '#server/background-build.js';
import { describeRegions } from './regions.js';

/** The index of all towns, built once in a process. A town is its position in the arrays. */
export const loadPlaceIndex = builtInBackground(
  new URL('./index-worker.js', import.meta.url),
  ({ treeData, regionCodes, ...arrays }) => ({
    ...arrays,
    tree: KDBush.from(treeData),
    regions: describeRegions(regionCodes),
  }),
);
