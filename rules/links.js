import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { toE164 } from './identifier.js';

const MAX_LINK_LENGTH = 500;

const network = (name, hosts, profilePrefix) => ({ name, hosts, profilePrefix });

const networks = {
  instagram: network(
    'Instagram',
    ['instagram.com', 'instagr.am', 'ig.me'],
    'https://instagram.com/',
  ),
  facebook: network(
    'Facebook',
    ['facebook.com', 'fb.com', 'fb.me', 'fb.watch', 'm.me', 'messenger.com'],
    'https://facebook.com/',
  ),
  tiktok: network('TikTok', ['tiktok.com'], 'https://tiktok.com/@'),
  youtube: network('YouTube', ['youtube.com', 'youtu.be'], 'https://youtube.com/@'),
  linkedin: network('LinkedIn', ['linkedin.com', 'lnkd.in'], 'https://linkedin.com/in/'),
  x: network('X', ['x.com', 'twitter.com'], 'https://x.com/'),
};

export const linkKinds = ['website', 'phone', ...Object.keys(networks)];

/** Ionicons names. */
export const linkIcon = (kind) =>
  ({ website: 'globe-outline', phone: 'call-outline' })[kind] ?? `logo-${kind}`;

export const networkName = (kind) => networks[kind]?.name ?? null;

// Matched by hand because React Native's URL class neither validates nor normalises. The host
// admits no "@" or backslash, by which a link can seem to lead somewhere that it does not.
const webAddress =
  /^(?:https?:\/\/)?((?:[\p{L}\p{N}][\p{L}\p{N}\p{M}-]*\.)+\p{L}[\p{L}\p{N}\p{M}-]+)(:\d{1,4})?([/?#][^\s\p{C}\\<>"]*)?$/iu;

function webLink(text, allowedHosts) {
  const [, typedHost, port = '', path = ''] = text.match(webAddress) ?? [];
  if (!typedHost) return null;
  const host = typedHost.toLowerCase();
  const allowed = allowedHosts?.some((name) => host === name || host.endsWith(`.${name}`)) ?? true;
  return allowed ? `https://${host}${port}${path}` : null;
}

function networkLink(text, { hosts, profilePrefix }) {
  const handle = text.match(/^@?((?!www\.)[\p{L}\p{N}_][\p{L}\p{N}_.-]*)$/u)?.[1];
  return webLink(text, hosts) ?? (handle ? profilePrefix + handle : null);
}

function phoneLink(text, region) {
  const number = toE164(text, region);
  return number && `tel:${number}`;
}

/** What was typed ("@name", "example.com/me ", "0151 234…") as an https or tel URL, or null. */
export function normalizeLink(kind, typed, region) {
  const text = typed.replace(/\p{Cf}/gu, '').trim();
  if (!linkKinds.includes(kind) || text.length > MAX_LINK_LENGTH) return null;
  if (kind === 'phone') return phoneLink(text, region);
  return kind === 'website' ? webLink(text) : networkLink(text, networks[kind]);
}

/** A stored link as people read it: "example.com/me", "+44 7400 123456". */
export const linkText = (url) =>
  url.startsWith('tel:')
    ? parsePhoneNumberFromString(url.slice('tel:'.length)).formatInternational()
    : url.replace(/^https:\/\/(www\.)?/, '').replace(/\/$/, '');
