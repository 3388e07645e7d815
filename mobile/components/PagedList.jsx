import { FlashList } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { layout } from '#rules/tokens.js';
import { useBottomSpace } from '#mobile/hooks/useBottomSpace';
import { itemsOf } from '#mobile/hooks/usePagedQuery';
import { ErrorState, hasUsableData, RefetchNotice } from './QueryState';
import { Skeleton } from './Skeleton';

const Gap = () => <View className="h-3" />;
const byId = (item) => item.id;
const nothing = [];

/** A row's size can be reported after the list has shrunk past it, and FlashList then throws. */
function useCell(rowCount) {
  const count = useRef();
  count.current = rowCount;
  return useMemo(
    () =>
      function Cell({ index, onLayout, ...props }) {
        return <View {...props} onLayout={(event) => index < count.current && onLayout(event)} />;
      },
    [],
  );
}

/** A recycling list for a paged or plain query, with all its states. `items` overrides the rows. */
export function PagedList({ query, items, header, footer, empty, skeleton, ...props }) {
  const bottomSpace = useBottomSpace();
  const [pulled, setPulled] = useState(false);
  const loaded = useMemo(() => itemsOf(query.data), [query.data]);
  const usable = hasUsableData(query);
  const rows = usable ? (items ?? loaded) : nothing;
  const Cell = useCell(rows.length);

  function placeholder() {
    if (usable) return empty;
    if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return skeleton ?? <Skeleton />;
  }

  function loadMore() {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  }

  function refresh() {
    setPulled(true);
    query.refetch().finally(() => setPulled(false));
  }

  const notice = <RefetchNotice query={query} className="mb-3" />;
  return (
    <FlashList
      data={rows}
      CellRendererComponent={Cell}
      keyExtractor={byId}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        <View>
          {header ? <View className="gap-3 pb-3">{header}</View> : null}
          {query.isFetchNextPageError ? null : notice}
        </View>
      }
      ListEmptyComponent={placeholder()}
      ListFooterComponent={
        <View className="gap-3 pt-3">
          {query.isFetchingNextPage ? <Skeleton rows={1} /> : null}
          {query.isFetchNextPageError ? notice : null}
          {footer}
        </View>
      }
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      refreshing={pulled}
      onRefresh={refresh}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingTop: 4,
        paddingHorizontal: layout.gutter,
        paddingBottom: bottomSpace,
      }}
      {...props}
    />
  );
}
