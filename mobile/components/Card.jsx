import { View } from 'react-native';
import { shadows } from '#rules/tokens.js';
import { Tappable } from './Tappable';

export const cardShadow = { boxShadow: shadows.card };

/** With `onPress` the whole card is one button, and must hold no other control. */
export function Card({ padded = true, tinted = false, className = '', style, ...props }) {
  const Surface = props.onPress ? Tappable : View;
  return (
    <Surface
      className={`rounded-card ${tinted ? 'bg-tint' : 'bg-card'} ${padded ? 'p-4' : ''} ${className}`}
      style={{ ...cardShadow, ...style }}
      {...props}
    />
  );
}
