// GeoNames' postal-code format: one line of twelve tab-separated columns for each code and place.
import { OperatorError } from '#server/operator-error.js';
import { areaKey } from './typed-codes.js';

const COUNTRY = /^[A-Z]{2}$/;
const DEGREES = /^[-+]?\d{1,3}(?:[.,]\d+)?$/;
const LEAST_COLUMNS = 11;
// Where a spreadsheet would drop a leading zero, and so make another code.
const digitsIn = { AU: 4, DE: 5, ES: 5, FI: 5, FR: 5, IT: 5, MX: 5, NO: 4, US: 5 };

const unquoted = (cell) =>
  cell.trim().replace(/^"(.*)"$/, (_, text) => text.replaceAll('""', '"').trim());

function degrees(text, most, name) {
  const value = Number(text.replace(',', '.'));
  if (DEGREES.test(text) && Math.abs(value) <= most) return value;
  throw new OperatorError(`"${text}" is not a ${name}.`);
}

function readRow(cells) {
  if (cells.length < LEAST_COLUMNS) {
    throw new OperatorError(`it has ${cells.length} tab-separated columns, where GeoNames has 12.`);
  }
  const [typedCountry, code, name, region, regionCode, county, , smallerCounty, , lat, lng] = cells;
  const country = typedCountry.toUpperCase();
  if (!COUNTRY.test(country))
    throw new OperatorError(`"${typedCountry}" is not a country's two-letter code.`);
  // GeoNames lists some codes whose place it does not know.
  if (!lat && !lng) return null;
  const key = areaKey(country, code);
  if (!key || !name) throw new OperatorError('its code or its place is empty.');
  if (digitsIn[country] && !new RegExp(`^\\d{${digitsIn[country]}}$`).test(key)) {
    throw new OperatorError(`"${code}" is not a code of ${digitsIn[country]} digits.`);
  }
  return {
    country,
    key,
    name,
    region,
    regionCode,
    // Germans name their Kreis, which comes third.
    county: (country === 'DE' && smallerCounty) || county,
    lat: degrees(lat, 90, 'latitude'),
    lng: degrees(lng, 180, 'longitude'),
  };
}

const isHeading = (cells) =>
  !COUNTRY.test(cells[0].toUpperCase()) && !cells.slice(1).some((cell) => DEGREES.test(cell));

/** Each line's row, or null for one without coordinates. Throws at the first faulty line. */
export function* postcodeRows(lines) {
  let hasBegun = false;
  for (const [at, line] of lines.entries()) {
    const cells = line.split('\t').map(unquoted);
    if (cells.every((cell) => !cell) || (!hasBegun && isHeading(cells))) continue;
    hasBegun = true;
    try {
      yield readRow(cells);
    } catch (error) {
      throw new OperatorError(`Line ${at + 1}: ${error.message}`, { cause: error });
    }
  }
}

export const linesOf = (text) => text.split(/\r\n?|\n/);

/** A row as a line that `postcodeRows` reads back, without the columns that search has no use for. */
export const lineOf = ({ country, key, name, region, regionCode, county, lat, lng }) =>
  [country, key, name, region, regionCode, county, '', '', '', lat.toFixed(4), lng.toFixed(4)].join(
    '\t',
  );
