import { roundToArea } from '#rules/distance.js';
import { createChance } from '#server/sample/chance.js';
import { plumberProfile } from './people.js';

export const townCategories = ['plumbing', 'electrical', 'massage'];
// No two are a typo apart, and none names a trade.
export const townWords = ['zebra', 'walrus', 'quokka', 'narwhal'];

/**
 * A seeded town made through the API, and a plain record of it for the brute-force scorer.
 * `changes` alter both alike.
 */
export async function randomTown(server, { seed, centre, size }) {
  const chance = createChance(seed);
  const people = [];
  const professionals = [];
  const recommendations = [];
  const active = () => people.filter(({ gone }) => !gone);
  const someText = () => `Good ${chance.pick(townWords)} work.`;

  function somePoint() {
    const degrees = () => (chance.between(-1, 1) * chance.pick([5, 30, 60])) / 111;
    const lng = centre.lng + degrees() / Math.cos((centre.lat * Math.PI) / 180);
    return { lat: Math.min(90, centre.lat + degrees()), lng: (((lng % 360) + 540) % 360) - 180 };
  }

  function someTrades() {
    const [category, ...otherCategories] = chance.some(townCategories, chance.pick([1, 1, 2, 3]));
    return { category, otherCategories };
  }

  function twoPeople() {
    const [a, b] = chance.some(active(), 2);
    return a.blocked.has(b) ? twoPeople() : [a, b];
  }

  const activeBy = (author, professional) =>
    recommendations.find(
      (r) =>
        r.author === author &&
        r.professional === professional &&
        ['pending', 'verified'].includes(r.state),
    );

  async function saveProfile(professional, fields) {
    Object.assign(professional, fields);
    const { owner, category, otherCategories, lat, lng, radiusKm, published, text } = professional;
    const place = { lat, lng, radiusKm };
    const profile = {
      ...plumberProfile,
      ...place,
      category,
      otherCategories,
      published,
      bio: text,
    };
    professional.profile = await owner.api.put('/me/professional', profile);
    professional.id = professional.profile.id;
  }

  const someProfessional = () => chance.pick(professionals.filter(({ owner }) => !owner.gone));

  const changes = {
    async connect() {
      const [a, b] = twoPeople();
      if (a.friends.has(b)) return;
      const { id } = await server.connect(a.api, b.api);
      a.friends.set(b, id);
      b.friends.set(a, id);
    },
    async disconnect() {
      const a = chance.pick(active());
      const b = chance.pick([...a.friends.keys()]);
      if (!b || b.gone) return;
      await a.api.delete(`/connections/${a.friends.get(b)}`);
      a.friends.delete(b);
      b.friends.delete(a);
    },
    async recommend() {
      const author = chance.pick(active());
      // The first professionals get the most, so that ceilings differ.
      const [professional] = chance.some(
        professionals,
        1,
        (one) => 1 / (professionals.indexOf(one) + 2),
      );
      const { owner, published } = professional;
      if (owner === author || owner.gone || !published || author.blocked.has(owner)) return;
      const replaced = activeBy(author, professional);
      if (replaced) replaced.state = 'withdrawn';
      const [hired, text] = [chance.happens(0.9), someText()];
      const { id } = await server.recommend(author.api, professional, { hired, text });
      recommendations.push({
        id,
        author,
        professional,
        text,
        state: hired ? 'verified' : 'pending',
      });
    },
    async withdraw() {
      const recommendation = chance.pick(recommendations.filter(({ author }) => !author.gone));
      await recommendation.author.api.delete(`/recommendations/${recommendation.id}`);
      recommendation.state = 'withdrawn';
    },
    async move() {
      const person = chance.pick(active().filter(({ moves }) => moves < 3));
      const point = somePoint();
      await person.api.patch('/me', { homeLat: point.lat, homeLng: point.lng });
      Object.assign(person, { home: roundToArea(point), moves: person.moves + 1 });
    },
    async block() {
      const [a, b] = twoPeople();
      await a.api.post('/blocks', { userId: b.api.id });
      for (const [one, other] of [
        [a, b],
        [b, a],
      ]) {
        one.blocked.add(other);
        one.friends.delete(other);
      }
    },
    async leave() {
      const person = chance.pick(active());
      await person.api.delete('/me');
      person.gone = true;
    },
    relocate: () => saveProfile(someProfessional(), { ...somePoint(), text: someText() }),
    changeTrades: () => saveProfile(someProfessional(), someTrades()),
    togglePublished() {
      const professional = someProfessional();
      return saveProfile(professional, { published: !professional.published });
    },
    buyPlan: () =>
      someProfessional().owner.api.post('/entitlements/verify', {
        receipt: `test-${seed}-${chance.integer(0, 1e9)}`,
        platform: 'ios',
      }),
  };

  for (let made = 0; made < size; made += 1) {
    const point = somePoint();
    const api = await server.signUp({ home: point });
    people.push({
      api,
      home: roundToArea(point),
      friends: new Map(),
      blocked: new Set(),
      moves: 0,
    });
  }
  // Some share one spot, so that ties on distance fall to the id.
  const sharedSpot = somePoint();
  for (const owner of people.slice(0, size / 2)) {
    const professional = {
      owner,
      ...someTrades(),
      radiusKm: chance.pick([5, 25, 60, 100]),
      published: true,
    };
    await saveProfile(professional, {
      ...(chance.happens(0.3) ? sharedSpot : somePoint()),
      text: someText(),
    });
    professionals.push(professional);
  }
  for (let made = 0; made < size * 2; made += 1) await changes.connect();
  for (let made = 0; made < size * 5; made += 1) await changes.recommend();

  return { chance, active, professionals, recommendations, changes, somePoint };
}
