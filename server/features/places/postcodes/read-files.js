import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import { OperatorError } from '#server/operator-error.js';
import { lineOf, linesOf, postcodeRows } from './geonames-file.js';

const ADVICE = 'Take the file as it comes from https://download.geonames.org/export/zip/.';
const isData = ({ name }) => /\.(?:txt|csv)$/i.test(name) && !/readme|__MACOSX/i.test(name);

function linesIn(bytes) {
  const isZip = bytes.subarray(0, 4).toString('latin1') === 'PK\x03\x04';
  const files = isZip ? Object.values(unzipSync(bytes, { filter: isData })) : [bytes];
  return files.flatMap((file) => linesOf(new TextDecoder('utf-8', { fatal: true }).decode(file)));
}

function blame(path, error) {
  const cause =
    error instanceof OperatorError
      ? error.message
      : 'It is neither UTF-8 text nor a whole zip file.';
  return new OperatorError(`Nothing was imported, because of ${path}. ${cause} ${ADVICE}`, {
    cause: error,
  });
}

// Britain's full file has 1.7 million codes. Those of one area and place become their middle.
function gather(countries, row) {
  if (!countries.has(row.country)) countries.set(row.country, new Map());
  const areas = countries.get(row.country);
  const name = [row.key, row.name, row.county].join('\t');
  const area = areas.get(name);
  if (!area) return void areas.set(name, { ...row, count: 1 });
  area.count += 1;
  area.lat += (row.lat - area.lat) / area.count;
  area.lng += (row.lng - area.lng) / area.count;
}

/**
 * Reads GeoNames postal-code files, plain or zipped, into `{ country, codes, lines }` for each
 * country, and counts the lines `skipped` for want of coordinates. `onProgress` gets the files
 * done so far, with a fraction for the one under way.
 */
export async function readPostcodeFiles(paths, onProgress = () => {}) {
  const countries = new Map();
  let skipped = 0;
  for (const [done, path] of paths.entries()) {
    const bytes = await readFile(path);
    try {
      const lines = linesIn(bytes);
      let [read, kept] = [0, 0];
      for (const row of postcodeRows(lines)) {
        if (row) gather(countries, row);
        kept += row ? 1 : 0;
        read += 1;
        if (read % 1000 === 0) onProgress(done + read / lines.length);
      }
      if (kept === 0)
        throw new OperatorError(
          'It has no line of 12 tab-separated columns with a code and its coordinates.',
        );
      skipped += read - kept;
    } catch (error) {
      throw blame(path, error);
    }
    onProgress(done + 1);
  }
  const summarise = ([country, areas]) => ({
    country,
    codes: new Set([...areas.values()].map(({ key }) => key)).size,
    lines: [...areas.values()].map(lineOf).join('\n'),
  });
  return { countries: [...countries].map(summarise), skipped };
}
