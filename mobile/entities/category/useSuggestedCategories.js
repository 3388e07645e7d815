import { useDeferredValue, useMemo } from 'react';
import { create } from 'zustand';
import { limits } from '#rules/limits.js';
import { useCatalogue } from './catalogue';

const useSearch = create(() => ({ search: null }));

/** Hands over category-search.js, which a browser fetches after Home has opened. */
export const provideCategorySearch = (search) => useSearch.setState({ search });

/** The ids of the categories that a text is about, best first. */
export function useSuggestedCategories(text) {
  const { search } = useSearch();
  const settled = useDeferredValue(text.slice(0, 3 * limits.searchText));
  return useMemo(
    () => (search && settled.trim() ? search.suggestCategories(settled) : []),
    [search, settled],
  );
}

/** The catalogue as `[{ id, names, items }]`: its groups, or one group of what `text` finds. */
export function useCategoryGroups(text) {
  const { search } = useSearch();
  const { items, groups, byId } = useCatalogue();
  return useMemo(() => {
    if (!search || !text.trim()) {
      return groups.map((group) => ({
        ...group,
        items: items.filter((item) => item.group === group.id),
      }));
    }
    const found = search.findCategories(items, text).flatMap((id) => byId[id] ?? []);
    return [{ id: 'found', items: found }];
  }, [search, text, items, groups, byId]);
}
