import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '#mobile/platform/api';
import { Billing } from '#mobile/platform/billing';
import { useAccount } from '#mobile/platform/session';
import { RECEIPT, redeem } from './receipts';

/** The account's plan, with the store's product. */
export const usePlan = () =>
  useQuery({
    queryKey: ['plan'],
    staleTime: 0,
    meta: { persist: true },
    async queryFn({ signal }) {
      const plan = await api.get('/me/plan', undefined, { signal });
      return { ...plan, product: await Billing.getProduct() };
    },
  });

/** Buys from the store, and leaves the receipt to the outbox. */
export function useBuy() {
  const { outbox } = useAccount();
  return useMutation({
    async mutationFn(productId) {
      const purchase = await Billing.buy(productId);
      if (purchase) await outbox.add({ kind: RECEIPT, payload: purchase });
    },
  });
}

/** Resolves to the entitlement that the store's latest purchase gives, or to null. */
export function useRestore() {
  const account = useAccount();
  return useMutation({
    async mutationFn() {
      const purchase = await Billing.restore();
      return purchase && redeem(account, purchase);
    },
  });
}
