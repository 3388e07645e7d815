import { useTranslation } from 'react-i18next';
import { currentLocale, deviceRegion } from '#mobile/platform/i18n';
import { distanceUnit, roundDistance } from '#rules/units.js';

export const localUnit = () => distanceUnit(deviceRegion());

/** Returns a function from kilometres to "3 km", "under 1 km" or "2 mi". */
export function useDistanceText() {
  const { t } = useTranslation('places');
  return (km) => {
    const unit = localUnit();
    const { amount, isUnder } = roundDistance(km, unit);
    const figures = amount.toLocaleString(currentLocale());
    return t(isUnder ? 'distanceUnder' : 'distance', { amount: figures, unit });
  };
}
