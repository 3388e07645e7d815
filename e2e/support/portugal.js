// A seeker in Lisbon, whose friend trusts professionals from there to Porto.
import assert from 'node:assert/strict';
import { LISBON } from '#server/testing/people.js';
import { eventually } from '#server/testing/wait.js';

export const PORTO = { lat: 41.15, lng: -8.61 };
const kmNorth = (km) => ({ lat: LISBON.lat + km / 111.2, lng: LISBON.lng });

export async function seekerWhoseFriendTrusts(server, professionals) {
  const seeker = await server.signUp({ name: 'Ana' });
  const friend = await server.signUp({ name: 'Bea', home: PORTO });
  await server.connect(seeker, friend);
  for (const fields of professionals) {
    await server.recommend(friend, await server.signUpProfessional(fields));
  }
  return seeker;
}

export const trusted = [
  { name: 'Nuno Near', ...kmNorth(3) },
  { name: 'Marta Middle', category: 'electrical', ...kmNorth(18) },
  { name: 'Mario Middle', category: 'massage', ...kmNorth(18.4) },
  { name: 'Paula Porto', ...PORTO },
];

export const map = (page) => page.getByRole('region', { name: 'Map' });

export const listsOnly = (page, names) =>
  eventually(async () => {
    const cards = await page.getByTestId('professional-card').allTextContents();
    const listed = cards.map((text) => trusted.find(({ name }) => text.includes(name)).name);
    assert.deepEqual(listed.sort(), [...names].sort());
  });
