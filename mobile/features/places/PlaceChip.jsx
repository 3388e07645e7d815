import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, IconButton, SettingsRow } from '#mobile/components';
import { deferred } from '#mobile/components/deferred';
import { kmOfChoice, useRadiusText } from '#mobile/entities/place/radius';
import { shortName } from '#mobile/entities/place/short-name';
import { useDistanceText } from '#mobile/entities/place/useDistanceText';
import { useHome } from '#mobile/entities/place/useHome';
import { RadiusChoices } from './RadiusChoices';

const PlacePicker = deferred('PlacePicker');

/**
 * Where Home looks and how far, as one chip that opens one sheet. A null `near` is home, and a
 * null `radiusKm` any distance. `counts` are the professionals within each choice of radius.
 */
export function PlaceChip({ near, onNearChange, radiusKm = null, onRadiusChange, counts }) {
  const { t } = useTranslation('places');
  const home = useHome();
  const radiusText = useRadiusText();
  const distanceText = useDistanceText();
  const [isOpen, setOpen] = useState(false);
  const place = near ? t('near.nearPlace', { place: shortName(near) }) : t('near.nearHome');

  function closeAfter(change, value) {
    change(value);
    setOpen(false);
  }

  return (
    <View className="shrink flex-row items-center">
      <View className="shrink">
        <Chip
          icon={near ? 'location' : 'navigate-circle'}
          title={radiusKm ? `${place} · ${distanceText(kmOfChoice(radiusKm))}` : place}
          label={t('near.change', { near: place, radius: radiusText(radiusKm) })}
          trailingIcon="chevron-down"
          onPress={() => setOpen(true)}
        />
      </View>
      {near && (
        <IconButton
          icon="close-circle"
          variant="plain"
          tone="secondary"
          label={t('near.backHome')}
          onPress={() => onNearChange(null)}
        />
      )}
      {isOpen && (
        <PlacePicker
          title={t('near.title')}
          note={t('near.note')}
          autoFocus={false}
          shortcuts={
            near && (
              <SettingsRow
                flat
                icon="home"
                title={t('near.home')}
                text={home?.label}
                onPress={() => closeAfter(onNearChange, null)}
              />
            )
          }
          onPick={onNearChange}
          onClose={() => setOpen(false)}
        >
          <RadiusChoices
            place={near ?? home}
            radiusKm={radiusKm}
            counts={counts}
            onChoose={(choice) => closeAfter(onRadiusChange, choice)}
          />
        </PlacePicker>
      )}
    </View>
  );
}
