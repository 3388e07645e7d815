// Also drawn inside the bundled map's web view, which has neither the app's classes nor its theme.
import Ionicons from '@expo/vector-icons/Ionicons';
import { Text, View } from 'react-native';
import { layout, shadows } from '#rules/tokens.js';

export const MARKER_SIZE = layout.touchTarget + 4;

/** The share of a marker's width and height that lies left of and above its point. */
export const anchorOf = ({ kind }) => ({ x: 0.5, y: kind === 'drop' ? 0.92 : 0.5 });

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

/** A marker's kind is 'result' (a pin or a cluster), 'centre', or 'drop' (a pin to move). */
export function MarkerFace({ marker, colors }) {
  return (
    <View aria-hidden style={[centred, { width: MARKER_SIZE, height: MARKER_SIZE }]}>
      {marker.kind === 'result' && <Result marker={marker} colors={colors} />}
      {marker.kind === 'centre' && <View style={disc(18, colors.success, colors.card, 3)} />}
      {marker.kind === 'drop' && <Ionicons name="location-sharp" size={44} color={colors.brand} />}
    </View>
  );
}
