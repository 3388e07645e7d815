import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radiusChoicesKm } from '#rules/trust.js';
import { Badge, Icon, Tappable, Text } from '#mobile/components';
import { useRadiusText } from '#mobile/entities/place/radius';
import { shortName } from '#mobile/entities/place/short-name';

// Null is any distance.
const choices = [...radiusChoicesKm, null];

export function RadiusChoices({ place, radiusKm, counts, onChoose }) {
  const { t } = useTranslation('places');
  const radiusText = useRadiusText();
  const title = t('radius.title', { place: shortName(place) });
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
    <View className="mt-2 gap-1 border-t border-line pt-3">
      <Text variant="label" tone="secondary">
        {title}
      </Text>
      <View role="radiogroup" aria-label={title}>
        {choices.map((km) => (
          <Tappable
            key={km}
            role="radio"
            aria-checked={km === radiusKm}
            onPress={() => onChoose(km)}
            className={`min-h-touch flex-row items-center gap-3 rounded-control px-3 py-2 ${km === radiusKm ? 'bg-tint' : ''}`}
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
    </View>
  );
}
