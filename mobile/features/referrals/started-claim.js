import { useAccountValue } from '#mobile/hooks/useAccountValue';

/** The claim link that led to the editor, with its `code`, kept until the profile is published. */
export const useStartedClaim = () => useAccountValue('started-claim', null, { persist: true });

/** The values that a claim gives a new profile. */
export const profileValuesFrom = ({ category, phone, website }) => ({
  category,
  socialLinks: [
    phone && { kind: 'phone', url: `tel:${phone}` },
    website && { kind: 'website', url: website },
  ].filter(Boolean),
});
