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

const line = 'flex-row flex-wrap items-center justify-between gap-x-3';

/** Who a professional is: photo, name, category, distance, lowest price and coverage. */
export function ProfessionalSummary({ professional, showArea = false }) {
  useTranslation();
  useCatalogue();
  const distanceText = useDistanceText();
  const { displayName, photoUrl, areaLabel, lowestPrice } = professional;
  const reach = useReach(professional);
  const area = showArea && shortName({ label: areaLabel });
  const facts = [categoryNames(categoriesOf(professional)), area, reach && distanceText(reach.km)];
  return (
    <View className="flex-row items-center gap-3">
      <Avatar square size={48} name={displayName} photoUrl={photoUrl} />
      <View className="flex-1 gap-0.5">
        <View className={line}>
          <Text variant="name" weight="bold" className="shrink" testID="professional-name">
            {displayName}
          </Text>
          {lowestPrice && (
            <Text variant="label" tone="heading" className="shrink">
              {formatCardPrice(lowestPrice, currentLocale())}
            </Text>
          )}
        </View>
        <View className={line}>
          <Text variant="secondary" className="shrink">
            {facts.filter(Boolean).join(' · ')}
          </Text>
          {reach && <CoverageNote covers={reach.covers} />}
        </View>
      </View>
    </View>
  );
}
