import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  EmptyState,
  PagedList,
  Screen,
  SettingsRow,
  Tappable,
  Text,
} from '#mobile/components';
import { categoryName } from '#mobile/entities/category/category';
import { useOpenProfile } from '#mobile/entities/professional/queries';
import { itemsOf } from '#mobile/hooks/usePagedQuery';
import { OwnRecommendation } from './OwnRecommendation';
import { useMyRecommendations } from './queries';

function MyRecommendation({ recommendation }) {
  const { t } = useTranslation('recommendations');
  const openProfile = useOpenProfile();
  const { professional } = recommendation;
  const heading = professional ? (
    <Tappable
      onPress={() => openProfile(professional)}
      className="min-h-touch flex-row items-center gap-3"
    >
      <Avatar square size={44} name={professional.displayName} photoUrl={professional.photoUrl} />
      <View className="flex-1">
        <Text variant="name" numberOfLines={2}>
          {professional.displayName}
        </Text>
        <Text variant="secondary">{categoryName(professional.category)}</Text>
      </View>
    </Tappable>
  ) : (
    <Text variant="name" tone="secondary">
      {t('mine.unavailable')}
    </Text>
  );
  return (
    <OwnRecommendation
      recommendation={recommendation}
      heading={heading}
      onReplace={professional && (() => openProfile(professional, { recommend: '1' }))}
    />
  );
}

export function MyRecommendationsScreen() {
  const { t } = useTranslation('recommendations');
  const query = useMyRecommendations();
  const find = () => router.push('/find');
  return (
    <Screen back title={t('mine.title')} updatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        header={
          itemsOf(query.data).length > 0 && (
            <SettingsRow icon="add" title={t('find.title')} onPress={find} />
          )
        }
        renderItem={({ item }) => <MyRecommendation recommendation={item} />}
        empty={
          <EmptyState
            icon="thumbs-up"
            title={t('mine.emptyTitle')}
            text={t('mine.emptyText')}
            action={{ title: t('mine.emptyAction'), icon: 'search', onPress: find }}
          />
        }
      />
    </Screen>
  );
}
