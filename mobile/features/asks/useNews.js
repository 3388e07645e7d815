import { useEffect } from 'react';
import { MINUTE } from '#rules/time.js';
import { useAccountValue } from '#mobile/hooks/useAccountValue';
import { onForeground } from '#mobile/platform/reachability';

const VISIT_LASTS = 30 * MINUTE;
const REMEMBERED = 100;
const nothing = [];

/** The news that no earlier visit has shown. What `markShown` notes stays until this visit ends. */
export function useNews(recent = nothing) {
  const [shown, setShown] = useAccountValue('news-shown', nothing, { persist: true });
  const [visit, setVisit] = useAccountValue('news-visit', null);
  const items = recent.filter(({ id }) => !shown.includes(id) || visit?.ids.includes(id));

  useEffect(
    () =>
      onForeground(() => setVisit((last) => (Date.now() - last?.at < VISIT_LASTS ? last : null))),
    [setVisit],
  );

  function markShown() {
    const ids = items.map(({ id }) => id);
    const fresh = ids.filter((id) => !shown.includes(id));
    if (fresh.length === 0) return;
    setVisit({ ids, at: Date.now() });
    setShown([...fresh, ...shown].slice(0, REMEMBERED));
  }

  return { items, markShown, dismiss: () => setVisit(null) };
}
