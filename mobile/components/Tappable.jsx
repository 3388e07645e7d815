import { Platform, Pressable } from 'react-native';

// react-native-web presses only buttons with the space bar, though these roles promise it too.
const spaceBarRoles = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of every control: a role, a pressed state and a disabled look. */
export function Tappable({ role = 'button', label, disabled, className = '', ...props }) {
  function pressOnSpace(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    props.onPress?.(event);
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      className={`active:opacity-60 ${disabled ? 'opacity-50' : ''} ${className}`}
      {...(Platform.OS === 'web' && spaceBarRoles.includes(role) && { onKeyDown: pressOnSpace })}
      {...props}
    />
  );
}
