import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Screen } from '#mobile/components';
import { deferred } from '#mobile/components/deferred';
import { useFeed, useFeedOverview, useFeedRefreshOnReturn } from '#mobile/entities/feed/queries';
import { MeasuredFrom } from '#mobile/entities/place/reach';
import { FeedChips } from './FeedChips';
import { FeedList } from './FeedList';
import { HomeControls } from './HomeControls';
import { useFeedFilters } from './useFeedFilters';
import { useHomeContents } from './useHomeContents';
import { useLastFeed } from './useLastFeed';
import { useSearchEntry } from './useSearchEntry';
import { useShrinkOnScroll } from './useShrinkOnScroll';
import { withSearchPlace } from './with-search-place';

const FeedMap = deferred('FeedMap');

// Room for the sidebar, a list as wide as a large phone, and a map no narrower.
const SIDE_BY_SIDE_FROM = 1080;

export function HomeScreen({ SavedMatches }) {
  const chosen = useFeedFilters();
  const { filters, typed } = chosen;
  const feed = useFeed(filters);
  const choices = withSearchPlace(chosen, feed.data?.pages[0].search?.place);
  const overview = useFeedOverview(filters);
  const contents = useHomeContents(choices, overview);
  useLastFeed(chosen, feed, overview);
  useFeedRefreshOnReturn();
  const list = useRef(null);
  const top = useShrinkOnScroll();
  const search = useSearchEntry(choices, () => list.current?.scrollToOffset({ offset: 0 }));

  const sideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM;
  const [prefersMap, setPrefersMap] = useState(false);
  const canSwitch = !sideBySide && contents.shows.map;
  const showsMap = canSwitch && prefersMap;
  const map = canSwitch ? { isShown: showsMap, toggle: () => setPrefersMap(!prefersMap) } : null;

  return (
    <Screen fullWidth={sideBySide} updatedAt={feed.dataUpdatedAt}>
      <MeasuredFrom value={choices.near}>
        <View className="flex-1 flex-row">
          <View className={`overflow-hidden ${sideBySide ? 'w-[460px]' : 'flex-1'}`}>
            <View
              testID="home-controls"
              pointerEvents="box-none"
              onLayout={top.onLayout}
              className={`z-10 ${showsMap ? 'relative' : 'absolute inset-x-0 top-0'}`}
            >
              <HomeControls
                choices={choices}
                search={search}
                contents={contents}
                map={map}
                isShrunk={top.isShrunk}
              />
            </View>
            {showsMap ? (
              <FeedMap
                filters={filters}
                hasReferrals={contents.hasReferrals}
                controls={<FeedChips choices={choices} {...contents} />}
              />
            ) : (
              <FeedList
                list={list}
                top={top}
                SavedMatches={SavedMatches}
                choices={choices}
                feed={feed}
                overview={overview}
                contents={contents}
                onOpen={() => search.finish(typed)}
              />
            )}
          </View>
          {sideBySide && (
            <View className="flex-1 py-4 pr-4">
              <FeedMap filters={filters} hasReferrals={contents.hasReferrals} />
            </View>
          )}
        </View>
      </MeasuredFrom>
    </Screen>
  );
}
