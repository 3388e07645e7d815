import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { Header, IconButton, Screen, SearchBox, Wordmark } from '#mobile/components';
import { useFeed, useFeedOverview, useFeedRefreshOnReturn } from '#mobile/entities/feed/queries';
import { MeasuredFrom } from '#mobile/entities/place/reach';
import { FeedMap } from '#mobile/features/map/FeedMap';
import { useWide } from '#mobile/hooks/useWide';
import { AddMenu } from './AddMenu';
import { FeedControls } from './FeedControls';
import { FeedList } from './FeedList';
import { SearchSuggestions } from './SearchSuggestions';
import { useFeedFilters } from './useFeedFilters';
import { useHomeContents } from './useHomeContents';
import { useLastFeed } from './useLastFeed';
import { useRecentSearches } from './useRecentSearches';
import { withSearchPlace } from './with-search-place';

// Room for the sidebar, a list as wide as a large phone, and a map no narrower.
const SIDE_BY_SIDE_FROM = 1080;
// Below this the full-size wordmark does not fit beside three buttons.
const NARROW_BELOW = 360;

export function HomeScreen({ SavedMatches }) {
  const { t } = useTranslation('home');
  const chosen = useFeedFilters();
  const { filters, typed, setTyped } = chosen;
  const feed = useFeed(filters);
  const choices = withSearchPlace(chosen, feed.data?.pages[0].search?.place);
  const overview = useFeedOverview(filters);
  const contents = useHomeContents(choices, overview);
  const { shows } = contents;
  useLastFeed(chosen, feed, overview);
  useFeedRefreshOnReturn();
  const recent = useRecentSearches();
  const wide = useWide();
  const { width } = useWindowDimensions();
  const sideBySide = width >= SIDE_BY_SIDE_FROM;
  const [prefersMap, setPrefersMap] = useState(false);
  // Losing focus leaves the suggestions be: the list would move between a press and its release.
  const [suggesting, setSuggesting] = useState(false);
  const showsList = sideBySide || !prefersMap || !shows.map;

  function finishSearch(text) {
    recent.remember(text);
    setTyped(text);
    setSuggesting(false);
    Keyboard.dismiss();
  }

  const actions = (
    <>
      {!sideBySide && shows.map && (
        <IconButton
          icon={prefersMap ? 'list' : 'map-outline'}
          label={t(prefersMap ? 'showList' : 'showMap')}
          onPress={() => setPrefersMap(!prefersMap)}
        />
      )}
      <AddMenu />
      <IconButton
        icon="settings-outline"
        label={t('settings')}
        onPress={() => router.push('/settings')}
      />
    </>
  );
  // The sidebar shows the wordmark already.
  const title = wide ? (
    t('title')
  ) : (
    <Wordmark small={width < NARROW_BELOW} role="heading" aria-level={1} />
  );

  return (
    <Screen
      fullWidth={sideBySide}
      header={<Header title={title} actions={actions} />}
      updatedAt={feed.dataUpdatedAt}
    >
      <MeasuredFrom value={choices.near}>
        <View className="flex-1 flex-row">
          <View className={sideBySide ? 'w-[460px]' : 'flex-1'}>
            {shows.search && (
              <View className="px-4 pb-1">
                <SearchBox
                  value={typed}
                  label={t('search.label')}
                  placeholder={t('search.placeholder')}
                  onChangeText={setTyped}
                  onFocus={() => setSuggesting(true)}
                  onSubmitEditing={() => finishSearch(typed)}
                />
                {suggesting && !typed && (
                  <SearchSuggestions recent={recent} onPick={finishSearch} />
                )}
              </View>
            )}
            {showsList ? (
              <FeedList
                SavedMatches={SavedMatches}
                choices={choices}
                feed={feed}
                overview={overview}
                contents={contents}
                onOpen={() => finishSearch(typed)}
              />
            ) : (
              <FeedMap
                filters={filters}
                controls={<FeedControls choices={choices} overview={overview.data} />}
              />
            )}
          </View>
          {sideBySide && (
            <View className="flex-1 pb-4 pr-4">
              <FeedMap filters={filters} />
            </View>
          )}
        </View>
      </MeasuredFrom>
    </Screen>
  );
}
