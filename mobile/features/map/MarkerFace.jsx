// Also drawn inside the bundled map's web view, which has neither the app's classes nor its theme.
import Ionicons from '@expo/vector-icons/Ionicons';
import { Text, View } from 'react-native';
import { shadows } from '#rules/tokens.js';
import { frameOf } from './marker-frames';

const centred = { alignItems: 'center', justifyContent: 'center' };
const disc = (size, backgroundColor, borderColor, borderWidth = 2) => ({
  ...centred,
  width: size,
  height: size,
  borderRadius: size / 2,
  backgroundColor,
  borderColor,
  borderWidth,
});

function Result({ marker: { icon, count, inCircle, selected }, colors }) {
  const [fill, ink] = inCircle ? [colors.brand, colors.onBrand] : [colors.card, colors.heading];
  const edge = selected ? colors.heading : inCircle ? colors.card : colors.inputBorder;
  const size = selected ? 44 : count > 1 ? 40 : 34;
  return (
    <View style={[disc(size, fill, edge, selected ? 3 : 2), { boxShadow: shadows.card }]}>
      {count > 1 ? (
        <Text allowFontScaling={false} style={{ color: ink, fontSize: 15, fontWeight: '700' }}>
          {count}
        </Text>
      ) : (
        <Ionicons name={icon} size={selected ? 20 : 17} color={ink} />
      )}
      {inCircle && (
        <View
          style={[
            disc(16, colors.card, colors.brand, 1),
            { position: 'absolute', top: -4, right: -4 },
          ]}
        >
          <Ionicons name="people" size={10} color={colors.brand} />
        </View>
      )}
    </View>
  );
}

// The centre's is a word on green, so that no trade's icon can be taken for it.
function Tag({ marker: { of, label }, colors }) {
  const [fill, ink] =
    of === 'centre' ? [colors.success, colors.card] : [colors.card, colors.heading];
  const pill = {
    maxWidth: '100%',
    paddingHorizontal: 7,
    borderRadius: 10,
    backgroundColor: fill,
    boxShadow: shadows.card,
  };
  return (
    <View style={pill}>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={{ color: ink, fontSize: 12, lineHeight: 20, fontWeight: '600' }}
      >
        {label}
      </Text>
    </View>
  );
}

export function MarkerFace({ marker, colors }) {
  const { width, height } = frameOf(marker);
  return (
    <View aria-hidden style={[centred, { width, height }]}>
      {marker.kind === 'result' && <Result marker={marker} colors={colors} />}
      {marker.kind === 'centre' && <View style={disc(18, colors.success, colors.card, 3)} />}
      {marker.kind === 'tag' && <Tag marker={marker} colors={colors} />}
      {marker.kind === 'drop' && <Ionicons name="location-sharp" size={44} color={colors.brand} />}
    </View>
  );
}
