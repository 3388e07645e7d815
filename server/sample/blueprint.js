import { distanceKm, roundToArea } from '#rules/distance.js';
import { foldedWords } from '#rules/fold.js';
import { createChance } from './chance.js';
import { scenesByCategory } from './pictures/scenes.js';
import { inventResidents, pointIn } from './residents.js';
import {
  afterthoughts,
  commonTrades,
  generalPraise,
  rarerTrades,
  trades,
  workingHabits,
} from './trades/index.js';

const SEED = 1904;
const SAMPLE_NOTE = '(Sample profile: this person is made up.)';

const closeness = (a, b) => 1 / (1 + distanceKm(a.home, b.home) / 4);

function askingPrice(chance, usual) {
  const step = (usual >= 400 && 50) || (usual >= 40 && 5) || 1;
  return Math.round((usual * chance.between(0.88, 1.18)) / step) * step;
}

// example.com and Ireland's 020 91 numbers are set aside for fiction, so no link reaches anyone.
const linksOf = (chance, person) => [
  { kind: 'phone', url: `tel:+3532091${chance.integer(10000, 99999)}` },
  { kind: 'website', url: `https://${foldedWords(person.displayName).join('')}.example.com` },
];

function professional(chance, person, category, bio) {
  const { services, bios, also = [] } = trades[category];
  const scenes = scenesByCategory[category];
  return {
    person,
    // The first scene is the most telling of the trade, and the first upload is the card's picture.
    scenes: [...new Set([scenes[0], ...chance.some(scenes, chance.pick([1, 2, 2]))])],
    profile: {
      category,
      otherCategories: bio === bios[0] ? also : [],
      bio: `${bio} ${chance.pick(workingHabits)}\n\n${SAMPLE_NOTE}`,
      services: services.map(({ name, price, unit }) => ({
        name,
        price: askingPrice(chance, price),
        currency: 'EUR',
        unit,
      })),
      socialLinks: linksOf(chance, person).slice(0, chance.integer(1, 2)),
      ...roundToArea(pointIn(chance, person.area)),
      areaLabel: person.area.label,
      radiusKm: chance.pick([10, 15, 20, 25, 25, 30, 40]),
      published: true,
    },
  };
}

function inventProfessionals(chance, someTrades, people) {
  return Object.entries(someTrades)
    .flatMap(([category, { bios }]) => bios.map((bio) => ({ category, bio })))
    .map(({ category, bio }, index) => professional(chance, people[index], category, bio));
}

// Most friends live close by, as in a real town.
function inventFriendships(chance, people) {
  return people
    .slice(0, -1)
    .flatMap((person, index) =>
      chance
        .some(people.slice(index + 1), chance.integer(0, 1), (other) => closeness(person, other))
        .map((friend) => [person, friend]),
    );
}

const storiesOf = (category) =>
  trades[category].services.flatMap(({ name, stories }) =>
    stories.map((story) => ({ serviceName: name, story })),
  );

function recommend(chance, pro, authors) {
  const { category, services } = pro.profile;
  const general = generalPraise.map((story) => ({ serviceName: services[0].name, story }));
  const stories = [...chance.shuffled(storiesOf(category)), ...chance.shuffled(general)];
  const endings = chance.shuffled(afterthoughts);
  return authors.map((author, index) => {
    const { serviceName, story } = stories[index];
    const ending = story.includes('@') && chance.happens(0.5) ? '' : ` ${endings[index]}`;
    const text = story.replace('@', pro.person.firstName) + ending;
    return { author, pro, serviceName, text, daysAgo: chance.integer(2, 320) };
  });
}

/** Everything about the sample town, as plain data. The same on every call. */
export function drawUpTown() {
  const chance = createChance(SEED);
  const { cast, extras } = inventResidents(chance);
  const professionals = inventProfessionals(chance, commonTrades, [cast.professional, ...extras]);
  const neighbours = extras.slice(professionals.length - 1);

  const oldFriends = [cast.closeFriend, cast.neighbour, cast.colleague, cast.farFriend];
  const circle = [...oldFriends, ...neighbours.slice(0, 8)];
  const plumbersFriends = [cast.closeFriend, ...neighbours.slice(8, 13)];
  const friendships = [
    ...circle.map((friend) => [cast.seeker, friend]),
    ...plumbersFriends.map((friend) => [cast.professional, friend]),
    ...inventFriendships(chance, [...oldFriends, cast.asker, cast.client, ...extras]),
  ];

  const [plumber, ...others] = professionals;
  plumber.scenes = scenesByCategory.plumbing;
  const strangers = neighbours.filter((person) => !circle.includes(person));
  const clientsOf = (pro, from, count) =>
    chance.some(from, count, (person) => closeness(person, pro.person) ** 2);
  const recommendations = [
    ...recommend(chance, plumber, [...oldFriends, ...clientsOf(plumber, strangers, 8)]),
    ...others.flatMap((pro) =>
      recommend(chance, pro, [
        ...chance.some(circle, chance.pick([0, 0, 0, 0, 0, 0, 1, 1, 1, 2, 3])),
        ...clientsOf(pro, strangers, chance.pick([1, 2, 3, 3, 4, 5, 6, 8])),
      ]),
    ),
  ];

  const specialists = inventProfessionals(chance, rarerTrades, [...strangers].reverse());
  for (const pro of specialists) {
    const others = strangers.filter((person) => person !== pro.person);
    const friends = chance.some(circle, chance.pick([0, 1, 1, 1, 2]));
    professionals.push(pro);
    recommendations.push(
      ...recommend(chance, pro, [...friends, ...clientsOf(pro, others, chance.integer(1, 3))]),
    );
  }

  const people = [...Object.values(cast), ...extras];
  return { chance, cast, circle, people, friendships, professionals, recommendations };
}
