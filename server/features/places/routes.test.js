import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { strToU8, zipSync } from 'fflate';
import { acceptTasks } from '#server/operator/control.js';
import { samplePostcodes } from '#server/testing/postcodes.js';
import { runCommand } from '#server/testing/process.js';
import { removeFolder, scratchFolder } from '#server/testing/scratch.js';
import { startTestServer } from '#server/testing/server.js';
import { cropLand, loadLand } from '#server/features/map/land.js';
import { cropTowns } from '#server/features/map/towns.js';
import { loadPlaceIndex } from './place-index.js';
import { readPostcodeFiles } from './postcodes/read-files.js';
import { importPostcodes } from './postcodes/store.js';

let server;
let user;
before(async () => {
  server = await startTestServer();
  user = await server.signUp();
});
after(() => server.close());

const ask = (path, query, headers) =>
  user.request('GET', `${path}?${new URLSearchParams(query)}`, undefined, headers);
const firstPlace = async (query, headers) => (await ask('/places', query, headers)).body.items[0];

test('a place comes with its label and point, in the language asked for', async () => {
  assert.deepEqual(await firstPlace({ q: 'lis' }), {
    label: 'Lisbon, Portugal',
    name: 'Lisbon',
    area: 'Portugal',
    lat: 38.71667,
    lng: -9.13333,
    match: 'name',
    warning: null,
  });
  assert.equal(
    (await firstPlace({ q: 'wien' }, { 'accept-language': 'de' })).label,
    'Wien, Österreich',
  );
});

test('a point to search near decides between namesakes', async () => {
  assert.match((await firstPlace({ q: 'Perth', lat: 56, lng: -3.2 })).label, /Scotland/);
  assert.match((await firstPlace({ q: 'Perth', lat: 0, lng: 0 })).label, /Australia/);
});

test('pasted coordinates and map links keep their point and get a name', async () => {
  const pasted = [
    ['69,6489 18,9551', 'Tromsø', 69.6489, 18.9551],
    ['https://www.google.com/maps/@-1.2833,36.8167,15z', 'Nairobi', -1.2833, 36.8167],
    ['https://maps.apple.com/?ll=27.7017,85.3206', 'Kathmandu', 27.7017, 85.3206],
    ['42.8794° S, 147.3294° E', 'Hobart', -42.8794, 147.3294],
    ['geo:-12.0432,-77.0282', 'Lima', -12.0432, -77.0282],
    ['N 48° 12.000 E 011° 42.000', 'Aschheim', 48.2, 11.7],
    ['\u200e69.6489, 18.9551', 'Tromsø', 69.6489, 18.9551],
    ['google.com/maps/dir//48.20,11.70/@48.15,11.60,12z', 'Aschheim', 48.2, 11.7],
    ['0, 0', '0.00, 0.00', 0, 0],
  ];
  for (const [q, ...expected] of pasted) {
    const { name, lat, lng, match } = await firstPlace({ q });
    assert.deepEqual([name, lat, lng, match], [...expected, 'coordinates']);
  }
});

test('a plus code gives its point, and a short one needs its town', async () => {
  for (const q of ['8FWH6P22+22', '8fwh6p22+222', '6P22+22 München']) {
    const { lat, lng, match } = await firstPlace({ q });
    assert.deepEqual([lat.toFixed(3), lng.toFixed(3), match], ['48.200', '11.700', 'coordinates']);
  }
});

test('the region is preferred, and a postcode that is not loaded asks for the town', async () => {
  assert.match((await firstPlace({ q: 'Perth', region: 'gb' })).label, /Scotland/);
  assert.equal((await firstPlace({ q: '94103', region: 'US' })).name, 'San Francisco');
  const { body } = await ask('/places', { q: '1070', region: 'AT' });
  assert.deepEqual(body.items, []);
  assert.match(body.notice, /type the town/);
});

