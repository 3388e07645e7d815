import { View } from 'react-native';
import { useColors } from '#mobile/hooks/useColors';
import { Glyph } from './Glyph';

export function Icon({ name, size = 20, tone = 'secondary' }) {
  const colors = useColors();
  return (
    <View aria-hidden style={{ width: size, height: size }} className="items-center justify-center">
      <Glyph name={name} size={size} color={colors[tone]} />
    </View>
  );
}

const discs = {
  brand: 'bg-pill',
  danger: 'bg-danger-tint',
  success: 'bg-success-tint',
  warning: 'bg-warning-tint',
  secondary: 'bg-fill',
};

export function IconDisc({ name, size = 36, tone = 'brand' }) {
  return (
    <View
      style={{ width: size, height: size }}
      className={`items-center justify-center rounded-full ${discs[tone]}`}
    >
      <Icon name={name} size={Math.round(size / 2)} tone={tone} />
    </View>
  );
}
