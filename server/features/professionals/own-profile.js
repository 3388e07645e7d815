import { professionalInput } from '#rules/input/professional.js';
import { toMinorUnits } from '#rules/money.js';
import { profileWords } from '#server/core/words.js';
import { profileRecord, refuse, withOwner } from '#server/core/professionals.js';
import { invalidInput } from '#server/http/errors.js';
import { requireUnchanged } from '#server/http/unchanged.js';
import { newSlug } from './slug.js';

const findOwn = (db, user) =>
  withOwner(db).select('p.takenDown').where('p.userId', '=', user.id).executeTakeFirst();

export async function ownProfile(context, user) {
  const row = await findOwn(context.db, user);
  if (!row) throw refuse.noProfileYet();
  return profileRecord(context, row);
}

/** Creates or replaces the user's profile from a `professionalInput`. The slug never changes. */
export async function saveProfile(context, user, input) {
  const services = input.services.map(({ price, ...service }) => ({
    ...service,
    priceMinor: toMinorUnits(price, service.currency),
  }));
  const columns = {
    ...input,
    words: profileWords({ ...input, displayName: user.displayName }),
    services: JSON.stringify(services),
    socialLinks: JSON.stringify(input.socialLinks),
  };
  await context.db
    .insertInto('professionals')
    .values({
      ...columns,
      userId: user.id,
      slug: newSlug(user.displayName, input.category),
      createdAt: context.clock.now(),
    })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(columns))
    .execute()
    .catch((error) => {
      throw error.constraint === 'taken_down_stays_unpublished' ? refuse.profileTakenDown() : error;
    });
  return ownProfile(context, user);
}

/** Changes the given fields and no others. With no profile yet, they must make a whole one. */
export async function changeProfile(context, user, { was, ...changes }) {
  const row = await findOwn(context.db, user);
  const current = row && profileRecord(context, row);
  if (current) requireUnchanged(current, was, changes);
  const { data, error } = professionalInput.safeParse({ ...current, ...changes });
  if (error) throw invalidInput(error);
  return saveProfile(context, user, data);
}

/** Makes a professional findable under a changed name. */
export async function reindexProfile({ db }, user) {
  const row = await findOwn(db, user);
  if (row)
    await db
      .updateTable('professionals')
      .set({ words: profileWords({ ...row, displayName: user.displayName }) })
      .where('id', '=', row.id)
      .execute();
}