test("a device's position gets the nearest place's name", async () => {
  const { body } = await ask('/places/nearest', { lat: 52.5, lng: 13.4 });
  assert.deepEqual([body.label, body.lat, body.lng], ['Kreuzberg, Berlin, Germany', 52.5, 13.4]);
  assert.equal(body.largeTown.name, 'Berlin');
});

test('odd text is only text', async () => {
  for (const q of ['', ' ', '%', '_', "'", '\\', '🙂', '\0']) {
    const { status, body } = await ask('/places', { q });
    assert.deepEqual([status, body.items], [200, []]);
  }
});

test('bad input is refused, naming the field and the cause', async () => {
  const refused = [
    ['/places', { q: 'x'.repeat(201) }, 'q', /at most 200/],
    ['/places', { q: '151.2, -33.9' }, 'q', /latitude first/],
    ['/places', { q: 'https://maps.app.goo.gl/abc' }, 'q', /no coordinates/],
    ['/places', { q: '6P22+22' }, 'q', /Type the town after it/],
    ['/places', { q: 'Lima', lat: 12 }, 'lng', /together/],
    ['/places/nearest', { lat: 91, lng: 0 }, 'lat', /90 or less/],
    ['/places/nearest', { lat: 0, lng: -181 }, 'lng', /-180 or more/],
    ['/places/nearest', { lat: 'north', lng: 0 }, 'lat', /number/],
    ['/map', { bounds: '10,50,9,51' }, 'bounds', /west,south,east,north/],
    ['/map', { bounds: '10,50,11,95' }, 'bounds.3', /90 or less/],
  ];
  for (const [path, query, field, cause] of refused) {
    const { status, body } = await ask(path, query);
    assert.deepEqual([status, body.field], [400, field]);
    assert.match(body.message, cause);
  }
});

describe('goodword places import', () => {
  const [britain, germany] = samplePostcodes.map(({ lines }) => lines);
  const nameOf = async (q) => (await firstPlace({ q, region: 'GB' }))?.name;
  let folder;
  let stopTasks;
  before(async () => {
    folder = await scratchFolder();
    stopTasks = await acceptTasks(server.context);
  });
  after(() => Promise.all([stopTasks(), removeFolder(folder)]));

  async function saved(name, content) {
    await writeFile(join(folder, name), content);
    return join(folder, name);
  }

  test('loads text and zip files into a running server, and can be repeated', async () => {
    assert.equal(await nameOf('LS6'), undefined);
    const zip = zipSync({ 'readme.txt': strToU8('About'), 'DE.txt': strToU8(germany) });
    const files = [await saved('GB.txt', britain), await saved('DE.zip', zip)];
    const { code, stdout } = await runCommand(['places', 'import', ...files], server.env);
    assert.equal(code, 0);
    assert.match(stdout, /^GB: 4 postcodes\nDE: 2 postcodes\n/);
    assert.deepEqual([await nameOf('LS6'), await nameOf('D-50823')], ['Leeds', 'Köln']);

    const fewer = britain.replace(/.*LS6.*\n/, '');
    await importPostcodes(server.context, { countries: [{ country: 'GB', lines: fewer }] });
    const names = [await nameOf('LS6'), await nameOf('SW4'), await nameOf('D-50823')];
    assert.deepEqual(names, [undefined, 'Clapham', 'Köln']);
  });

  test('keeps only the first part of a full postcode', async () => {
    const line = (code, lat) => `GB\t${code}\tLeeds\tEngland\tENG\t\t\t\t\t${lat}\t-1.5\t6`;
    const text = `\ufeff${line('LS6 1AB', 53.8)}\r\n${line('LS6 2CD', 53.9)}\r\n`;
    const { countries } = await readPostcodeFiles([await saved('GB_full.txt', text)]);
    assert.equal(countries[0].lines, 'GB\tLS6\tLeeds\tEngland\tENG\t\t\t\t\t53.8500\t-1.5000');
  });

  test('refuses a faulty file, naming the line and the cause', async () => {
    const faults = [
      [germany.replace('50823', '1099'), /Line 2: "1099" is not a code of 5 digits/],
      [germany.replace('52.53', 'north'), /Line 1: "north" is not a latitude/],
      [germany.replace('DE', 'DE.'), /Line 1: "DE." is not a country/],
      [germany.slice(0, -30), /Line 2: it has \d tab-separated columns/],
      [germany.replaceAll('\t', ';'), /no line of 12 tab-separated columns/],
      [Buffer.from(germany, 'latin1'), /neither UTF-8 text nor a whole zip/],
    ];
    for (const [content, cause] of faults) {
      await assert.rejects(readPostcodeFiles([await saved('DE.txt', content)]), cause);
    }
  });
});

