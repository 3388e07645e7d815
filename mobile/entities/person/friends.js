import { keepPreviousData } from '@tanstack/react-query';
import { usePagedQuery } from '#mobile/hooks/usePagedQuery';

export const circleKey = ['circle'];
export const friendsKey = [...circleKey, 'friends'];

export const useFriends = (q) =>
  usePagedQuery({
    queryKey: [...friendsKey, q],
    path: '/connections',
    params: { q, limit: 50 },
    placeholderData: keepPreviousData,
    meta: { persist: q === '' },
  });
