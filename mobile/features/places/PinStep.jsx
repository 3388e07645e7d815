import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { distanceKm } from '#rules/distance.js';
import { Button, Text } from '#mobile/components';
import { useDistanceText } from '#mobile/entities/place/useDistanceText';
import { PinMap } from '#mobile/features/map/PinMap';
import { namedPlace, useLargeTown } from './queries';

// Two villages of one name look alike on a close map.
function Whereabouts({ place, point }) {
  const { t } = useTranslation('places');
  const distanceText = useDistanceText();
  const town = useLargeTown(point);
  return (
    <View aria-live="polite">
      <Text variant="name" numberOfLines={2}>
        {place.label}
      </Text>
      <Text variant="secondary">
        {town
          ? t('pin.largeTown', { town: town.name, distance: distanceText(distanceKm(point, town)) })
          : ' '}
      </Text>
    </View>
  );
}

/** Lets the user move a found place's pin before taking it. */
export function PinStep({ place, onPick, onBack }) {
  const { t } = useTranslation('places');
  const [movedTo, setMovedTo] = useState(null);
  const naming = useMutation({ mutationFn: () => namedPlace(movedTo, place.label) });
  const confirm = () => (movedTo ? naming.mutate(undefined, { onSuccess: onPick }) : onPick(place));
  return (
    <View className="flex-1 gap-3 p-4">
      <Whereabouts place={place} point={movedTo ?? place} />
      <PinMap origin={place} pin={movedTo ?? place} label={t('pin.marker')} onMove={setMovedTo} />
      <Text variant="caption">
        {t(place.match === 'address' ? 'pin.townOnly' : 'pin.help', { town: place.name })}
      </Text>
      <View className="flex-row gap-3">
        <Button variant="grey" title={t('common:back')} onPress={onBack} />
        <Button
          title={t('pin.confirm')}
          loading={naming.isPending}
          onPress={confirm}
          className="flex-1"
        />
      </View>
    </View>
  );
}
