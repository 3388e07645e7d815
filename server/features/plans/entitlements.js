import { sql } from 'kysely';
import { PLUS_PERIOD_DAYS, PLUS_PRODUCT_ID } from '#rules/plans.js';
import { DAY, later } from '#rules/time.js';
import { inTransaction } from '#server/database/transaction.js';
import { defineRefusals } from '#server/http/refusals.js';
import { sha256 } from '#server/core/hashes.js';

const refuse = defineRefusals({
  purchasesUnavailable: {
    status: 403,
    en: 'This server does not accept purchases: it is not connected to an app store.',
    de: 'Dieser Server nimmt keine Käufe an: Er ist mit keinem App-Store verbunden.',
  },
  storeUnreachable: {
    status: 503,
    en: 'The store did not answer. Send the receipt again in a moment.',
    de: 'Der Store hat nicht geantwortet. Sende den Beleg gleich noch einmal.',
  },
  receiptInvalid: {
    status: 400,
    field: 'receipt',
    en: 'The store did not confirm this purchase.',
    de: 'Der Store hat diesen Kauf nicht bestätigt.',
  },
  receiptUsed: {
    status: 409,
    field: 'receipt',
    en: 'This purchase belongs to another Goodword account.',
    de: 'Dieser Kauf gehört zu einem anderen Goodword-Konto.',
  },
});

/** SQL for "the user in this column has Plus". It reads the clock, so a lapse needs no sweep. */
export const hasPlus = ({ clock }, userIdColumn) => sql`exists (
  select from entitlements where entitlements.user_id = ${sql.ref(userIdColumn)}
    and expires_at > ${clock.now()})`;

/** `expiresAt` is when Plus ends or ended, and null for someone who never had it. */
export async function planOf({ db, clock }, userId) {
  const { expiresAt } = await db
    .selectFrom('entitlements')
    .select(({ fn }) => fn.max('expiresAt').as('expiresAt'))
    .where('userId', '=', userId)
    .executeTakeFirst();
  return { tier: expiresAt > clock.now() ? 'plus' : 'free', expiresAt };
}

async function endOfNextPeriod(context, userId) {
  const { tier, expiresAt } = await planOf(context, userId);
  return later(tier === 'plus' ? expiresAt : context.clock.now(), PLUS_PERIOD_DAYS * DAY);
}

async function askStore({ receipts, log }, purchase) {
  try {
    return await receipts.check(purchase);
  } catch (error) {
    // The store's own words may quote the receipt.
    log.error({ code: error.code }, 'receipt check failed');
    throw refuse.storeUnreachable();
  }
}

/** Stores what a receipt proves. Sending it again adds no time, and no other account can use it. */
export async function redeemReceipt(outer, user, { receipt, platform }) {
  if (!outer.receipts.available) throw refuse.purchasesUnavailable();
  const purchase = await askStore(outer, { receipt, platform });
  if (purchase?.productId !== PLUS_PRODUCT_ID) throw refuse.receiptInvalid();

  return inTransaction(outer, async (context) => {
    const entitlement = await context.db
      .insertInto('entitlements')
      .values({
        // A store's id for a purchase may be too long for an index.
        purchaseId: sha256(purchase.purchaseId),
        userId: user.id,
        productId: purchase.productId,
        platform,
        expiresAt: purchase.expiresAt ?? (await endOfNextPeriod(context, user.id)),
      })
      .onConflict((conflict) =>
        conflict
          .column('purchaseId')
          // The store's date wins, since a renewal or a refund moves it.
          .doUpdateSet(({ ref }) => ({
            expiresAt: purchase.expiresAt ?? ref('entitlements.expiresAt'),
          }))
          .where('entitlements.userId', '=', user.id),
      )
      .returningAll()
      .executeTakeFirst();
    if (!entitlement) throw refuse.receiptUsed();
    return { ...entitlement, active: entitlement.expiresAt > context.clock.now() };
  });
}
