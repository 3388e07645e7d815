import { View } from 'react-native';
import { Text } from './Text';

export function ProgressBar({ label, number, total }) {
  return (
    <View className="gap-2">
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={number}
        className="h-2 rounded-full bg-pill"
      >
        <View
          className="h-2 rounded-full bg-brand"
          style={{ width: `${(100 * number) / total}%` }}
        />
      </View>
      <Text aria-hidden variant="caption">
        {label}
      </Text>
    </View>
  );
}
