import { Platform, View } from 'react-native';
import { CoverPhoto } from './CoverPhoto';
import { Icon } from './Icon';
import { Text } from './Text';

function initials(name, oneLetter) {
  const letters = (name ?? '').split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  const last = oneLetter ? '' : letters.slice(1).at(-1);
  return [letters[0], last].join('').toUpperCase();
}

// In a browser CSS draws the initials, so they are no part of the text of the row they are in.
const asDecoration = (letters) =>
  Platform.OS === 'web'
    ? { dataSet: { letters }, className: 'web:before:content-[attr(data-letters)]' }
    : { children: letters };

/** The photo lies over the initials, which therefore show while it loads, and offline. */
export function Avatar({ name, photoUrl, size = 50, square = false, oneLetter = false }) {
  const letters = initials(name, oneLetter);
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius: square ? size / 5 : size / 2 }}
      className="items-center justify-center overflow-hidden bg-pill"
    >
      {letters ? (
        <Text
          tone="onPill"
          weight="semibold"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
          {...asDecoration(letters)}
        />
      ) : (
        <Icon name="person" size={size / 2} tone="onPill" />
      )}
      {photoUrl ? <CoverPhoto url={photoUrl} /> : null}
    </View>
  );
}
