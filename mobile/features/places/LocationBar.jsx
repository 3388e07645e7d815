import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconButton, SettingsRow, Tappable, Text } from '#mobile/components';
import { shortName } from '#mobile/entities/place/short-name';
import { useHome } from '#mobile/entities/place/useHome';
import { PlacePicker } from './PlacePicker';
import { RadiusSheet, useRadiusText } from './RadiusSheet';

function Opener({ icon, title, tone = 'body', className, ...props }) {
  return (
    <Tappable className={`min-h-touch flex-row items-center gap-1.5 ${className}`} {...props}>
      <Icon name={icon} size={16} tone="brand" />
      <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
        {title}
      </Text>
      <Icon name="chevron-down" size={14} />
    </Tappable>
  );
}

/** Where Home looks and how far. A null `near` is home, and a null `radiusKm` any distance. */
export function LocationBar({ near, onNearChange, radiusKm = null, onRadiusChange, counts }) {
  const { t } = useTranslation('places');
  const home = useHome();
  const radius = useRadiusText()(radiusKm);
  const [openSheet, setOpenSheet] = useState(null);
  const close = () => setOpenSheet(null);
  const place = near ? t('near.nearPlace', { place: shortName(near) }) : t('near.nearHome');

  function goHome() {
    onNearChange(null);
    close();
  }

  function chooseRadius(km) {
    onRadiusChange(km);
    close();
  }

  return (
    <View className="flex-row items-center justify-between gap-2 pt-1">
      <View className={`shrink flex-row items-center ${near ? 'pl-3' : 'pl-1'}`}>
        {near && <View className="absolute inset-x-0 inset-y-1 rounded-full bg-pill" />}
        <Opener
          icon={near ? 'location' : 'home'}
          title={place}
          tone={near ? 'onPill' : 'body'}
          label={t('near.change', { near: place })}
          onPress={() => setOpenSheet('near')}
          className="shrink"
        />
        {near && (
          <IconButton icon="close" variant="plain" label={t('near.backHome')} onPress={goHome} />
        )}
      </View>
      <Opener
        icon="locate"
        title={radius}
        label={t('radius.change', { radius })}
        onPress={() => setOpenSheet('radius')}
        className="max-w-[50%] px-1"
      />
      <PlacePicker
        visible={openSheet === 'near'}
        title={t('near.title')}
        note={t('near.note')}
        shortcuts={
          <SettingsRow
            flat
            icon="home"
            title={t('near.home')}
            text={home?.label}
            onPress={goHome}
          />
        }
        onPick={onNearChange}
        onClose={close}
      />
      {openSheet === 'radius' && (
        <RadiusSheet radiusKm={radiusKm} counts={counts} onChoose={chooseRadius} onClose={close} />
      )}
    </View>
  );
}
