import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import fc from 'fast-check';
import { distanceKm } from '#rules/distance.js';
import { samplePostcodes } from '#server/testing/postcodes.js';
import { largeTownNear, namePoint } from './nearest.js';
import { pointOf } from './place.js';
import { loadPlaceIndex } from './place-index.js';
import { buildPostalIndex } from './postcodes/postal-index.js';
import { searchPlaces } from './search.js';
import { townNamed } from './town-named.js';

let index;
let postal;
before(async () => {
  index = await loadPlaceIndex();
  postal = await buildPostalIndex(index, samplePostcodes);
});

const search = (text, options) => searchPlaces({ towns: index, postal }, text, options);
const labels = (text, options) => search(text, options).items.map(({ label }) => label);

const LISBON = 'Lisbon, Portugal';
const MUNICH = 'Munich, Bavaria, Germany';
const NAIROBI = 'Nairobi, Nairobi County, Kenya';
const CAPE_TOWN = 'Cape Town, Western Cape, South Africa';
const CAIRO = 'Cairo, Egypt';
const TOKYO = 'Tokyo, Japan';
const MUMBAI = 'Mumbai, Maharashtra, India';
const SYDNEY = 'Sydney, New South Wales, Australia';
const SAO_PAULO = 'São Paulo, Brazil';
const NEW_YORK = 'New York City, New York, United States';
const SPRINGFIELD = 'Springfield, Illinois, United States';

const byName = {
  'the start of a name': {
    lis: LISBON,
    nairo: NAIROBI,
    mumb: MUMBAI,
    sydn: SYDNEY,
    'new yo': NEW_YORK,
    'sao pa': SAO_PAULO,
  },
  'a local or English name': {
    Lisboa: LISBON,
    Cologne: 'Köln, North Rhine-Westphalia, Germany',
    Kaapstad: CAPE_TOWN,
    القاهرة: CAIRO,
    東京: TOKYO,
    Bombay: MUMBAI,
    'Ciudad de México': 'Mexico City, Mexico',
    'Tāmaki Makaurau': 'Auckland, New Zealand',
  },
  'a name with or without its accents': {
    Tromso: 'Tromsø, Norway',
    Lodz: 'Łódź, Łódź Voivodeship, Poland',
    Giessen: 'Gießen, Hesse, Germany',
    MÜNCHEN: MUNICH,
    muenchen: MUNICH,
    Yaounde: 'Yaoundé, Centre, Cameroon',
    Tōkyō: TOKYO,
    'Sao-Paulo': SAO_PAULO,
    Noumea: 'Nouméa, South Province, New Caledonia',
  },
  'a country or county alone': {
    Ireland: 'Dublin, Leinster, Ireland',
    Deutschland: 'Berlin, Germany',
    Kenya: NAIROBI,
    'Co. Cork': 'Cork, Munster, Ireland',
    'County Durham, UK': 'Durham, England, United Kingdom',
  },
  'a name with a typo': {
    Lisbn: LISBON,
    Nairbi: NAIROBI,
    Tokoy: TOKYO,
    Sydeny: SYDNEY,
    'Nwe York': NEW_YORK,
    'Sao Paullo': SAO_PAULO,
    Xape_Town: CAPE_TOWN,
  },
  'a name with its region or country': {
    'Springfield, IL': SPRINGFIELD,
    'springfield illinois usa': SPRINGFIELD,
    'Sprngfield, IL': SPRINGFIELD,
    'Springfield, MA': 'Springfield, Massachusetts, United States',
    'Springfield, Ore': 'Springfield, Oregon, United States',
    'Seattle, Washington': 'Seattle, Washington, United States',
    'st petersburg fl': 'St. Petersburg, Florida, United States',
    'London, ON': 'London, Ontario, Canada',
    'Perth, WA': 'Perth, Western Australia, Australia',
    'Perth, Scotland': 'Perth, Scotland, United Kingdom',
    'Ashford, Kent': 'Ashford, England, United Kingdom',
    'Hyderabad, Pakistan': 'Hyderabad, Sindh, Pakistan',
    'Alexandria, Ägypten': 'Alexandria, Egypt',
    'Córdoba, España': 'Córdoba, Andalusia, Spain',
  },
};

