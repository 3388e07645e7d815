import { professionalInput } from '#rules/input/professional.js';
import { inTransaction } from '#server/database/transaction.js';
import { acceptRequest, requestConnection } from '#server/features/circle/connections.js';
import { addImage } from '#server/features/gallery/changes.js';
import { saveProfile } from '#server/features/professionals/own-profile.js';
import { recommend } from '#server/features/recommendations/writing.js';
import { askAround } from './asks.js';
import { drawUpTown } from './blueprint.js';
import { createBuilder } from './builder.js';
import { drawUpLists } from './lists.js';
import { drawPortrait } from './pictures/portrait.js';
import { drawScene } from './pictures/scenes.js';
import { passNamesOn } from './referrals.js';
import { tellStories } from './stories.js';

const FOUNDED_DAYS_AGO = 365;
const AT_ONCE = 8;

// Pictures are encoded off the main thread, so a few people at a time is much quicker than one.
async function forEachAtOnce(items, work) {
  const queue = items.values();
  const worker = async () => {
    for (const item of queue) await work(item);
  };
  await Promise.all(Array.from({ length: AT_ONCE }, worker));
}

function settle(builder, { chance, cast, people, circle, professionals }) {
  const known = new Set([
    ...Object.values(cast),
    ...circle,
    ...professionals.map(({ person }) => person),
  ]);
  const arrivals = people.map((person) => ({
    person,
    days: person === cast.newcomer ? 0 : FOUNDED_DAYS_AGO,
    portrait: (known.has(person) || chance.happens(0.4)) && drawPortrait(chance, person.looks),
  }));
  return forEachAtOnce(arrivals, ({ person, days, portrait }) =>
    builder.signUp(builder.daysAgo(days), person, portrait),
  );
}

function openBusinesses(builder, { chance, professionals }) {
  const then = builder.daysAgo(FOUNDED_DAYS_AGO);
  const drawn = professionals.map((pro) => ({
    pro,
    pictures: pro.scenes.map((name) => ({ name, svg: drawScene(chance, name) })),
  }));
  return forEachAtOnce(drawn, async ({ pro, pictures }) => {
    const owner = builder.users.get(pro.person);
    builder.profiles.set(pro, await saveProfile(then, owner, professionalInput.parse(pro.profile)));
    for (const { name, svg } of pictures) {
      await addImage(then, owner, (await builder.upload(then, owner, name, svg)).id);
    }
  });
}

async function makeFriends({ daysAgo, users }, { friendships }) {
  const then = daysAgo(FOUNDED_DAYS_AGO);
  for (const pair of friendships) {
    const [asker, friend] = pair.map((person) => users.get(person));
    const { id } = await requestConnection(then, asker, friend.id);
    await acceptRequest(then, friend, id);
  }
}

async function spreadTheWord({ daysAgo, users, profiles }, { recommendations }) {
  for (const { author, pro, serviceName, text, daysAgo: days } of recommendations) {
    const professionalId = profiles.get(pro).id;
    await recommend(daysAgo(days), users.get(author), {
      professionalId,
      serviceName,
      text,
      hired: true,
    });
  }
}

/** Fills an empty database with a made-up town, through the same functions that the API calls. */
export const seedSampleTown = (outer) =>
  // All or nothing, so that an interrupted first start leaves no half-built town.
  inTransaction(outer, async (context) => {
    const town = drawUpTown();
    const builder = createBuilder(context);
    for (const step of [
      settle,
      openBusinesses,
      makeFriends,
      spreadTheWord,
      tellStories,
      passNamesOn,
      askAround,
      drawUpLists,
    ]) {
      await step(builder, town);
    }
  });
