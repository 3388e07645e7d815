import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useRecentSearches } from './useRecentSearches';

/** A search from the tap on its box to its end, and what is suggested meanwhile. */
export function useSearchEntry({ typed, setTyped }, onBegin) {
  const recent = useRecentSearches();
  // Losing focus leaves the suggestions be: the list would move between a press and its release.
  const [hasBegun, setBegun] = useState(false);
  return {
    recent,
    isSuggesting: hasBegun && !typed,
    begin() {
      setBegun(true);
      onBegin();
    },
    finish(text) {
      recent.remember(text);
      setTyped(text);
      setBegun(false);
      Keyboard.dismiss();
    },
  };
}
