import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconDisc, Tappable, Text } from '#mobile/components';
import { categoryIcon, categoryName } from '#mobile/entities/category/category';
import { useReach } from '#mobile/entities/place/reach';
import { useDistanceText } from '#mobile/entities/place/useDistanceText';

/** What a pin itself knows of a professional, leading to their profile. */
export function PinRow({ pin, onOpen }) {
  const { t } = useTranslation('map');
  const distanceText = useDistanceText();
  const { km } = useReach(pin);
  const isFriendsPick = pin.circleCount > 0;

  function open() {
    onOpen?.();
    router.push({ pathname: '/pro/[id]', params: { id: pin.id } });
  }

  return (
    <Tappable onPress={open} className="flex-row items-center gap-3 px-4 py-2.5">
      <IconDisc
        name={categoryIcon(pin.category)}
        size={50}
        tone={isFriendsPick ? 'brand' : 'secondary'}
      />
      <View className="flex-1">
        <Text variant="name" numberOfLines={2}>
          {pin.displayName}
        </Text>
        <Text variant="secondary">
          {categoryName(pin.category)} · {distanceText(km)}
        </Text>
        {(isFriendsPick || pin.localCount > 0) && (
          <Text variant="caption" weight="medium" tone={isFriendsPick ? 'brand' : 'body'}>
            {isFriendsPick
              ? t('inCircle', { count: pin.circleCount })
              : t('locals', { count: pin.localCount })}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} />
    </Tappable>
  );
}
