import { PLUS_PRODUCT_ID } from '#rules/plans.js';

/*
 * A receipt checker asks a store what a receipt proves:
 *
 *   available                      whether this server sells anything
 *   check({ receipt, platform })   resolves to { purchaseId, productId, expiresAt }, or to null
 *                                  for a receipt that the store does not know
 *
 * `purchaseId` stays the same through renewals, and ties the purchase to one account.
 * `expiresAt` is null when the store names no end: the plan then runs one period from first use.
 */

/** Accepts the local billing's receipts, which are any text that starts with "test". */
export const testReceipts = {
  available: true,
  check: async ({ receipt }) =>
    receipt.startsWith('test')
      ? { purchaseId: receipt, productId: PLUS_PRODUCT_ID, expiresAt: null }
      : null,
};

/** A real server's checker until a store's is plugged in. */
export const noReceipts = {
  available: false,
  check: async () => null,
};
