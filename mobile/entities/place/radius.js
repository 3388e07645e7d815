import { useTranslation } from 'react-i18next';
import { radiusChoices, radiusChoicesKm } from '#rules/trust.js';
import { toKm } from '#rules/units.js';
import { localUnit, useDistanceText } from './useDistanceText';

// A choice of radius is kept as one of radiusChoicesKm, so that it outlasts a change of region.
const inLocalUnit = (choice) => radiusChoices[localUnit()][radiusChoicesKm.indexOf(choice)];

/** How far a choice reaches on this device: 25 means 15 miles where distances are in miles. */
export const kmOfChoice = (choice) => toKm(inLocalUnit(choice), localUnit());

/** The server's counts for each radius in the local unit, by choice. */
export const countsByChoice = (counts) => ({
  ...Object.fromEntries(radiusChoicesKm.map((choice) => [choice, counts[inLocalUnit(choice)]])),
  any: counts.any,
});

/** Returns a function from a choice, or null, to "Within 15 mi" or "Any distance". */
export function useRadiusText() {
  const { t } = useTranslation('places');
  const distanceText = useDistanceText();
  return (choice) =>
    choice ? t('radius.within', { distance: distanceText(kmOfChoice(choice)) }) : t('radius.any');
}
