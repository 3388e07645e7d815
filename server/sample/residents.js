import { foldedWords } from '#rules/fold.js';
import { sampleTown } from '#server/features/status/sample-accounts.js';
import { areaNamed, areas } from './areas.js';
import { communities } from './names.js';

const POPULATION = 300;

const account = (role) => sampleTown.accounts.find((candidate) => candidate.role === role);
const named = (displayName) => ({ displayName });

// The people whom the demo's own story needs: name, area, and how they are drawn.
const castList = {
  seeker: [account('seeker'), 'Rathmines', 'women', '#F8D9C4', '#B5532A'],
  professional: [account('professional'), 'Terenure', 'men', '#F3C9AC', '#6B4226'],
  newcomer: [account('newcomer'), 'Stoneybatter', 'men', '#7B4A2D', '#201A1A'],
  closeFriend: [named('Ana Ferreira'), 'Ranelagh', 'women', '#DDA877', '#2F2320'],
  neighbour: [named('Conor Walsh'), 'Rathmines', 'men', '#F8D9C4', '#8D5A2B'],
  colleague: [named('Priya Nair'), 'Sandymount', 'women', '#C68B5C', '#201A1A'],
  farFriend: [named('Maeve Brennan'), 'Drogheda', 'women', '#F3C9AC', '#A9ADB5'],
  asker: [named('Jonas Weber'), 'Phibsborough', 'men', '#F3C9AC', '#D6A55A'],
  client: [named('Helen Doyle'), 'Dundrum', 'women', '#EDBC9B', '#6B4226'],
};

export const pointIn = (chance, area) => ({
  lat: area.lat + chance.between(-0.006, 0.006),
  lng: area.lng + chance.between(-0.009, 0.006),
});

const resident = (chance, { displayName, identifier }, area, looks) => ({
  displayName,
  firstName: displayName.split(' ')[0],
  identifier: identifier ?? `${foldedWords(displayName).join('.')}@example.com`,
  area,
  home: pointIn(chance, area),
  looks,
});

function stranger(chance) {
  const [community] = chance.some(communities, 1, ({ weight }) => weight);
  const [area] = chance.some(areas, 1, ({ weight }) => weight);
  const gender = chance.pick(['women', 'men']);
  const name = `${chance.pick(community[gender])} ${chance.pick(community.surnames)}`;
  const looks = { gender, skin: chance.pick(community.skin), hair: chance.pick(community.hair) };
  return resident(chance, named(name), area, looks);
}

export function inventResidents(chance) {
  const cast = Object.fromEntries(
    Object.entries(castList).map(([role, [who, area, gender, skin, hair]]) => [
      role,
      resident(chance, who, areaNamed(area), { gender, skin, hair }),
    ]),
  );
  const byName = new Map(Object.values(cast).map((person) => [person.displayName, person]));
  const extras = [];
  while (byName.size < POPULATION) {
    const person = stranger(chance);
    if (byName.has(person.displayName)) continue;
    byName.set(person.displayName, person);
    extras.push(person);
  }
  return { cast, extras };
}
