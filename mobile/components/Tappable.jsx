import { Platform, Pressable } from 'react-native';
import { useOneAtATime } from '#mobile/hooks/useOneAtATime';
import { claimTap } from '#mobile/platform/first-tap';

// react-native-web presses only buttons with the space bar, though these roles promise it too.
const spaceBarRoles = ['checkbox', 'radio', 'switch', 'tab'];

/**
 * The base of every control: a role, a pressed state and a disabled look. A double tap presses
 * once, and no press counts until the promise that `onPress` returned has settled. A control that
 * is meant to be tapped quickly, such as a zoom button, is `repeatable`.
 */
export function Tappable({
  role = 'button',
  label,
  disabled,
  repeatable = false,
  onPress,
  className = '',
  ...props
}) {
  const run = useOneAtATime();
  const pressOnce = (event) => claimTap(event) && run(() => onPress?.(event));
  const press = repeatable ? onPress : pressOnce;

  function pressOnSpace(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    press?.(event);
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      className={`active:opacity-60 ${disabled ? 'opacity-50' : ''} ${className}`}
      {...(Platform.OS === 'web' && spaceBarRoles.includes(role) && { onKeyDown: pressOnSpace })}
      {...props}
    />
  );
}
