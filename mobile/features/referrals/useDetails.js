import { useEffect } from 'react';
import { closeSheet, openSheet, useOpenSheet } from '#mobile/platform/sheets';

/** The same for as long as anyone refers them, while the `id` is that of the leading friend's entry. */
export const personKey = ({ phone, id }) => phone ?? id;

function isOpenFor(key) {
  const { name, props } = useOpenSheet.getState();
  return name === 'details' && personKey(props.referral) === key;
}

/** Gives the way to open a card's sheet, which follows the card so that no withdrawn words stay. */
export function useDetails(referral) {
  const key = personKey(referral);
  useEffect(() => {
    if (isOpenFor(key)) openSheet('details', { referral });
  }, [key, referral]);
  useEffect(() => () => isOpenFor(key) && closeSheet(), [key]);
  return () => openSheet('details', { referral });
}
