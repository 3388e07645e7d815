import { randomUUID } from 'node:crypto';
import { saveList } from '#server/features/lists/lists.js';
import { ownReferrals } from '#server/features/referrals/own.js';
import { saveProfessional } from '#server/features/saved/saved.js';
import { sendList } from '#server/features/sent-lists/sending.js';
import { converse, favouriteIn } from './stories.js';

const question = 'Hello, what would you charge to swap our electric shower for a mixer?';

const showerQuotes = [
  { amount: 640, description: 'Mixer shower and pump, supplied and fitted' },
  { amount: 495, description: 'Fit a mixer shower. You supply the unit.' },
  { amount: 820, description: 'Thermostatic mixer, pump and retiling the patch' },
];

const friendsNotes = {
  electrical: 'Best to ring before eight.',
  cleaning: 'Did the whole house before we moved in.',
};

/** Three quotes for one job, side by side. */
async function gatherQuotes(builder, { cast, professionals }) {
  const seeker = builder.users.get(cast.seeker);
  const plumbers = professionals.filter(
    ({ person, profile }) => profile.category === 'plumbing' && person !== cast.professional,
  );
  const itemIds = [];
  for (const [index, quote] of showerQuotes.entries()) {
    const pro = plumbers[index];
    const lines = [
      ['client', question],
      ['pro', { quote }],
      ['client', 'Thank you. I will let you know next week.'],
    ];
    await converse(builder, { client: cast.seeker, pro, startedDaysAgo: 3 + index, lines });
    itemIds.push(builder.profiles.get(pro).id);
    await saveProfessional(builder.daysAgo(60 + index), seeker, itemIds.at(-1), {});
  }
  await saveList(builder.daysAgo(5), seeker, randomUUID(), { name: 'New shower', itemIds });
}

/** A list of the owner's referrals, and of the circle's favourite in each category of `notes`. */
async function listFavourites({ daysAgo, profiles }, town, owner, name, notes) {
  const then = daysAgo(2);
  const itemIds = (await ownReferrals(then, owner, { count: 5 })).map(({ id }) => id);
  for (const [category, note] of Object.entries(notes)) {
    itemIds.push(profiles.get(favouriteIn(town, category)).id);
    await saveProfessional(then, owner, itemIds.at(-1), { note, onlyIfNew: true });
  }
  return saveList(then, owner, randomUUID(), { name, itemIds });
}

export async function drawUpLists(builder, town) {
  const [seeker, friend] = ['seeker', 'closeFriend'].map((role) =>
    builder.users.get(town.cast[role]),
  );
  await gatherQuotes(builder, town);
  await listFavourites(builder, town, seeker, 'The house', { electrical: '' });
  const { id } = await listFavourites(builder, town, friend, 'My regulars', friendsNotes);
  await sendList(builder.daysAgo(1), friend, id, { to: seeker.id, withNotes: true });
}
