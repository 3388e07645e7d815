import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice } from '#mobile/components';
import { PinMap } from '#mobile/features/map/PinMap';
import { namedPlace } from './queries';

/** Lets the user move a found place's pin before taking it. */
export function PinStep({ place, onPick, onBack }) {
  const { t } = useTranslation('places');
  const [movedTo, setMovedTo] = useState(null);
  const naming = useMutation({ mutationFn: () => namedPlace(movedTo, place.label) });
  const confirm = () => (movedTo ? naming.mutate(undefined, { onSuccess: onPick }) : onPick(place));
  return (
    <View className="flex-1 gap-3 p-4">
      <Notice
        text={t(place.match === 'address' ? 'pin.townOnly' : 'pin.help', { town: place.name })}
      />
      <PinMap origin={place} pin={movedTo ?? place} label={t('pin.marker')} onMove={setMovedTo} />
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
