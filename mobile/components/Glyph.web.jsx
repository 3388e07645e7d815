import font from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import codePoints from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { Text } from 'react-native';

// A browser needs no font loader: it fetches the font with the first icon, and draws when it can.
document.fonts.add(new FontFace('ionicons', `url("${font}")`, { display: 'block' }));

export function Glyph({ name, size, color, style, ...props }) {
  const look = { fontFamily: 'ionicons', fontSize: size, color, userSelect: 'none' };
  return (
    <Text style={[look, style]} {...props}>
      {name in codePoints ? String.fromCodePoint(codePoints[name]) : '?'}
    </Text>
  );
}
