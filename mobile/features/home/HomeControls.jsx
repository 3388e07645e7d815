import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, useWindowDimensions, View } from 'react-native';
import { IconButton, SearchBox, Segmented } from '#mobile/components';
import { useNarrow } from '#mobile/hooks/useNarrow';
import { useMe } from '#mobile/platform/session';
import { AllCategories } from './CategoryChips';
import { FeedChips } from './FeedChips';
import { HomeHeader } from './HomeHeader';
import { modeIcons } from './mode-icons';
import { SearchSuggestions } from './SearchSuggestions';
import { useSlide } from './useSlide';

// Below this width the wordmark does not fit beside four buttons.
const FOUR_BUTTONS_FROM = 375;
// Below this the toggle's words leave the shrunk row no room for the search.
const WORDS_IN_ONE_ROW_FROM = 390;
// A longer search takes the room of the toggle's words.
const LETTERS_BESIDE_WORDS = 14;
// The search's row reaches into the header's padding, to have some of its own once that is gone.
const OVERLAP = 6;

function ModeToggle({ choices: { filters, show }, look }) {
  const { t } = useTranslation('home');
  const modes = Object.entries(modeIcons).map(([value, icon]) => ({
    value,
    icon,
    title: t(`mode.${value}`),
  }));
  return (
    <Segmented
      look={look}
      label={t('mode.label')}
      options={modes}
      value={filters.mode}
      onChange={show}
      className={look ? 'max-w-full' : 'flex-1'}
    />
  );
}

/** A row that keeps its room while the controls are shrunk, so that the list below stays put. */
function RestingRow({ isShrunk, className = '', ...props }) {
  return (
    <View
      aria-hidden={isShrunk}
      pointerEvents={isShrunk ? 'none' : 'auto'}
      className={`bg-page ${isShrunk ? 'opacity-0 web:invisible' : 'opacity-100'} ${className}`}
      {...props}
    />
  );
}

/**
 * The top of Home: the header, the search with the toggle, and the chips. While `isShrunk` only the
 * search's row is left, with the categories and the map at its end. Over a map the chips float, so
 * they are left to it. `map` is null where there is nothing to switch to.
 */
export function HomeControls({ choices, search, contents: { counts, shows }, map, isShrunk }) {
  const { t } = useTranslation('home');
  const { filters, typed, setTyped, setCategory } = choices;
  const { width } = useWindowDimensions();
  const { professionalId } = useMe();
  const [headerHeight, setHeaderHeight] = useState(0);
  const slide = useSlide(isShrunk ? OVERLAP - headerHeight : 0);

  const isNarrow = useNarrow();
  const hasMapInRow = isShrunk || (Boolean(professionalId) && width < FOUR_BUTTONS_FROM);
  const mapToggle = map && (
    <IconButton
      icon={map.isShown ? 'list' : 'map-outline'}
      label={t(map.isShown ? 'showList' : 'showMap')}
      onPress={map.toggle}
    />
  );
  const isRowFull = (isNarrow && hasMapInRow) || (isShrunk && width < WORDS_IN_ONE_ROW_FROM);
  const isTypingLong = typed.length > (isNarrow ? 0 : LETTERS_BESIDE_WORDS);
  const toggleLook = isRowFull || isTypingLong ? 'icons' : 'words';
  const placeholder = t(isNarrow || hasMapInRow ? 'search.short' : 'search.placeholder');

  return (
    <Animated.View pointerEvents="box-none" style={slide}>
      <RestingRow
        isShrunk={isShrunk}
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
      >
        <HomeHeader isNarrow={isNarrow} mapToggle={hasMapInRow ? null : mapToggle} />
      </RestingRow>
      <View
        testID="search-row"
        style={{ marginTop: -OVERLAP }}
        className={`flex-row flex-wrap items-center gap-1.5 border-b bg-page px-4 py-1.5 ${isShrunk ? 'border-line' : 'border-page'}`}
      >
        {shows.search && (
          <View className="grow basis-20">
            <SearchBox
              value={typed}
              label={t('search.label')}
              placeholder={isNarrow && isShrunk ? '' : placeholder}
              onChangeText={setTyped}
              onFocus={search.begin}
              onSubmitEditing={() => search.finish(typed)}
            />
          </View>
        )}
        <ModeToggle choices={choices} look={shows.search ? toggleLook : undefined} />
        {isShrunk && (
          <AllCategories
            round
            counts={counts?.categories}
            selected={filters.category}
            onSelect={setCategory}
          />
        )}
        {hasMapInRow && mapToggle}
      </View>
      <RestingRow isShrunk={isShrunk} className="-mt-1 px-4 pb-1">
        {search.isSuggesting && <SearchSuggestions recent={search.recent} onPick={search.finish} />}
        {!map?.isShown && <FeedChips choices={choices} counts={counts} shows={shows} />}
      </RestingRow>
    </Animated.View>
  );
}
