import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import fc from 'fast-check';
import { distanceKm } from '#rules/distance.js';
import { namePoint } from './labels.js';
import { loadPlaceIndex, pointOf } from './place-index.js';
import { searchPlaces } from './search.js';
import { townNamed } from './town-named.js';

let index;
before(async () => {
  index = await loadPlaceIndex();
});

const labels = (text, options) => searchPlaces(index, text, options).map(({ label }) => label);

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
    const [first] = searchPlaces(index, text);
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

describe('naming a point', () => {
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

  test('is never the start of a name, nor a typo', async () => {
    for (const text of ['Milton Key', 'Mancester', 'my kitchen', '']) {
      assert.equal(await named(text), undefined, text);
    }
  });
});
