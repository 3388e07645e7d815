import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatCardPrice } from '#rules/prices.js';
import { Avatar, Text } from '#mobile/components';
import { useCatalogue } from '#mobile/entities/category/catalogue';
import { categoriesOf, categoryNames } from '#mobile/entities/category/category';
import { CoverageNote } from '#mobile/entities/place/CoverageNote';
import { useReach } from '#mobile/entities/place/reach';
import { shortName } from '#mobile/entities/place/short-name';
import { useDistanceText } from '#mobile/entities/place/useDistanceText';
import { currentLocale } from '#mobile/platform/i18n';

/** The top of a card: photo, name, category, distance, lowest price and coverage. */
export function ProfessionalSummary({ professional, showArea = false }) {
  useTranslation();
  useCatalogue();
  const distanceText = useDistanceText();
  const { displayName, photoUrl, areaLabel, lowestPrice } = professional;
  const reach = useReach(professional);
  const area = showArea && shortName({ label: areaLabel });
  const facts = [categoryNames(categoriesOf(professional)), area, reach && distanceText(reach.km)];
  return (
    <View className="flex-row gap-3">
      <Avatar square size={60} name={displayName} photoUrl={photoUrl} />
      <View className="flex-1">
        <Text variant="name" numberOfLines={2} className="pr-9" testID="professional-name">
          {displayName}
        </Text>
        <Text variant="secondary" className="pr-6">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-3 pt-0.5">
          {lowestPrice && (
            <Text variant="label">{formatCardPrice(lowestPrice, currentLocale())}</Text>
          )}
          {reach && <CoverageNote covers={reach.covers} />}
        </View>
      </View>
    </View>
  );
}
