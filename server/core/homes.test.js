import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { distanceKm, roundToArea } from '#rules/distance.js';
import { createChance } from '#server/sample/chance.js';
import { startTestServer } from '#server/testing/server.js';
import { homesWithin, squaresOutside } from './homes.js';

const server = await startTestServer();
after(() => server.close());

const chance = createChance(5);
const anywhere = () => ({ lat: chance.between(-90, 90), lng: chance.between(-180, 180) });
const centres = [
  ...[90, 89.99, 89.8, 89.77, 0, -89.9, -90].map((lat) => ({ ...anywhere(), lat })),
  ...[180, 179.9, 0, -179.99, -180].map((lng) => ({ ...anywhere(), lng })),
  ...Array.from({ length: 20 }, anywhere),
].map(roundToArea);

function homeAround({ lat, lng }) {
  const width = Math.min(180, 0.3 / Math.cos((lat * Math.PI) / 180));
  return roundToArea({
    lat: Math.max(-90, Math.min(90, lat + chance.between(-0.3, 0.3))),
    lng: ((lng + chance.between(-width, width) + 540) % 360) - 180,
  });
}

async function asStored(homes) {
  const [lats, lngs] = ['lat', 'lng'].map((name) => homes.map((home) => home[name]));
  const { rows } = await sql`
    select lat, lng, home_number(lat, lng) as number,
      position(B'1' in square_bit(home_number(lat, lng))) - 1 as square
    from unnest(${lats}::float8[], ${lngs}::float8[]) as home (lat, lng)`.execute(
    server.context.db,
  );
  return rows;
}

test('the runs hold exactly the homes within 25 km, and none of them is in an outside square', async () => {
  let ruledOut = 0;
  for (const centre of centres) {
    const runs = homesWithin(25, centre);
    const edges = runs.flat();
    assert.deepEqual(
      edges,
      edges.toSorted((a, b) => a - b),
    );
    const outside = squaresOutside(runs);

    for (const home of await asStored(Array.from({ length: 1000 }, () => homeAround(centre)))) {
      const isInRun = runs.some(([first, last]) => first <= home.number && home.number <= last);
      const where = JSON.stringify({ centre, home });
      assert.equal(isInRun, distanceKm(centre, home) <= 25, where);
      if (isInRun) assert.equal(outside[home.square], '0', where);
      else ruledOut += Number(outside[home.square]);
    }
  }
  assert.ok(ruledOut > 5000, `the squares ruled out only ${ruledOut} homes`);
});

test('by a pole, a row that lies wholly within 25 km has no gap, whatever the longitude', () => {
  for (let step = -18000; step < 18000; step += 7) {
    const [first, last] = homesWithin(25, { lat: 89.95, lng: step / 100 }).at(-2);
    assert.equal(last - first + 1, 36000, `from longitude ${step / 100}`);
  }
});
