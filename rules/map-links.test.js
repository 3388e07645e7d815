import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { mapLink, parsePoint } from './map-links.js';

const near = (actual, [lat, lng], text) => {
  assert.ok(actual, `no point in ${text}`);
  assert.ok(Math.abs(actual.lat - lat) < 1e-4 && Math.abs(actual.lng - lng) < 1e-4, text);
};

test('coordinates are read as people paste them', () => {
  const forms = {
    '52.52, 13.405': [52.52, 13.405],
    ' (−33.9258 18.4232) ': [-33.9258, 18.4232],
    '52,52 13,405': [52.52, 13.405],
    '52,52; -13,405': [52.52, -13.405],
    '52,13': [52, 13],
    '0, 0': [0, 0],
    '33.8688° S, 151.2093° E': [-33.8688, 151.2093],
    '52,5° N 13,4° O': [52.5, 13.4],
    '40°41′21″N 74°02′42″W': [40.68917, -74.045],
    "N 52° 31.2' E 13° 24.3'": [52.52, 13.405],
    'N 48° 12.000 E 011° 42.000': [48.2, 11.7],
    'N48 12.000 E11 42.000': [48.2, 11.7],
    '48 12 30 N 11 42 0 E': [48.20833, 11.7],
    '\u200e48.2, \u202a11.7\u202c': [48.2, 11.7],
    '74.045W 40.689N': [40.689, -74.045],
    "-0°30', 10°": [-0.5, 10],
  };
  for (const [text, point] of Object.entries(forms)) near(parsePoint(text), point, text);
});

test('map links give their marked spot, or else the middle of their view', () => {
  const links = {
    'https://www.google.com/maps/@-1.2833,36.8167,15z': [-1.2833, 36.8167],
    'https://www.google.com/maps/place/Tower/@48.85,2.29,17z/data=!3m1!3d48.8584!4d2.2945': [
      48.8584, 2.2945,
    ],
    'https://www.google.com/maps/search/?api=1&query=35.6895%2C139.6917': [35.6895, 139.6917],
    'maps.google.com/?q=-34.6,+-58.38': [-34.6, -58.38],
    'https://maps.apple.com/?ll=50.894967,4.341626&q=100%': [50.894967, 4.341626],
    'https://maps.apple.com/place?coordinate=37.33,-122.01': [37.33, -122.01],
    'https://www.openstreetmap.org/#map=12/-33.8688/151.2093': [-33.8688, 151.2093],
    'https://www.bing.com/maps?cp=47.6%7E-122.33&lvl=11': [47.6, -122.33],
    'https://yandex.com/maps/?ll=37.6173%2C55.7558&z=10': [55.7558, 37.6173],
    'geo:0,0?q=34.99,-106.61(Treasure)': [34.99, -106.61],
    'google.com/maps/dir//48.20,11.70/@48.15,11.60,12z': [48.2, 11.7],
    'https://www.google.com/maps/dir/48.1,11.5/48.2,+11.7/@48.15,11.6,12z': [48.2, 11.7],
    'https://www.google.com/maps/dir/A/B/@48.15,11.6,12z/data=!1d11.5!2d48.1!1d11.7!2d48.2': [
      48.2, 11.7,
    ],
    'https://maps.apple.com/?saddr=48.1,11.5&daddr=48.2,11.7&ll=48.15,11.6': [48.2, 11.7],
    'https://www.openstreetmap.org/directions?route=48.1%2C11.5%3B48.2%2C11.7#map=9/48.15/11.6': [
      48.2, 11.7,
    ],
    'geo:78.22,15.65;u=35': [78.22, 15.65],
  };
  for (const [link, point] of Object.entries(links)) near(parsePoint(link), point, link);
});

test('names, addresses and links without coordinates hold no point', () => {
  for (const text of [
    '',
    'Berlin',
    '12 High St',
    '1100-053',
    '110 00',
    '10115',
    'https://www.google.com/maps/dir/48.1,11.5/Ismaning/@48.15,11.6,12z',
    'https://maps.app.goo.gl/x1',
    'geo:0,0?q=Berlin',
  ]) {
    assert.equal(parsePoint(text), null, text);
  }
});

test('each platform gets its own form of link', () => {
  const place = { lat: 0, lng: 13.4, label: 'Ana & Co (Mitte)' };
  const name = 'Ana%20%26%20Co%20%28Mitte%29';
  assert.equal(mapLink('ios', place), `https://maps.apple.com/?ll=0.000000,13.400000&q=${name}`);
  assert.equal(mapLink('android', place), `geo:0.000000,13.400000?q=0.000000,13.400000(${name})`);
  assert.doesNotMatch(mapLink('web', { lat: 0, lng: 1e-7 }), /e-7/);
});

test('a link that the app makes reads back as its place', () => {
  const degrees = (most) => fc.double({ min: -most, max: most, noNaN: true });
  const platform = fc.constantFrom('ios', 'android', 'web');
  fc.assert(
    fc.property(platform, degrees(90), degrees(180), (system, lat, lng) => {
      const link = mapLink(system, { lat, lng, label: 'Studio 5' });
      near(parsePoint(link), [lat, lng], link);
    }),
    { seed: 4 },
  );
});
