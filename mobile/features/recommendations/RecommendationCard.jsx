import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconButton } from '#mobile/components';
import { Recommender } from '#mobile/entities/person/Recommender';
import { RecommendationText } from './RecommendationText';

export function RecommendationCard({ recommendation, onMenu }) {
  const { t } = useTranslation('recommendations');
  return (
    <Card className="gap-2" testID="recommendation">
      <View className="-mr-2 flex-row items-start">
        <Recommender recommendation={recommendation} />
        <IconButton
          icon="ellipsis-horizontal"
          variant="plain"
          tone="secondary"
          label={t('menu.open', { name: recommendation.author.displayName })}
          onPress={onMenu}
        />
      </View>
      <RecommendationText recommendation={recommendation} />
    </Card>
  );
}
