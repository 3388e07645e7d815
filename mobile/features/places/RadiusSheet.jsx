import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radiusChoicesKm } from '#rules/trust.js';
import { Badge, Icon, Sheet, Tappable, Text } from '#mobile/components';
import { useDistanceText } from '#mobile/entities/place/useDistanceText';

// Null is any distance.
const choices = [...radiusChoicesKm, null];

export function useRadiusText() {
  const { t } = useTranslation('places');
  const distanceText = useDistanceText();
  return (km) => (km ? t('radius.within', { distance: distanceText(km) }) : t('radius.any'));
}

export function RadiusSheet({ radiusKm, counts, onChoose, onClose }) {
  const { t } = useTranslation('places');
  const radiusText = useRadiusText();
  const countAt = (km) => counts[km ?? 'any'];

  function tally(km) {
    const isWider = choices.indexOf(km) > choices.indexOf(radiusKm);
    if (!isWider)
      return <Text variant="secondary">{t('radius.found', { count: countAt(km) })}</Text>;
    const count = countAt(km) - countAt(radiusKm);
    if (count === 0) return <Text variant="secondary">{t('radius.noMore')}</Text>;
    return <Badge>{t('radius.more', { count })}</Badge>;
  }

  return (
    <Sheet title={t('radius.title')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('radius.title')}>
        {choices.map((km) => (
          <Tappable
            key={km}
            role="radio"
            aria-checked={km === radiusKm}
            onPress={() => onChoose(km)}
            className={`min-h-12 flex-row items-center gap-3 rounded-control px-3 py-2 ${km === radiusKm ? 'bg-tint' : ''}`}
          >
            <Icon
              name={km === radiusKm ? 'radio-button-on' : 'radio-button-off'}
              size={22}
              tone={km === radiusKm ? 'brand' : 'secondary'}
            />
            <Text variant="name" weight="medium" className="flex-1">
              {radiusText(km)}
            </Text>
            {counts && <View>{tally(km)}</View>}
          </Tappable>
        ))}
      </View>
    </Sheet>
  );
}
