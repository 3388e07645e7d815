import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { firstName } from '#rules/first-name.js';
import {
  Avatar,
  Button,
  EmptyState,
  Icon,
  PagedList,
  Screen,
  SectionLabel,
  Text,
} from '#mobile/components';
import { categoryIcon, categoryName } from '#mobile/entities/category/category';
import { Excerpt } from '#mobile/entities/professional/Excerpt';
import { ProfessionalCard } from '#mobile/entities/professional/ProfessionalCard';
import { useReferralsBy } from '#mobile/entities/referral/circle';
import { askCircle } from '#mobile/features/asks/open';
import { useTrustedBy } from '#mobile/features/recommendations/queries';
import { NotOnGoodwordYet } from '#mobile/features/referrals/NotOnGoodwordYet';
import { SafetyButton } from '#mobile/features/safety/SafetyMenu';
import { itemsOf } from '#mobile/hooks/usePagedQuery';
import { isRefusal } from '#mobile/platform/api-error';
import { formatDate } from '#mobile/platform/dates';

function Introduction({ person }) {
  const { t } = useTranslation('recommendations');
  return (
    <>
      <View className="flex-row items-center gap-4">
        <Avatar size={64} name={person.displayName} photoUrl={person.photoUrl} />
        <View className="flex-1">
          <Text variant="title">{person.displayName}</Text>
          <Text variant="secondary">{t('person.subtitle')}</Text>
        </View>
      </View>
      <Button
        small
        variant="tinted"
        icon="help-circle"
        title={t('asks:askFriend', { name: firstName(person.displayName) })}
        onPress={() => askCircle({ friend: person })}
      />
    </>
  );
}

function Trusted({
  recommendation: { professional, text, serviceName, createdAt },
  author,
  startsCategory,
}) {
  // The line above the words may name another friend.
  const caption = [author.displayName, serviceName, formatDate(createdAt)].join(' · ');
  return (
    <View className="gap-2">
      {startsCategory && (
        <View className="flex-row items-end gap-1 pl-1">
          <Icon name={categoryIcon(professional.category)} size={18} tone="brand" />
          <SectionLabel>{categoryName(professional.category)}</SectionLabel>
        </View>
      )}
      <ProfessionalCard professional={professional}>
        <Excerpt lines={6} caption={caption}>
          {text}
        </Excerpt>
      </ProfessionalCard>
    </View>
  );
}

/** Everyone whom one friend recommends, by category. */
export function PersonScreen() {
  const { t } = useTranslation('recommendations');
  const { id } = useLocalSearchParams();
  const query = useTrustedBy(id);
  const referrals = useReferralsBy(id);
  const author = query.data?.pages[0].person;
  const person = isRefusal(query.error) ? null : author;
  const items = itemsOf(query.data);
  return (
    <Screen
      back
      actions={
        person && <SafetyButton person={person} onBlocked={() => router.dismissTo('/circle')} />
      }
      updatedAt={query.dataUpdatedAt}
    >
      <PagedList
        query={query}
        items={items}
        header={person && <Introduction person={person} />}
        renderItem={({ item, index }) => (
          <Trusted
            recommendation={item}
            author={author}
            startsCategory={item.professional.category !== items[index - 1]?.professional.category}
          />
        )}
        footer={person && !query.hasNextPage && <NotOnGoodwordYet query={referrals} />}
        empty={
          referrals.isPending || itemsOf(referrals.data).length > 0 ? null : (
            <EmptyState
              icon="thumbs-up"
              title={t('person.emptyTitle')}
              text={t('person.emptyText')}
            />
          )
        }
      />
    </Screen>
  );
}
