import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { limits } from '#rules/limits.js';
import { Button, Card, EmptyState, PagedList, Screen, SearchBox } from '#mobile/components';
import { ProfessionalSummary } from '#mobile/entities/professional/ProfessionalSummary';
import { useOpenProfile, useProfessionalsNamed } from '#mobile/entities/professional/queries';
import { addReferral } from '#mobile/entities/referral/sheets';
import { itemsOf } from '#mobile/hooks/usePagedQuery';
import { useMe } from '#mobile/platform/session';

/** Finds a published professional by name, to recommend them. Unlike the feed it ranks nobody. */
export function FindScreen() {
  const { t } = useTranslation('recommendations');
  const me = useMe();
  // Whoever brings a name from Home's search is looking for that person, not yet recommending.
  const { name: sought } = useLocalSearchParams();
  const [typed, setTyped] = useState(sought ?? '');
  const [settled] = useDebounce(typed.trim(), 250);
  const name = settled.length >= limits.shortestNameSearch ? settled : '';
  const query = useProfessionalsNamed(name);
  const openProfile = useOpenProfile();
  const add = {
    icon: 'person-add',
    title: t('referrals:add'),
    onPress: () => addReferral({ name: typed.trim(), shared: !sought }),
  };

  return (
    <Screen back title={t(sought ? 'find.byName' : 'find.title')}>
      <View className="px-4 pb-2">
        <SearchBox
          autoFocus
          value={typed}
          onChangeText={setTyped}
          placeholder={t('find.placeholder')}
        />
      </View>
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <Card
            padded={false}
            className="p-3"
            onPress={() =>
              openProfile(item, sought || item.userId === me.id ? {} : { recommend: '1' })
            }
          >
            <ProfessionalSummary showArea professional={item} />
          </Card>
        )}
        footer={itemsOf(query.data).length > 0 && <Button variant="outlined" {...add} />}
        skeleton={
          name ? undefined : (
            <EmptyState
              icon="thumbs-up"
              title={t('find.promptTitle')}
              text={t('find.promptText')}
            />
          )
        }
        empty={
          <EmptyState
            icon="search"
            title={t('find.emptyTitle')}
            text={t('find.emptyText')}
            action={add}
          />
        }
      />
    </Screen>
  );
}
