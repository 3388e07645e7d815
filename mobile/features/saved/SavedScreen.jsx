import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, IconButton, Notice, Screen, SearchBox } from '#mobile/components';
import { useHome } from '#mobile/entities/place/useHome';
import { addReferral } from '#mobile/entities/referral/sheets';
import { savedQuery, useLists, useSaved } from '#mobile/entities/saved/queries';
import { ListChips } from '#mobile/features/lists/ListChips';
import { ListHeader } from '#mobile/features/lists/ListHeader';
import { ReceivedLists } from '#mobile/features/lists/ReceivedLists';
import { useAccount } from '#mobile/platform/session';
import { OrderChips } from './OrderChips';
import { QuoteTable } from './QuoteTable';
import { ordersFor, prepareSearch, searchSaved, sortSaved } from './saved-search.js';
import { SavedList } from './SavedList';
import { SavedMap } from './SavedMap';
import { isReachable } from './share';
import { usePicking } from './usePicking';

/** A text that another screen can set through a parameter, as Home does the search with `?q=`. */
function useHandedOver(name) {
  const handedOver = useLocalSearchParams()[name];
  const [text, setText] = useState('');
  useEffect(() => {
    if (!handedOver) return;
    setText(String(handedOver));
    router.setParams({ [name]: undefined });
  }, [name, handedOver]);
  return [text, setText];
}

/** The list that is shown, if any, and the rows that it holds. `?list=` names one from outside. */
function useShownList(rows) {
  const [listId, setListId] = useHandedOver('list');
  const list = useLists().find(({ id }) => id === listId);
  const itemIds = list?.itemIds;
  const members = useMemo(() => {
    const ids = new Set(itemIds);
    return itemIds ? rows.filter(({ id }) => ids.has(id)) : rows;
  }, [rows, itemIds]);
  return { list, members, setListId };
}

function Empty({ searchText, list, onFill, onShowAll }) {
  const { t } = useTranslation('saved');
  if (list && !searchText) {
    return (
      <EmptyState
        icon="albums"
        title={t('lists:empty.title')}
        text={t('lists:empty.text')}
        action={onFill && { title: t('lists:empty.action'), onPress: onFill }}
      />
    );
  }
  if (list) {
    return (
      <EmptyState
        icon="search"
        title={t('noMatchInList.title', { list: list.name })}
        text={t('noMatchInList.text', { query: searchText })}
        action={{ title: t('noMatchInList.action'), onPress: onShowAll }}
      />
    );
  }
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
  const [searchText, setSearchText] = useHandedOver('q');
  const { query, rows } = useSaved({ followsNotes: searchText !== '' });
  const { list, members, setListId } = useShownList(rows);
  const hasLists = useLists().length > 0;
  const orders = ordersFor(members);
  const [wantedOrder, setOrder] = useState('recent');
  const order = orders.includes(wantedOrder) ? wantedOrder : 'recent';
  const [grouped, setGrouped] = useState(false);
  const [mapWanted, setMapWanted] = useState(false);
  const { picking, startSharing, startFilling } = usePicking(rows, list);
  const candidates = picking?.fills ? rows : members;

  useFocusEffect(
    useCallback(() => void queryClient.prefetchQuery(savedQuery(saved)), [queryClient, saved]),
  );

  const found = useMemo(
    () => sortSaved(searchSaved(candidates, searchText), order, home),
    [candidates, searchText, order, home],
  );
  const reachable = useMemo(() => found.filter(isReachable), [found]);
  const mapped = useMemo(() => found.filter((row) => row.available), [found]);
  const anyAvailable = members.some((row) => row.available);
  const onMap = mapWanted && anyAvailable && !picking;

  const actions = picking ? (
    <Button small {...picking.finish} />
  ) : (
    <>
      {members.some(isReachable) && (
        <IconButton
          icon="share-outline"
          label={t('sharing.start')}
          onPress={() => startSharing([])}
        />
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

  const onFill = rows.length > 0 ? startFilling : null;
  const header = (
    <>
      <ReceivedLists />
      {list && (
        <ListHeader
          list={list}
          rows={members}
          onFill={onFill}
          onShareAsText={() => startSharing(members)}
        >
          <QuoteTable rows={members} />
        </ListHeader>
      )}
      {members.length > 0 && (
        <OrderChips {...{ orders, order, grouped }} onOrder={setOrder} onGrouped={setGrouped} />
      )}
    </>
  );

  return (
    <Screen
      title={picking?.title ?? t('title')}
      back={picking?.cancel}
      actions={actions}
      updatedAt={query.dataUpdatedAt}
    >
      {(rows.length > 0 || hasLists) && (
        <View className={`gap-1 px-4 ${onMap ? 'pb-3' : 'pb-1'}`}>
          <SearchBox
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('search')}
            onFocus={() => prepareSearch(rows)}
          />
          {picking && <Notice {...picking.hint} className="my-1" />}
          {!picking && <ListChips rows={rows} shown={list} onShow={setListId} />}
        </View>
      )}
      {onMap ? (
        <SavedMap rows={mapped} selection={[searchText, list?.id].join()} />
      ) : (
        <SavedList
          // What was saved offline shows even if the list itself has never loaded.
          query={rows.length > 0 || hasLists ? { ...query, data: rows } : query}
          rows={picking && !picking.fills ? reachable : found}
          shownList={list}
          header={!picking && header}
          grouped={grouped}
          arrangement={[searchText, order, grouped, list?.id, !picking].join()}
          picking={picking}
          empty={
            <Empty
              list={list}
              onFill={onFill}
              onShowAll={() => setListId('')}
              searchText={candidates.length > 0 && searchText.trim()}
            />
          }
        />
      )}
    </Screen>
  );
}
