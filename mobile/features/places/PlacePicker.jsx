import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { SearchBox, Sheet, Text } from '#mobile/components';
import { useHome } from '#mobile/entities/place/useHome';
import { PinStep } from './PinStep';
import { PlaceResults } from './PlaceResults';
import { PositionRow } from './PositionRow';
import { usePlaceSearch } from './queries';

const LONGEST_LINK = 2000;

function SearchStep({ text, onChangeText, note, shortcuts, onPick, onAdjust }) {
  const { t } = useTranslation('places');
  const home = useHome();
  const [settledText] = useDebounce(text, 150);
  const query = usePlaceSearch(settledText, home);
  const choose = (place) => (place.match === 'address' ? onAdjust(place) : onPick(place));

  function chooseFirst() {
    const [first] = query.data?.items ?? [];
    if (first && text === settledText && !query.isPlaceholderData) choose(first);
  }

  return (
    <>
      <View className="px-4 pb-1 pt-3">
        <SearchBox
          onCard
          autoFocus
          value={text}
          onChangeText={onChangeText}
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
            <Text variant="secondary" className="pt-3">
              {t('searchHelp')} {note}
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
 * shows the `shortcuts` rows and the `note`.
 */
export function PlacePicker({ visible = true, ...props }) {
  return visible ? <OpenPicker {...props} /> : null;
}
