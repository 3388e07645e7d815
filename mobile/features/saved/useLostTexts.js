import { LOST_TEXTS, withoutText } from '#mobile/entities/saved/lost-texts.js';
import { useAccountValue } from '#mobile/hooks/useAccountValue';

export function useLostTexts() {
  const [texts, setTexts] = useAccountValue(LOST_TEXTS, [], { persist: true });
  return { texts, dismiss: (lost) => setTexts((all) => withoutText(all, lost)) };
}
