import { useMemo } from 'react';
import { useCircleReferrals, useReferralCounts } from '#mobile/entities/referral/circle';
import { useSaved } from '#mobile/entities/saved/queries';
import { itemsOf } from '#mobile/hooks/usePagedQuery';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

const plus = (counts, more) =>
  Object.fromEntries(
    Object.keys({ ...counts, ...more }).map((key) => [key, (counts[key] ?? 0) + (more[key] ?? 0)]),
  );

/** The feed's counts with the circle's referrals, which are within any radius. */
function withReferrals(overview, byCategory, { mode, category }) {
  if (!overview || !byCategory) return overview;
  const listed = category ? (byCategory[category] ?? 0) : sum(Object.values(byCategory));
  const circle = Object.entries(overview.circle).map(([radius, count]) => [radius, count + listed]);
  return {
    ...overview,
    circle: Object.fromEntries(circle),
    categories: mode === 'circle' ? plus(overview.categories, byCategory) : overview.categories,
  };
}

/**
 * What Home holds besides the ranked feed, and so which controls have something to act on.
 * Until that is known, and while any filter is set, they all show.
 */
export function useHomeContents({ filters, near, typed }, overview) {
  const referrals = useCircleReferrals(filters);
  const byCategory = useReferralCounts(filters).data?.categories;
  const hasSaved = useSaved({ followsNotes: false }).rows.length > 0;
  const ranked = overview.data;
  const counts = useMemo(
    () => withReferrals(ranked, byCategory, filters),
    [ranked, byCategory, filters],
  );

  const { mode, category } = filters;
  const isPlain =
    Boolean(ranked && byCategory) && !overview.isPlaceholderData && !(typed || category || near);
  const lacks = (some, inMode) => isPlain && some[inMode].any === 0;
  const isBare = lacks(counts, 'circle') && lacks(counts, 'local');
  return {
    referrals,
    counts,
    hasReferrals: mode === 'circle' && itemsOf(referrals.data).length > 0,
    awaitsReferrals: mode === 'circle' && (referrals.isLoading || referrals.isPlaceholderData),
    shows: {
      search: !isBare || hasSaved,
      chips: !lacks(counts, mode),
      map: !lacks(ranked, mode),
      // Locals may recommend someone who covers another place.
      place: mode === 'local' || !lacks(ranked, mode),
    },
  };
}
