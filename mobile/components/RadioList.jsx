import { View } from 'react-native';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** One of `options` of `{ value, title }`, each on a row of its own. */
export function RadioList({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="gap-1">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            label={option.title}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={`min-h-12 flex-row items-center gap-3 rounded-control px-3 py-2 ${chosen ? 'bg-tint' : 'bg-card'}`}
          >
            <Icon
              name={chosen ? 'radio-button-on' : 'radio-button-off'}
              size={22}
              tone={chosen ? 'brand' : 'secondary'}
            />
            <Text tone="heading" className="flex-1">
              {option.title}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
