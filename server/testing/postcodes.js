// Sample data: a few postcode areas in GeoNames' format, with points that are only roughly right.
const area = (country, region) => (code, place, county, lat, lng) =>
  [country, code, place, ...region, county, '', '', '', lat, lng, 4].join('\t');

const english = area('GB', ['England', 'ENG']);

export const samplePostcodes = Object.entries({
  GB: [
    english('LS6', 'Leeds', 'West Yorkshire', 53.82, -1.57),
    english('SW1A', 'Westminster Abbey', 'Greater London', 51.5, -0.13),
    english('SW4', 'Clapham', 'Greater London', 51.46, -0.14),
    english('MK41', 'Clapham', 'Bedfordshire', 52.16, -0.5),
  ],
  DE: [
    area('DE', ['Berlin', 'BE'])('10115', 'Berlin', '', 52.53, 13.38),
    area('DE', ['Nordrhein-Westfalen', 'NW'])('50823', 'Köln', '', 50.95, 6.92),
  ],
  IE: [area('IE', ['Leinster', 'L'])('D08', 'Dublin 8', '', 53.33, -6.27)],
}).map(([country, lines]) => ({ country, lines: lines.join('\n') }));
