import { View } from 'react-native';
import { cardShadow } from './Card';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Equal segments for `options` of `{ value, title, icon }`. */
export function Segmented({ label, options, value, onChange, className = '' }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={cardShadow}
      className={`flex-row rounded-control bg-card p-0.5 ${className}`}
    >
      {options.map((option) => {
        const active = option.value === value;
        const tone = active ? 'brand' : 'secondary';
        return (
          <Tappable
            key={option.value}
            role="radio"
            label={option.title}
            aria-checked={active}
            onPress={() => onChange(option.value)}
            className="min-h-touch flex-1 p-0.5"
          >
            <View
              className={`grow flex-row items-center justify-center gap-2 rounded-input px-2 ${active ? 'bg-tint' : 'bg-card'}`}
            >
              {option.icon && (
                <Icon
                  name={active ? option.icon : `${option.icon}-outline`}
                  size={18}
                  tone={tone}
                />
              )}
              <Text
                tone={tone}
                weight={active ? 'semibold' : 'medium'}
                maxFontSizeMultiplier={1.5}
                className="shrink"
              >
                {option.title}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}
