import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

const surfaces = {
  onPill: 'bg-pill',
  onBrand: 'bg-brand',
  secondary: 'bg-fill',
  success: 'bg-success-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
};

/** A small pill for a count or a status. */
export function Badge({ children, icon, tone = 'onPill', className = '' }) {
  return (
    <View
      className={`min-w-5 max-w-full flex-row items-center justify-center gap-1 rounded-full px-2 py-0.5 ${surfaces[tone]} ${className}`}
    >
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="caption" weight="semibold" tone={tone} className="shrink">
        {children}
      </Text>
    </View>
  );
}
