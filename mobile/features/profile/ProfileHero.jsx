import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reachOf } from '#rules/distance.js';
import { formatCardPrice } from '#rules/prices.js';
import { Avatar, Card, IconButton, IconDisc, Text } from '#mobile/components';
import { categoriesOf, categoryIcon, categoryNames } from '#mobile/entities/category/category';
import { CoverageNote } from '#mobile/entities/place/CoverageNote';
import { useLookingNear } from '#mobile/entities/place/looking-near';
import { shortName } from '#mobile/entities/place/short-name';
import { useDistanceText } from '#mobile/entities/place/useDistanceText';
import { useHome } from '#mobile/entities/place/useHome';
import { useNarrow } from '#mobile/hooks/useNarrow';
import { currentLocale } from '#mobile/platform/i18n';
import { openMap } from '#mobile/platform/open-map';
import { toastError } from '#mobile/platform/toast';
import { Gallery } from './Gallery';

function Fact({ icon, text }) {
  return (
    <View className="flex-row items-center gap-2.5">
      <IconDisc name={icon} size={28} />
      <Text weight="medium" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

function Area({ professional, covers, distance }) {
  const { t } = useTranslation('profile');
  const { lat, lng, areaLabel, radiusKm } = professional;
  return (
    <View className="flex-row items-center gap-2.5">
      <IconDisc name="location" size={28} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text weight="medium" className="shrink">
            {areaLabel}
          </Text>
          <Text variant="secondary" className="shrink">
            {distance}
          </Text>
        </View>
        <CoverageNote covers={covers} radiusKm={radiusKm} />
      </View>
      <IconButton
        icon="map-outline"
        label={t('openMap')}
        onPress={() => openMap({ lat, lng, label: areaLabel }).catch(toastError)}
      />
    </View>
  );
}

/** The profile's first card. It needs no more than a list card holds, so it shows at once. */
export function ProfileHero({ professional, isOwn, children }) {
  const { t } = useTranslation('profile');
  const distanceText = useDistanceText();
  const [near] = useLookingNear();
  const { displayName, photoUrl, category, lowestPrice } = professional;
  const home = useHome();
  const photoSize = useNarrow() ? 64 : 96;
  const { km, covers } = reachOf(professional, near ?? home);
  const distance = t(near ? 'fromPlace' : 'fromHome', {
    distance: distanceText(km),
    place: near && shortName(near),
  });
  return (
    <Card padded={false}>
      <Gallery professional={professional} canReport={!isOwn} />
      <View className="gap-1.5 p-4 pb-3">
        <View className="flex-row items-start gap-3">
          <View className="flex-1 gap-1.5">
            <Text variant="title" maxFontSizeMultiplier={1.5} className="pb-0.5">
              {displayName}
            </Text>
            <Fact icon={categoryIcon(category)} text={categoryNames(categoriesOf(professional))} />
            {lowestPrice && (
              <Fact icon="pricetag" text={formatCardPrice(lowestPrice, currentLocale())} />
            )}
          </View>
          <Avatar square size={photoSize} name={displayName} photoUrl={photoUrl} />
        </View>
        <Area professional={professional} covers={covers} distance={distance} />
      </View>
      <View className="flex-row flex-wrap gap-2 rounded-b-card border-t border-line bg-conversation p-3">
        {children}
      </View>
    </Card>
  );
}
