import { fold } from '#rules/fold.js';
import { useAccountValue } from '#mobile/hooks/useAccountValue';

const KEPT = 8;

export function useRecentSearches() {
  const [searches, setSearches] = useAccountValue('recent-searches', [], { persist: true });

  function remember(typed) {
    const text = typed.trim();
    if (!text) return;
    setSearches([text, ...searches.filter((old) => fold(old) !== fold(text))].slice(0, KEPT));
  }

  return { searches, remember, clear: () => setSearches([]) };
}
