import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  Notice,
  Screen,
  SearchBox,
} from '#mobile/components';
import { useHome } from '#mobile/entities/place/useHome';
import { addReferral } from '#mobile/entities/referral/sheets';
import { savedQuery, useSaved } from '#mobile/entities/saved/queries';
import { useAccount } from '#mobile/platform/session';
import { toast } from '#mobile/platform/toast';
import { prepareSearch, savedOrders, searchSaved, sortSaved } from './saved-search.js';
import { SavedList } from './SavedList';
import { SavedMap } from './SavedMap';
import { isReachable, MOST_SHARED_AT_ONCE, shareProfessionals } from './share';

/** The search text. Home hands one over as `?q=`. */
function useSearchText() {
  const { q: handedOver } = useLocalSearchParams();
  const [text, setText] = useState('');
  useEffect(() => {
    if (!handedOver) return;
    setText(String(handedOver));
    router.setParams({ q: undefined });
  }, [handedOver]);
  return [text, setText];
}

function usePicking(rows) {
  const { t } = useTranslation('saved');
  const [ids, setIds] = useState(null);

  function toggle({ id }) {
    if (ids.includes(id)) setIds(ids.filter((other) => other !== id));
    else if (ids.length < MOST_SHARED_AT_ONCE) setIds([...ids, id]);
    else toast(t('sharing.limit', { count: MOST_SHARED_AT_ONCE }));
  }

  function share() {
    const picked = rows.filter((row) => isReachable(row) && ids.includes(row.id));
    shareProfessionals(picked.map((row) => row.professional ?? row));
    setIds(null);
  }

  return {
    picking: ids && { ids, toggle, share, cancel: () => setIds(null) },
    start: () => setIds([]),
  };
}

function Empty({ searchText }) {
  const { t } = useTranslation('saved');
  return searchText ? (
    <EmptyState
      icon="search"
      title={t('noMatch.title')}
      text={t('noMatch.text', { query: searchText })}
    />
  ) : (
    <EmptyState
      icon="bookmark"
      title={t('empty.title')}
      text={t('empty.text')}
      action={{ title: t('empty.action'), onPress: () => router.navigate('/') }}
    >
      <Button variant="outlined" title={t('referrals:add')} onPress={() => addReferral()} />
    </EmptyState>
  );
}

export function SavedScreen() {
  const { t } = useTranslation('saved');
  const { queryClient, saved } = useAccount();
  const home = useHome();
  const [searchText, setSearchText] = useSearchText();
  const { query, rows } = useSaved({ followsNotes: searchText !== '' });
  const [order, setOrder] = useState('recent');
  const [grouped, setGrouped] = useState(false);
  const [mapWanted, setMapWanted] = useState(false);
  const { picking, start: startPicking } = usePicking(rows);

  useFocusEffect(
    useCallback(() => void queryClient.prefetchQuery(savedQuery(saved)), [queryClient, saved]),
  );

  const found = useMemo(
    () => sortSaved(searchSaved(rows, searchText), order, home),
    [rows, searchText, order, home],
  );
  const reachable = useMemo(() => found.filter(isReachable), [found]);
  const mapped = useMemo(() => found.filter((row) => row.available), [found]);
  const anyAvailable = rows.some((row) => row.available);
  const onMap = mapWanted && anyAvailable && !picking;

  const actions = picking ? (
    <Button
      small
      icon="share-outline"
      title={t('sharing.confirm', { count: picking.ids.length })}
      disabled={picking.ids.length === 0}
      onPress={picking.share}
    />
  ) : (
    <>
      {rows.some(isReachable) && (
        <IconButton icon="share-outline" label={t('sharing.start')} onPress={startPicking} />
      )}
      {anyAvailable && (
        <IconButton
          icon={onMap ? 'list' : 'map-outline'}
          label={t(onMap ? 'showList' : 'showMap')}
          onPress={() => setMapWanted(!onMap)}
        />
      )}
      {rows.length > 0 && (
        <IconButton icon="add" label={t('referrals:add')} onPress={() => addReferral()} />
      )}
    </>
  );

  return (
    <Screen
      title={t(picking ? 'sharing.title' : 'title')}
      back={picking?.cancel}
      actions={actions}
      updatedAt={query.dataUpdatedAt}
    >
      {rows.length > 0 && (
        <View className={`gap-1 px-4 ${onMap ? 'pb-3' : 'pb-1'}`}>
          <SearchBox
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('search')}
            onFocus={() => prepareSearch(rows)}
          />
          {picking && <Notice icon="lock-closed" text={t('sharing.hint')} className="my-1" />}
          {!picking && !onMap && (
            <ChipRow>
              <View role="radiogroup" aria-label={t('sortBy')} className="flex-row gap-2">
                {savedOrders.map((choice) => (
                  <Chip
                    key={choice}
                    role="radio"
                    title={t(`order.${choice}`)}
                    selected={choice === order}
                    onPress={() => setOrder(choice)}
                  />
                ))}
              </View>
              <Chip title={t('group')} selected={grouped} onPress={() => setGrouped(!grouped)} />
            </ChipRow>
          )}
        </View>
      )}
      {onMap ? (
        <SavedMap rows={mapped} searchText={searchText} />
      ) : (
        <SavedList
          // What was saved offline shows even if the list itself has never loaded.
          query={rows.length > 0 ? { ...query, data: rows } : query}
          rows={picking ? reachable : found}
          grouped={grouped}
          arrangement={[searchText, order, grouped].join()}
          picking={picking}
          empty={<Empty searchText={rows.length > 0 && searchText.trim()} />}
        />
      )}
    </Screen>
  );
}
