import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shadows } from '#rules/tokens.js';
import { Button, PagedList } from '#mobile/components';
import { keyboardDismissMode } from '#mobile/constants/scrolling';
import { CardSkeleton } from '#mobile/entities/professional/CardSkeleton';
import { UpdatesSlot } from '#mobile/features/asks/UpdatesSlot';
import { RankSheet } from '#mobile/features/profile/RankSheet';
import { useLatest } from '#mobile/hooks/useLatest';
import { itemsOf } from '#mobile/hooks/usePagedQuery';
import { EmptyFeed } from './EmptyFeed';
import { FeedCard } from './FeedCard';
import { FeedEnd } from './FeedEnd';
import { SearchChips } from './SearchChips';
import { useListInUse } from './useListInUse';
import { useSteadyRows } from './useSteadyRows';

// The list pads its header, and the controls end in some space of their own.
const ROOM_AROUND_HEADER = 16;

// A professional who rises while pages load can be in two of them.
const distinct = (cards) => [...new Map(cards.map((card) => [card.id, card])).values()];

/** The ranked list. Its `top` is the controls that lie over it: see useShrinkOnScroll. */
export function FeedList({ list, top, choices, feed, overview, contents, onOpen, SavedMatches }) {
  const { t } = useTranslation('home');
  const { filters } = choices;
  const { referrals, counts, hasReferrals, awaitsReferrals } = contents;
  const [explained, setExplained] = useState(null);
  const { inUse, onScroll, touchHandlers } = useListInUse();
  const fresh = useMemo(() => distinct(itemsOf(feed.data)), [feed.data]);
  const { rows, hasNews } = useSteadyRows(fresh, {
    listKey: feed.isPlaceholderData ? null : filters,
    inUse,
  });
  const search = feed.data?.pages[0].search;

  const latestOnOpen = useLatest(onOpen);
  const noteOpened = useCallback(() => latestOnOpen.current(), [latestOnOpen]);

  const { rest } = top;
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    rest();
  }, [list, rest, filters]);

  const header = (
    <>
      <View style={{ height: top.height - ROOM_AROUND_HEADER }} />
      {!filters.q && <UpdatesSlot />}
      {search && (
        <SearchChips
          search={search}
          onIgnore={choices.ignore}
          onClear={() => choices.setTyped('')}
        />
      )}
      {filters.q && <SavedMatches query={filters.q} />}
    </>
  );
  const isDiagnosing =
    feed.isPlaceholderData || overview.isPlaceholderData || overview.isPending || awaitsReferrals;
  const empty = isDiagnosing ? (
    <CardSkeleton />
  ) : (
    <EmptyFeed choices={choices} search={search} overview={counts} />
  );
  const refetch = () => Promise.all([feed.refetch(), overview.refetch(), referrals.refetch()]);

  return (
    <View className="flex-1" aria-busy={feed.isPlaceholderData} {...touchHandlers}>
      <PagedList
        ref={list}
        testID="feed"
        query={{ ...feed, refetch }}
        items={rows}
        header={header}
        skeleton={<CardSkeleton />}
        empty={hasReferrals ? null : empty}
        footer={
          feed.data &&
          !feed.hasNextPage && (
            <FeedEnd
              choices={choices}
              cards={fresh}
              search={search}
              overview={!isDiagnosing && overview.data}
              contents={contents}
              hasFailed={Boolean(feed.error)}
            />
          )
        }
        onScroll={(event) => [onScroll, top.onScroll].forEach((follow) => follow(event))}
        progressViewOffset={top.height}
        keyboardDismissMode={keyboardDismissMode}
        renderItem={({ item }) => (
          <View className={feed.isPlaceholderData ? 'opacity-60' : 'opacity-100'}>
            <FeedCard professional={item} onOpen={noteOpened} onExplain={setExplained} />
          </View>
        )}
      />
      {hasNews && (
        <View
          aria-live="polite"
          className="absolute self-center rounded-full"
          style={{ top: top.covered + 8, boxShadow: shadows.floating }}
        >
          <Button
            small
            icon="arrow-up"
            title={t('news')}
            onPress={() => list.current.scrollToOffset({ offset: 0, animated: true })}
          />
        </View>
      )}
      {explained && (
        <RankSheet
          professional={fresh.find(({ id }) => id === explained.id) ?? explained}
          onClose={() => setExplained(null)}
        />
      )}
    </View>
  );
}
