import { i18n } from '#mobile/platform/i18n';
import { toast } from '#mobile/platform/toast';

export const RECEIPT = 'receipt';

/** Resolves to the entitlement, once the screens show it. */
export async function redeem({ api, queryClient }, purchase) {
  const entitlement = await api.post('/entitlements/verify', purchase);
  // The plan decides which pictures show, wherever the profile appears.
  await queryClient.invalidateQueries();
  return entitlement;
}

/** The store has taken the money, so a receipt waits in the outbox until the server has it. */
export const receiptHandler = {
  laneOf: () => RECEIPT,

  async send(purchase, account) {
    await redeem(account, purchase);
    toast(i18n.t('plans:bought'));
  },

  onRefused({ id, refusal }, { outbox }) {
    // A fault of the server's is no verdict on the receipt, which stays to be retried.
    if (refusal.code === 'internal') return;
    toast(refusal.message);
    outbox.discard(id);
  },
};
