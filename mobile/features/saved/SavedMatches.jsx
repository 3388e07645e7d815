import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Card, Icon, Tappable, Text } from '#mobile/components';
import { categoryName } from '#mobile/entities/category/category';
import { useOpenProfile } from '#mobile/entities/professional/queries';
import { useHome } from '#mobile/entities/place/useHome';
import { nameOf } from '#mobile/entities/saved/kinds.js';
import { useSaved } from '#mobile/entities/saved/queries';
import { searchSaved, sortSaved } from './saved-search.js';
import { isReachable } from './share';

const SHOWN = 3;

function Match({ row }) {
  const openProfile = useOpenProfile();
  const { professional, note } = row;
  const { photoUrl, category } = professional ?? row;
  const displayName = nameOf(row);
  const showInSaved = () =>
    router.navigate({ pathname: '/saved', params: { q: displayName, list: 'all' } });
  return (
    <Tappable
      onPress={professional ? () => openProfile(professional) : showInSaved}
      className="min-h-touch flex-row items-center gap-3 py-1"
    >
      <Avatar name={displayName} photoUrl={photoUrl} size={40} square />
      <View className="flex-1">
        <Text variant="name" numberOfLines={1}>
          {displayName}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          {[categoryName(category), note].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Tappable>
  );
}

/** The saved professionals that answer a search made elsewhere. */
export function SavedMatches({ query = '' }) {
  const { t } = useTranslation('saved');
  const { rows } = useSaved();
  const home = useHome();
  const matches = useMemo(() => {
    const found = query.trim() ? searchSaved(rows, query) : [];
    return sortSaved(found.filter(isReachable), 'trust', home);
  }, [rows, query, home]);
  if (matches.length === 0) return null;
  return (
    <Card
      tinted
      padded={false}
      role="group"
      aria-label={t('matches')}
      className="border border-pill px-4 py-3"
    >
      <View className="flex-row items-center gap-1.5 pb-1">
        <Icon name="bookmark" size={14} tone="brand" />
        <Text variant="label" tone="brand">
          {t('matches')}
        </Text>
      </View>
      {matches.slice(0, SHOWN).map((row) => (
        <Match key={row.id} row={row} />
      ))}
      {matches.length > SHOWN && (
        <Tappable
          onPress={() => router.navigate({ pathname: '/saved', params: { q: query, list: 'all' } })}
          className="min-h-touch justify-center"
        >
          <Text variant="label" tone="brand">
            {t('allMatches', { count: matches.length })}
          </Text>
        </Tappable>
      )}
    </Card>
  );
}
