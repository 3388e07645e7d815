import { Platform } from 'react-native';
import { formatMoney } from '#rules/money.js';
import { PLUS_PRODUCT_ID } from '#rules/plans.js';
import { currentLocale } from './i18n';
import { newId } from './ids';
import { readJson, writeJson } from './storage';

// Kept for the device, not the account, as a store keeps purchases for its own customer.
const PURCHASE_KEY = 'local-purchase';
const LOCAL_PRICE = { amount: 7.99, currency: 'EUR' };

/**
 * The app's door to a store's billing. This local version takes no money; a store's version
 * replaces it with the same three calls. A purchase is `{ receipt, platform }`.
 */
export const Billing = {
  /** Resolves to the product, with its price as the store words it. */
  async getProduct() {
    const price = formatMoney(LOCAL_PRICE.amount, LOCAL_PRICE.currency, currentLocale());
    return { id: PLUS_PRODUCT_ID, price, isTest: true };
  },

  /** Resolves to the purchase, or to null if the user backed out. */
  async buy(productId) {
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    const purchase = { receipt: `test:${productId}:${newId()}`, platform };
    await writeJson(PURCHASE_KEY, purchase);
    return purchase;
  },

  /** Resolves to the latest purchase, or to null if there is none. */
  restore: () => readJson(PURCHASE_KEY),
};