const addresses = {
  'Rua de São Paulo 12, 1200-109 Lisboa': LISBON,
  'Berliner Straße 5, 80331 München': MUNICH,
  '221B Baker Street, London NW1 6XE, UK': 'London, England, United Kingdom',
  '12 London Road, Brighton': 'Brighton, England, United Kingdom',
  'Santa Cruz 12, Madrid': 'Madrid, Spain',
  '123 Main St Springfield IL 62701': SPRINGFIELD,
  '350 5th Ave, New York, NY 10118': NEW_YORK,
  'Av. Paulista, 1578 - Bela Vista, São Paulo - SP, 01310-200, Brasil': SAO_PAULO,
  '12 Long Street, Cape Town, 8001, South Africa': CAPE_TOWN,
  'Kenyatta Avenue, Nairobi, Kenya': NAIROBI,
  '1 Chome-1-2 Oshiage, Sumida City, Tokyo 131-0045, Japan': TOKYO,
  '東京都新宿区西新宿2-8-1': TOKYO,
  '1 Macquarie St, Sydney NSW 2000': SYDNEY,
};

function findsFirst(cases, match) {
  for (const [text, label] of Object.entries(cases)) {
    const [first] = search(text).items;
    assert.deepEqual([text, first?.label, first?.match], [text, label, match]);
  }
}

describe('place search', () => {
  for (const [form, cases] of Object.entries(byName)) {
    test(`finds ${form}`, () => findsFirst(cases, 'name'));
  }

  test('resolves a street address to its town, and says so', () =>
    findsFirst(addresses, 'address'));

  test('a region leaves out the namesakes elsewhere', () => {
    assert.deepEqual(labels('Springfield, IL'), [SPRINGFIELD]);
  });

  test('a street without its town finds nothing', () => {
    assert.deepEqual(labels('12 Main Street'), []);
  });

  test('prefers the nearer of two namesakes, but not a hamlet to a capital', () => {
    const boston = { lat: 42.36, lng: -71.06 };
    assert.match(labels('Springfield', { near: boston })[0], /Massachusetts/);
    assert.match(labels('Paris', { near: boston })[0], /France/);
  });

  test('tells apart namesakes in one region by their district', () => {
    const found = labels('Newport, England');
    assert.ok(found.includes('Newport, Isle of Wight, England, United Kingdom'), found.join('; '));
    assert.equal(new Set(found).size, found.length);
  });

  test('labels in German', () => {
    assert.equal(labels('Munich', { language: 'de' })[0], 'München, Bayern, Deutschland');
  });

  test('takes any text', () => {
    const text = fc.string({ unit: 'binary', maxLength: 200 });
    fc.assert(
      fc.property(text, (typed) => labels(typed, { limit: 3 }).length <= 3),
      { seed: 4, examples: [['%'], ["_'\\"], ['🙂'], ['\0'], ['constructor x'], [', ,']] },
    );
  });
});

const LONDON = 'London, England, United Kingdom';
const LEEDS = 'Leeds, England, United Kingdom';
const COLOGNE = 'Köln, North Rhine-Westphalia, Germany';
const SAN_FRANCISCO = 'San Francisco, California, United States';

