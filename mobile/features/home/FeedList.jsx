import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shadows } from '#rules/tokens.js';
import { Button, PagedList, Skeleton } from '#mobile/components';
import { keyboardDismissMode } from '#mobile/constants/scrolling';

import { ProfessionalCard } from '#mobile/entities/professional/ProfessionalCard';
import { RankSheet } from '#mobile/features/profile/RankSheet';
import { NotOnGoodwordYet } from '#mobile/features/referrals/NotOnGoodwordYet';
import { itemsOf } from '#mobile/hooks/usePagedQuery';
import { EmptyFeed } from './EmptyFeed';
import { FeedControls } from './FeedControls';
import { MoreInTrade, SearchChips } from './SearchChips';
import { SearchMatch } from './SearchMatch';
import { useListInUse } from './useListInUse';
import { useSteadyRows } from './useSteadyRows';

// A professional who rises while pages load can be in two of them.
const distinct = (cards) => [...new Map(cards.map((card) => [card.id, card])).values()];

export function FeedList({ choices, feed, overview, contents, onOpen, SavedMatches }) {
  const { t } = useTranslation('home');
  const { filters } = choices;
  const { referrals, counts, shows, hasReferrals, awaitsReferrals } = contents;
  const list = useRef(null);
  const [explained, setExplained] = useState(null);
  const { inUse, onScroll, touchHandlers } = useListInUse();
  const fresh = useMemo(() => distinct(itemsOf(feed.data)), [feed.data]);
  const { rows, hasNews } = useSteadyRows(fresh, {
    listKey: feed.isPlaceholderData ? null : filters,
    inUse,
  });
  const search = feed.data?.pages[0].search;

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  const header = (
    <View className={`gap-1 ${shows.chips ? '-mb-2' : 'mb-0'}`}>
      <FeedControls choices={choices} overview={counts} shows={shows} />
      {search && (
        <SearchChips
          search={search}
          onIgnore={choices.ignore}
          onClear={() => choices.setTyped('')}
        />
      )}
      {filters.q && <SavedMatches query={filters.q} />}
    </View>
  );
  const isDiagnosing =
    feed.isPlaceholderData || overview.isPlaceholderData || overview.isPending || awaitsReferrals;
  const empty = isDiagnosing ? <Skeleton /> : <EmptyFeed choices={choices} overview={counts} />;
  const refetch = () => Promise.all([feed.refetch(), overview.refetch(), referrals.refetch()]);

  return (
    <View className="flex-1" aria-busy={feed.isPlaceholderData} {...touchHandlers}>
      <PagedList
        ref={list}
        testID="feed"
        query={{ ...feed, refetch }}
        items={rows}
        header={header}
        empty={hasReferrals ? null : empty}
        footer={
          feed.data &&
          !feed.hasNextPage && (
            <>
              <MoreInTrade search={search} onIgnore={choices.ignore} />
              {filters.mode === 'circle' && <NotOnGoodwordYet query={referrals} />}
            </>
          )
        }
        onScroll={onScroll}
        keyboardDismissMode={keyboardDismissMode}
        renderItem={({ item }) => (
          <View className={feed.isPlaceholderData ? 'opacity-60' : 'opacity-100'}>
            <ProfessionalCard professional={item} onOpen={onOpen} onExplain={setExplained}>
              <SearchMatch professional={item} />
            </ProfessionalCard>
          </View>
        )}
      />
      {hasNews && (
        <View
          aria-live="polite"
          className="absolute top-2 self-center rounded-full"
          style={{ boxShadow: shadows.floating }}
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
