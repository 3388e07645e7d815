import { View } from 'react-native';
import { cardShadow } from './Card';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/**
 * Equal segments for `options` of `{ value, title, icon }`. To share a row, it takes a `look` of
 * 'words' or 'icons' alone, and no more width than those need.
 */
export function Segmented({ label, options, value, onChange, look, className = '' }) {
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
            className={`min-h-touch min-w-touch p-0.5 ${look ? '' : 'flex-1'}`}
          >
            <View
              className={`grow flex-row items-center justify-center gap-2 rounded-input px-2.5 ${active ? 'bg-tint' : 'bg-card'}`}
            >
              {option.icon && look !== 'words' && (
                <Icon
                  name={active ? option.icon : `${option.icon}-outline`}
                  size={18}
                  tone={tone}
                />
              )}
              {look !== 'icons' && (
                <Text
                  variant={look ? 'label' : 'body'}
                  tone={tone}
                  weight={active ? 'semibold' : 'medium'}
                  maxFontSizeMultiplier={1.5}
                  className="shrink"
                >
                  {option.title}
                </Text>
              )}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}
