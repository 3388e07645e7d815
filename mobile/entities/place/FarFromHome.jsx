import { useTranslation } from 'react-i18next';
import { distanceKm } from '#rules/distance.js';
import { LOCAL_KM } from '#rules/trust.js';
import { Button, EmptyState } from '#mobile/components';
import { shortName } from './short-name';
import { useDistanceText } from './useDistanceText';
import { useHome } from './useHome';

export function useIsFarFromHome(near) {
  const home = useHome();
  return Boolean(near && home) && distanceKm(near, home) > LOCAL_KM;
}

/** Says why Local is empty away from home. */
export function FarFromHome({ near, onShowCircle, onGoHome }) {
  const { t } = useTranslation('places');
  const distanceText = useDistanceText();
  return (
    <EmptyState
      icon="airplane"
      title={t('far.title', { place: shortName(near) })}
      text={t('far.text', { distance: distanceText(LOCAL_KM) })}
      action={{ title: t('far.showCircle'), icon: 'people', onPress: onShowCircle }}
    >
      <Button variant="plain" title={t('far.goHome')} onPress={onGoHome} />
    </EmptyState>
  );
}
