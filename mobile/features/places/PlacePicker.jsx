import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { SearchBox, Sheet, Text } from '#mobile/components';
import { useHome } from '#mobile/entities/place/useHome';
import { PinStep } from './PinStep';
import { PlaceResults } from './PlaceResults';
import { PositionRow } from './PositionRow';
import { useFirstPlace, usePlaceSearch } from './queries';

const LONGEST_LINK = 2000;

function SearchStep({
  text,
  onChangeText,
  note,
  shortcuts,
  autoFocus = true,
  onPick,
  onAdjust,
  children,
}) {
  const { t } = useTranslation('places');
  const home = useHome();
  const [settledText] = useDebounce(text, 150);
  const query = usePlaceSearch(settledText, home);
  const choose = (place) => (place.match === 'address' ? onAdjust(place) : onPick(place));

  const first = useFirstPlace(home);

  function chooseFirst() {
    if (text.trim() === '') return;
    // The row's warning may never have been on screen, so the map shows where this is.
    const take = (place) => (place.warning ? onAdjust(place) : choose(place));
    first.mutate(text, { onSuccess: (place) => place && take(place) });
  }

  function type(next) {
    first.reset();
    onChangeText(next);
  }

  return (
    <>
      <View className="px-4 pb-1 pt-3">
        <SearchBox
          onCard
          autoFocus={autoFocus}
          value={text}
          onChangeText={type}
          onSubmitEditing={chooseFirst}
          placeholder={t('search')}
          maxLength={LONGEST_LINK}
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow px-4 py-2">
        {text.trim() === '' ? (
          <>
            {shortcuts}
            <PositionRow onPick={onPick} />
            {children}
            <Text variant="secondary" className="pt-3">
              {note ?? t('searchHelp')}
            </Text>
          </>
        ) : (
          <PlaceResults query={query} near={home} onChoose={choose} onAdjust={onAdjust} />
        )}
        <Text variant="caption" className="mt-auto pt-4 text-center">
          {t('credit')}
        </Text>
      </ScrollView>
    </>
  );
}

function OpenPicker({ title, onPick, onClose, ...searchProps }) {
  const { t } = useTranslation('places');
  const [text, setText] = useState('');
  const [adjusted, setAdjusted] = useState(null);

  function pick({ lat, lng, label }) {
    onPick({ lat, lng, label });
    onClose();
  }

  return (
    <Sheet tall scroll={false} title={adjusted ? t('pin.title') : title} onClose={onClose}>
      {adjusted ? (
        <PinStep place={adjusted} onPick={pick} onBack={() => setAdjusted(null)} />
      ) : (
        <SearchStep
          text={text}
          onChangeText={setText}
          onPick={pick}
          onAdjust={setAdjusted}
          {...searchProps}
        />
      )}
    </Sheet>
  );
}

/**
 * A sheet that calls `onPick({ lat, lng, label })`, then `onClose`. Until something is typed it
 * shows the `shortcuts` rows, its children and the `note`.
 */
export function PlacePicker({ visible = true, ...props }) {
  return visible ? <OpenPicker {...props} /> : null;
}