// The map's towns come from the place index, which this file has built already.
const crop = async (bounds) => (await ask('/map', { bounds })).body;

function isOnLand({ land }, lat, lng) {
  const crossesEastward = ([latA, lngA], [latB, lngB]) =>
    latA > lat !== latB > lat && lng < lngA + ((lat - latA) * (lngB - lngA)) / (latB - latA);
  const crossings = land.flatMap((ring) =>
    ring.filter((point, at) => crossesEastward(point, ring.at(at - 1))),
  );
  return crossings.length % 2 === 1;
}

test("the map's crop of a city is small, with its coast and its largest town first", async () => {
  const lisbon = await crop('-9.75,38.375,-8.75,39');
  assert.equal(lisbon.towns[0].name, 'Lisbon');
  assert.deepEqual([isOnLand(lisbon, 38.75, -9.15), isOnLand(lisbon, 38.6, -9.6)], [true, false]);
  assert.ok(JSON.stringify(lisbon).length < 15_000);
});

test('a crop far from any coast is all land, and an inland sea is water', async () => {
  assert.ok(isOnLand(await crop('13,52,14,53'), 52.5, 13.4));
  assert.ok(!isOnLand(await crop('50,41,52,43'), 42, 51));
});

test('a crop runs on across longitude 180, from either side', async () => {
  for (const shift of [0, -360]) {
    const chukotka = await crop(`${175 + shift},63,${185 + shift},70`);
    const land = [179.5, 180.5].map((lng) => isOnLand(chukotka, 67.5, lng + shift));
    assert.deepEqual([...land, isOnLand(chukotka, 63.5, 182 + shift)], [true, true, false]);
    const town = chukotka.towns.find(({ name }) => name === 'Egvekinot');
    assert.equal(Math.round(town.lng), 181 + shift);
  }
});

test('a crop of the whole world, or of four, has its continents and largest cities', async () => {
  for (const [bounds, shifts] of [
    ['-180,-90,180,90', [0]],
    ['-720,-90,720,90', [-360, 0, 360]],
  ]) {
    const world = await crop(bounds);
    for (const shift of shifts) {
      const spots = [
        [20, 10],
        [-25, 135],
        [-80, 0],
        [30, -40],
        [-30, 80],
      ];
      const land = spots.map(([lat, lng]) => isOnLand(world, lat, lng + shift));
      assert.deepEqual(land, [true, true, true, false, false]);
    }
    assert.equal(
      world.towns.filter(({ name }) => name === 'São Paulo').length,
      shifts.length > 1 ? 4 : 1,
    );
  }
});

test('a wide crop looks at a small share of the coast and of the towns', async () => {
  let reads = 0;
  const counted = (numbers) =>
    new Proxy(numbers, { get: (target, key) => ((reads += 1), target[key]) });
  const [scales, index] = [await loadLand(), await loadPlaceIndex()];
  const bounds = { west: -720, south: -90, east: 720, north: 90 };

  cropLand(
    scales.map((scale) => ({ ...scale, points: counted(scale.points) })),
    bounds,
  );
  assert.ok(reads < scales.at(-1).points.length / 2, `${reads} reads of the coast`);
  reads = 0;
  cropTowns({ ...index, weights: counted(index.weights) }, bounds, 'en');
  assert.ok(reads < index.weights.length, `${reads} reads of towns`);
});
