import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from '#mobile/platform/api';
import { Billing } from '#mobile/platform/billing';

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

/** Takes a Billing call, and resolves to the entitlement that its purchase gave, or to null. */
export function useRedeem() {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(obtainPurchase) {
      const purchase = await obtainPurchase();
      return purchase && api.post('/entitlements/verify', purchase);
    },
    // The plan decides which pictures show, wherever the profile appears.
    onSuccess: (entitlement) => entitlement && queryClient.invalidateQueries(),
  });
}