describe('as people type it', () => {
  const typedIn = {
    DE: {
      'München-Schwabing': MUNICH,
      'München Leopoldstraße 50': MUNICH,
      'Venloer Str. 200, 50823 Köln-Ehrenfeld': COLOGNE,
      'Köln Venloer Str. 200': COLOGNE,
      'Rothenburg o.d. Tauber': 'Rothenburg ob der Tauber, Bavaria, Germany',
      'Pfaffenhofen a.d. Ilm': 'Pfaffenhofen an der Ilm, Bavaria, Germany',
      'Frankfurt-Sachsenhausen': 'Frankfurt am Main, Hesse, Germany',
      'frankfurt/o.': 'Frankfurt (Oder), Brandenburg, Germany',
      'Dresden-Neustadt': 'Äußere Neustadt, Dresden, Saxony, Germany',
    },
    GB: {
      'Manchester city centre': 'Manchester, England, United Kingdom',
      'London Camden': `Camden Town, ${LONDON}`,
      'Hackney, London': `Hackney, ${LONDON}`,
      'Leeds West Yorkshire': LEEDS,
      Clapham: `Clapham, ${LONDON}`,
      Headingley: LEEDS,
      'Flat B2, 9 Windsor Terrace, Leeds': LEEDS,
      'Newcastle, Co Down': 'Newcastle, Northern Ireland, United Kingdom',
      'Boston, Lincs': 'Boston, England, United Kingdom',
      '45 Manchester Road Bolton': 'Bolton, England, United Kingdom',
    },
    IE: { 'Salthill, Galway': 'Galway, Connacht, Ireland' },
    US: {
      'N Hollywood': 'North Hollywood, California, United States',
      'Colorado Spgs': 'Colorado Springs, Colorado, United States',
      'Albany New York': 'Albany, New York, United States',
      nyc: NEW_YORK,
    },
  };

  test("the town comes first, or its district, with or without the device's region", () => {
    for (const [region, cases] of Object.entries(typedIn)) {
      for (const [text, label] of Object.entries(cases)) {
        const [first] = search(text, { region }).items;
        assert.deepEqual([text, first?.label, first?.warning], [text, label, null]);
        assert.deepEqual([text, labels(text)[0]], [text, label]);
      }
    }
  });

  test('a village near the user does not beat the city that was typed with it', () => {
    const sachsenhausen = { lat: 51.24, lng: 9.01 };
    assert.match(labels('Frankfurt-Sachsenhausen', { near: sachsenhausen })[0], /^Frankfurt am/);
  });

  test('unknown words never lose a town, in any order and with any separator', () => {
    const town = fc.constantFrom('Leeds', 'Köln', 'Milton Keynes', 'Cork', 'San Francisco', 'Graz');
    const unknown = fc.stringMatching(/^zq[a-z]{3,7}$/);
    const separator = fc.constantFrom(' ', ', ', '-', ' - ', '/', ' (', '; ', ' 12 ');
    fc.assert(
      fc.property(town, unknown, unknown, separator, fc.nat(2), (name, one, two, between, at) => {
        const text = [one, two].toSpliced(at, 0, name).join(between);
        assert.equal(search(text).items[0]?.name, name);
      }),
      { seed: 4 },
    );
  });

  test("the device's region decides between namesakes", () => {
    assert.match(labels('Perth', { region: 'GB' })[0], /Scotland/);
    assert.match(labels('Perth', { region: 'AU' })[0], /Australia/);
  });

  test('a place that is abroad, far away or a guess carries a warning', () => {
    const inLeeds = { region: 'US', near: { lat: 53.8, lng: -1.55 } };
    const warningOf = (text, options = inLeeds) => search(text, options).items[0].warning;
    assert.deepEqual(
      ['Otley', 'Winnipeg', 'Truro', 'Harogatte'].map((text) => warningOf(text)),
      [null, 'abroad', 'far', 'unsure'],
    );
    assert.equal(warningOf('Kalamazoo, Texas', { region: 'US' }), 'unsure');
  });
});

