import { useQuery } from '@tanstack/react-query';
import { useFeedOptions } from '#mobile/entities/feed/queries';
import { usePagedQuery } from '#mobile/hooks/usePagedQuery';
import { api } from '#mobile/platform/api';

/** The circle's referrals under Home's `category` and `q`. Place and radius don't apply to them. */
export function useCircleReferrals({ category, q, ignore }) {
  const params = { category, q, ignore };
  return usePagedQuery({ ...useFeedOptions('referrals', params), path: '/feed/referrals', params });
}

/** How many of them each category holds. */
export const useReferralCounts = ({ q, ignore }) =>
  useQuery({
    ...useFeedOptions('referral-counts', { q, ignore }),
    queryFn: ({ signal }) => api.get('/feed/referrals/overview', { q, ignore }, { signal }),
  });

export const useReferralsBy = (friendId) =>
  usePagedQuery({
    queryKey: ['referrals-by', friendId],
    path: '/feed/referrals',
    params: { friendId },
    refetchOnMount: 'always',
    meta: { followsTrust: true },
  });
