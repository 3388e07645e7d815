const NUMBER = String.raw`[-+]?\d{1,3}(?:\.\d+)?`;
const pair = (before, between) =>
  new RegExp(`${before}(${NUMBER})${between}(${NUMBER})(?![\\d.])`, 'i');

// A link may hold both a marked spot and the middle of the view; the spot comes first.
const linkForms = [
  pair('!3d', '!4d'),
  pair('[?&]mlat=', '&mlon='),
  pair('[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?', ',[+ ]*'),
  pair('/(?:place|search)/', ',[+ ]*'),
  pair('[?&](?:ll|sll|center)=', ','),
  pair('/@', ','),
  pair(String.raw`#map=[\d.]+/`, '/'),
  pair('[?&]cp=', '~'),
  pair(String.raw`^geo:(?!0,0\?q=)`, ','),
];

export const isLink = (text) => /^(?:https?:\/\/|geo:|(?:[\w-]+\.)+[a-z]{2,}\/)/i.test(text.trim());

function pointInLink(link) {
  const decoded = link.replace(/%(2c|20|2b|7e|21|3a)/gi, (escape) => decodeURIComponent(escape));
  const found = linkForms.map((form) => form.exec(decoded)).find(Boolean);
  if (!found) return null;
  const [first, second] = [Number(found[1]), Number(found[2])];
  // Yandex alone writes the longitude first.
  return /^[^?]*\byandex\./i.test(link) ? { lat: second, lng: first } : { lat: first, lng: second };
}

const PART = String.raw`\d{1,3}(?:\.\d+)?`;
const ANGLE = `([-+]?${PART})(?: ?°(?: ?(${PART}) ?'(?: ?(${PART}) ?")?)?)?`;
const SIDE = '([NSEWO])';
const writtenForms = [
  new RegExp(`^()${ANGLE}[,;/ ]+()${ANGLE}$`),
  new RegExp(`^${SIDE} ?${ANGLE}[,;/ ]*${SIDE} ?${ANGLE}$`),
  new RegExp(`^(?=[^A-Z]*${SIDE})${ANGLE} ?[A-Z][,;/ ]*(?=[^A-Z]*${SIDE})${ANGLE} ?[A-Z]$`),
];

function readAngle([side, degrees, minutes = 0, seconds = 0]) {
  const size = Math.abs(degrees) + minutes / 60 + seconds / 3600;
  const isNegative = degrees.startsWith('-') || side === 'S' || side === 'W';
  return { value: isNegative && size > 0 ? -size : size, isLongitude: /[EWO]/.test(side) };
}

function pointInText(text) {
  const plain = text
    .toUpperCase()
    .replace(/[()[\]]/g, '')
    .replace(/[−–]/g, '-')
    .replace(/º/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
  // "52,52 13,40" has decimal commas; in "52,13" the comma parts the two numbers.
  const hasDecimalCommas = !plain.includes('.') && plain.match(/\d,\d/g)?.length >= 2;
  const dotted = hasDecimalCommas ? plain.replace(/(\d+),(\d+)/g, '$1.$2') : plain;
  const found = writtenForms.map((form) => form.exec(dotted)).find(Boolean);
  // Two bare numbers are more likely a house number or a postcode.
  if (!found || /^\d+[ /]\d+$/.test(dotted)) return null;
  const [first, second] = [readAngle(found.slice(1, 5)), readAngle(found.slice(5, 9))];
  return first.isLongitude
    ? { lat: second.value, lng: first.value }
    : { lat: first.value, lng: second.value };
}

/** The point in pasted coordinates or a map link, or null. It may still lie out of range. */
export const parsePoint = (text) => (isLink(text) ? pointInLink(text.trim()) : pointInText(text));

export const formatPoint = ({ lat, lng }, decimals) =>
  `${lat.toFixed(decimals)}, ${lng.toFixed(decimals)}`;

/** The address that opens a spot in the map app of 'ios', 'android' or the web. */
export function mapLink(platform, { lat, lng, label }) {
  const [north, east] = [lat.toFixed(6), lng.toFixed(6)];
  const spot = `${north},${east}`;
  // Android ends the label at the first bracket, which encodeURIComponent leaves as it is.
  const name = encodeURIComponent(label || spot)
    .replace(/\(/g, '%28')
    .replace(/\)/g, '%29');
  if (platform === 'ios') return `https://maps.apple.com/?ll=${spot}&q=${name}`;
  if (platform === 'android') return `geo:${spot}?q=${spot}(${name})`;
  return `https://www.openstreetmap.org/?mlat=${north}&mlon=${east}#map=15/${north}/${east}`;
}
