import { useMemo } from 'react';
import { pick } from '#mobile/entities/saved/kinds.js';
import { useSaved } from '#mobile/entities/saved/queries';
import { useSavedActions } from '#mobile/entities/saved/useSavedActions';
import { newId } from '#mobile/platform/ids';

const unshared = { state: 'private', shared: false, text: '', hired: false, claimants: [] };

/** A row for Saved, as the server will give it once it has these `fields`. */
export const newReferralRow = (fields) => ({
  kind: 'referral',
  id: newId(),
  ...unshared,
  ...fields,
});

/** The user's referrals, in no order. */
export function useOwnReferrals() {
  const { rows } = useSaved({ followsNotes: false });
  return useMemo(() => rows.filter(({ kind }) => kind === 'referral'), [rows]);
}

/** Whether two referrals are about the same person, as far as their numbers and websites tell. */
export const isSamePerson = (a, b) =>
  a.phone || b.phone ? a.phone === b.phone : a.website === b.website;

/** The user's own entry for someone whom the circle refers, if any, and the way to make one. */
export function useCopyOf(referral) {
  const { bookmark } = useSavedActions();
  const own = useOwnReferrals().find(
    (row) => row.copyOf === referral.id || isSamePerson(row, referral),
  );
  const fields = pick(referral, ['name', 'category', 'phone', 'website']);
  return { own, saveCopy: () => bookmark(newReferralRow({ ...fields, copyOf: referral.id })) };
}

/** Those with a profile that awaits the user's "Yes, that's them". */
export const useClaimedReferrals = () =>
  useOwnReferrals().filter(({ claimants }) => claimants.length > 0);
