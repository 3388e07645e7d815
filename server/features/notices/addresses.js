import { defineRefusals } from '#server/http/refusals.js';
import { randomText } from '#server/random-text.js';

export const refuse = defineRefusals({
  noNotices: {
    status: 409,
    en: 'This server sends no e-mail.',
    de: 'Dieser Server versendet keine E-Mails.',
  },
});

export async function noticeSetting({ db, mail }, user) {
  const row = await db
    .selectFrom('noticeAddresses')
    .select('address')
    .where('userId', '=', user.id)
    .executeTakeFirst();
  return { available: mail.available, address: row?.address ?? null };
}

/** Keeps a confirmed address. A new token, so that mail to the old one cannot unsubscribe it. */
export function subscribe({ db, clock }, user, identifier, language) {
  const columns = {
    address: identifier.value,
    language,
    token: randomText('abcdefghijklmnopqrstuvwxyz0123456789', 26),
  };
  return db
    .insertInto('noticeAddresses')
    .values({ userId: user.id, toldUntil: clock.now(), ...columns })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(columns))
    .execute();
}

/** Forgets the address, by `{ userId }` or `{ token }`. */
export const unsubscribe = ({ db }, match) =>
  db
    .deleteFrom('noticeAddresses')
    .where((where) => where.and(match))
    .execute();
