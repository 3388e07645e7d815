import { hashColumn } from '#server/core/hashes.js';

const ways = [
  { kind: 'phone', other: 'email', words: 'a phone number', setting: 'SMS_URL' },
  { kind: 'email', other: 'phone', words: 'an e-mail address', setting: 'SMTP_URL' },
];

/** Warnings for the operator about accounts that no code can reach. */
export async function strandedAccounts({ db, codeDelivery }) {
  const warnings = [];
  for (const { kind, other, words, setting } of ways) {
    if (codeDelivery.kinds.includes(kind)) continue;
    const { count } = await db
      .selectFrom('users')
      .select(({ fn }) => fn.countAll().as('count'))
      .where('status', '=', 'active')
      .where(hashColumn[other], 'is', null)
      .executeTakeFirst();
    if (count === 0) continue;
    warnings.push(
      `Accounts with only ${words}: ${count}. They stay signed in, but cannot sign in again until you set ${setting}.`,
    );
  }
  return warnings;
}
