const NUMBER = String.raw`[-+]?\d{1,3}(?:\.\d+)?`;
const pair = (before, between) =>
  new RegExp(`${before}(${NUMBER})${between}(${NUMBER})(?![\\d.])`, 'i');

const DIRECTIONS = /\/dir\/|\/directions\b|[?&](?:daddr|destination)=/i;
const directionForms = [
  // Directions list their stops, and the last is the destination.
  new RegExp(`/dir/(?:[^/@]*/)*(${NUMBER}),[+ ]*(${NUMBER})/?(?:$|[@?]|data=)`, 'i'),
  new RegExp(`/directions\\?.*route=[^&]*;(${NUMBER}),(${NUMBER})`, 'i'),
  pair('[?&](?:destination|daddr)=(?:loc:)?', ',[+ ]*'),
];

// A link may hold both a marked spot and the middle of the view; the spot comes first.
const linkForms = [
  pair('!3d', '!4d'),
  pair('[?&]mlat=', '&mlon='),
  pair('[?&](?:q|query|coordinate)=(?:loc:)?', ',[+ ]*'),
  pair('/(?:place|search)/', ',[+ ]*'),
  pair('[?&](?:ll|sll|center)=', ','),
  pair('/@', ','),
  pair(String.raw`#map=[\d.]+/`, '/'),
  pair('[?&]cp=', '~'),
  pair(String.raw`^geo:(?!0,0\?q=)`, ','),
];

// Directions to a name carry each stop's point among their data, longitude first.
const STOP = new RegExp(`!1d(${NUMBER})!2d(${NUMBER})`, 'g');

// Text copied from a map or a chat comes with invisible marks of direction.
const visible = (text) =>
  text.replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '').trim();

export const isLink = (text) =>
  /^(?:https?:\/\/|geo:|(?:[\w-]+\.)+[a-z]{2,}\/)/i.test(visible(text));

// The middle of the view may be anywhere along the way, so it never stands in for the destination.
function destinationIn(link) {
  const found = directionForms.map((form) => form.exec(link)).find(Boolean);
  if (found) return { lat: Number(found[1]), lng: Number(found[2]) };
  const stop = [...link.matchAll(STOP)].pop();
  return stop ? { lat: Number(stop[2]), lng: Number(stop[1]) } : null;
}

function pointInLink(link) {
  const decoded = link.replace(/%(2c|20|2b|7e|21|3a|3b)/gi, (escape) => decodeURIComponent(escape));
  if (DIRECTIONS.test(decoded)) return destinationIn(decoded);
  const found = linkForms.map((form) => form.exec(decoded)).find(Boolean);
  if (!found) return null;
  const [first, second] = [Number(found[1]), Number(found[2])];
  // Yandex alone writes the longitude first.
  return /^[^?]*\byandex\./i.test(link) ? { lat: second, lng: first } : { lat: first, lng: second };
}

const PART = String.raw`\d{1,3}(?:\.\d+)?`;
const ANGLE = `([-+]?${PART})(?: ?°(?: ?(${PART}) ?'(?: ?(${PART}) ?")?)?)?`;
// Beside a letter, spaces alone may part degrees, minutes and seconds, as on a GPS receiver.
const LOOSE_ANGLE = `([-+]?${PART})(?:(?: ?° ?| )(${PART})(?:(?: ?' ?| )(${PART}))?)? ?[°'"]?`;
const SIDE = '([NSEWO])';
const writtenForms = [
  new RegExp(`^()${ANGLE}[,;/ ]+()${ANGLE}$`),
  new RegExp(`^${SIDE} ?${LOOSE_ANGLE}[,;/ ]*${SIDE} ?${LOOSE_ANGLE}$`),
  new RegExp(
    `^(?=[^A-Z]*${SIDE})${LOOSE_ANGLE} ?[A-Z][,;/ ]*(?=[^A-Z]*${SIDE})${LOOSE_ANGLE} ?[A-Z]$`,
  ),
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
  // Two bare numbers are more likely a house number or a postcode, and so is London's "N1 E8".
  if (!found || /^\d+[ /]\d+$|^[A-Z]\d+ ?[A-Z]\d+$/.test(dotted)) return null;
  const [first, second] = [readAngle(found.slice(1, 5)), readAngle(found.slice(5, 9))];
  return first.isLongitude
    ? { lat: second.value, lng: first.value }
    : { lat: first.value, lng: second.value };
}

/** The point in pasted coordinates or a map link, or null. It may still lie out of range. */
export const parsePoint = (text) => (isLink(text) ? pointInLink : pointInText)(visible(text));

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
