import { ActivityIndicator, View } from 'react-native';
import { useColors } from '#mobile/hooks/useColors';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const variants = {
  filled: { surface: 'bg-brand', tone: 'onBrand' },
  outlined: { surface: 'border border-line bg-card', tone: 'heading', iconTone: 'brand' },
  tinted: { surface: 'bg-pill', tone: 'onPill' },
  grey: { surface: 'bg-fill', tone: 'body' },
  plain: { surface: '', tone: 'brand' },
  danger: { surface: 'bg-danger', tone: 'onDanger' },
  dangerTinted: { surface: 'bg-danger-tint', tone: 'danger' },
};

export function Button({
  title,
  label = title,
  icon,
  variant = 'filled',
  small = false,
  loading = false,
  disabled = false,
  className = '',
  ...props
}) {
  const colors = useColors();
  const { surface, tone, iconTone = tone } = variants[variant];
  const size = small ? 'min-h-touch px-4' : 'min-h-12 px-5';
  return (
    <Tappable
      label={label}
      disabled={disabled || loading}
      aria-busy={loading}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-full py-2 ${size} ${surface} ${className}`}
      {...props}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={18} tone={iconTone} />
      )}
      <Text variant={small ? 'label' : 'name'} tone={tone} className="shrink text-center">
        {title}
      </Text>
    </Tappable>
  );
}

export function IconButton({ icon, label, variant = 'tinted', tone, className = '', ...props }) {
  const { surface, tone: usualTone } = variants[variant];
  return (
    <Tappable label={label} className={`h-touch w-touch rounded-full ${className}`} {...props}>
      <View className={`flex-1 items-center justify-center rounded-full ${surface}`}>
        <Icon name={icon} size={22} tone={tone ?? usualTone} />
      </View>
    </Tappable>
  );
}
