import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { categories, categoryGroups, knownCategoryIds } from '#rules/categories.js';

import { HOUR } from '#rules/time.js';
import { api } from '#mobile/platform/api';

const catalogueOf = ({ items, groups }) => ({
  items,
  groups,
  byId: Object.fromEntries(items.map((item) => [item.id, item])),
});
const asServed = (entries) => entries.map((entry) => ({ ...entry, names: entry.name }));

/** `{ items, groups, byId }`: the categories that the app came with, until the server's are known. */
export const useCatalogue = create(() =>
  catalogueOf({ items: asServed(categories), groups: asServed(categoryGroups) }),
);

/** Keeps the server's catalogue on the device, so that a new category needs no update of the app. */
export function useCatalogueSync() {
  const { data } = useQuery({
    queryKey: ['categories'],
    queryFn: ({ signal }) => api.get('/categories', undefined, { signal }),
    staleTime: HOUR,
    refetchOnMount: 'always',
    meta: { persist: 'always' },
  });
  useEffect(() => {
    if (!data) return;
    data.items.forEach(({ id }) => knownCategoryIds.add(id));
    useCatalogue.setState(catalogueOf(data));
  }, [data]);
}
