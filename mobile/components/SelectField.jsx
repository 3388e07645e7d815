import { View } from 'react-native';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { FieldError } from './TextField';

/** Looks like a text field, and opens a picker. */
export function SelectField({ label, value, placeholder, icon, error, onPress, className = '' }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label">{label}</Text>
      <Tappable
        label={`${label}: ${value || placeholder}`}
        onPress={onPress}
        className={`min-h-12 flex-row items-center gap-2 rounded-input border bg-fill px-3 py-2 ${error ? 'border-danger' : 'border-input-border'}`}
      >
        {icon && <Icon name={icon} tone="brand" />}
        <Text tone={value ? 'heading' : 'secondary'} className="flex-1">
          {value || placeholder}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Tappable>
      <FieldError message={error} />
    </View>
  );
}