describe('postcodes', () => {
  const typedIn = {
    DE: { 'Berlin, Germany': ['10115', 'D-10115', 'd 10115', 'DE 10115', '10115 Berlin'] },
    GB: {
      [`Westminster Abbey, ${LONDON}`]: ['SW1A 1AA', 'sw1a1aa', 'SW1A', 'GB-SW1A 1AA', 'SW1A 1'],
      [LEEDS]: ['LS6', 'ls6 1ab', 'Leeds LS61AB'],
    },
    IE: { 'Dublin 8, Leinster, Ireland': ['D08 XY45', 'd08xy45', 'D8'] },
    US: {
      [SAN_FRANCISCO]: ['94103', '94103-1234', '941031234', 'CA 94103', 'US-94103'],
      [NEW_YORK]: ['10115'],
    },
  };

  test('are taken as typed, and never become part of the label', () => {
    for (const [region, cases] of Object.entries(typedIn)) {
      for (const [label, texts] of Object.entries(cases)) {
        for (const text of texts) {
          const [first] = search(text, { region }).items;
          assert.deepEqual([text, first?.label, first?.match], [text, label, 'postcode']);
        }
      }
    }
  });

  test('give the point within a city, and a house number is not one', () => {
    const [ehrenfeld] = search('Venloer Str. 200, 50823 Köln').items;
    assert.deepEqual([ehrenfeld.lat, ehrenfeld.lng], [50.95, 6.92]);
    assert.deepEqual(labels('10250 Santa Monica Blvd', { region: 'US' }), []);
  });

  test('ask for the town where the country is not loaded', () => {
    assert.deepEqual(search('1070', { region: 'AT' }), { items: [], isUnknownPostcode: true });
    const { items, isUnknownPostcode } = search('75001', { region: 'FR' });
    assert.deepEqual([items[0].warning, isUnknownPostcode], ['abroad', true]);
    assert.equal(search('1070 Wien', { region: 'AT' }).isUnknownPostcode, false);
  });
});

describe('naming a point', () => {
  test('the nearest large town is the city, not one of its boroughs', () => {
    const nameNear = (lat, lng) => largeTownNear(index, { lat, lng }, 'en')?.name;
    assert.deepEqual(
      [nameNear(51.54, -0.1), nameNear(51.24, 9.01), nameNear(0, -140)],
      ['London', 'Kassel', undefined],
    );
  });

  test('gives the place that a scan of all places finds nearest', () => {
    const points = [
      [52.5, 13.41],
      [78.2, 15.6],
      [-16.8, 179.95],
      [-16.8, -179.95],
      [0, 32.5],
      [51.48, 0],
    ];
    for (const [lat, lng] of points) {
      const km = index.lats.map((_, id) => distanceKm({ lat, lng }, pointOf(index, id)));
      const nearest = pointOf(index, km.indexOf(km.reduce((a, b) => Math.min(a, b))));
      const { label } = namePoint(index, nearest, 'en');
      const named = namePoint(index, { lat, lng }, 'en');
      assert.deepEqual([named.label, named.lat, named.lng], [label, lat, lng]);
    }
  });

  test('gives coordinates far from any town', () => {
    assert.equal(namePoint(index, { lat: 0, lng: 0 }, 'en').label, '0.00, 0.00');
  });
});

describe('a town named in a search', () => {
  const leeds = { lat: 53.8, lng: -1.55 };
  const named = async (text, near = leeds) => (await townNamed(text, { near }))?.label;

  test('is found by its whole name, and the namesake near home wins', async () => {
    assert.equal(await named('cork'), 'Cork, Munster, Ireland');
    assert.equal(await named('Derby'), 'Derby, England, United Kingdom');
    assert.match(await named('Derby', { lat: 37.7, lng: -97.3 }), /Kansas/);
    assert.match(await named('Koeln'), /^Köln/);
    assert.match(await named('milton keynes'), /^Milton Keynes/);
  });

  test('is no far namesake of a country, a state or a county at home', async () => {
    for (const text of ['Ireland', 'Kent', 'Surrey', 'England']) {
      assert.equal(await named(text), undefined, text);
    }
    assert.match(await named('Kent', { lat: 47.6, lng: -122.3 }), /Washington/);
    for (const text of ['Luxembourg', 'Berlin', 'Durham', 'New York', 'Salzburg'])
      assert.match(await named(text), new RegExp(`^${text}`));
  });

  test('is never the start of a name, nor a typo', async () => {
    for (const text of ['Milton Key', 'Mancester', 'my kitchen', '']) {
      assert.equal(await named(text), undefined, text);
    }
  });
});
