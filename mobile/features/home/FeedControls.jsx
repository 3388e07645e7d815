import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Segmented } from '#mobile/components';
import { PlaceChip } from '#mobile/features/places/PlaceChip';
import { CategoryChips } from './CategoryChips';
import { modeIcons } from './mode-icons';

export function FeedControls({ choices, overview, shows = { place: true, chips: true } }) {
  const { t } = useTranslation('home');
  const { filters, radii, near, show, setNear, setCategory } = choices;
  const { mode, category } = filters;
  const modes = [
    { value: 'circle', icon: modeIcons.circle, title: t('mode.circle') },
    { value: 'local', icon: modeIcons.local, title: t('mode.local') },
  ];
  return (
    <View pointerEvents="box-none">
      <Segmented label={t('mode.label')} options={modes} value={mode} onChange={show} />
      {shows.place && (
        <PlaceChip
          near={near}
          onNearChange={setNear}
          radiusKm={radii[mode]}
          onRadiusChange={(radiusKm) => show(mode, radiusKm)}
          counts={overview?.[mode]}
        />
      )}
      {shows.chips && (
        <CategoryChips counts={overview?.categories} selected={category} onSelect={setCategory} />
      )}
    </View>
  );
}
