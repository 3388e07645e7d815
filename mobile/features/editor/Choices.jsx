import { View } from 'react-native';
import { Chip, Text } from '#mobile/components';

/** One of a few `options`, each `{ value, title, icon }`, as chips that wrap. */
export function Choices({ label, options, value, onChange }) {
  return (
    <View className="gap-0.5">
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            title={option.title}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}
