import { Pressable } from 'react-native';

/** Whatever can be tapped: it has a role, and shows when it is pressed or disabled. */
export function Touch({ role = 'button', disabled = false, onPress, className = '', ...props }) {
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      aria-disabled={disabled}
      onPress={onPress && (() => onPress())}
      className={`active:opacity-70 ${disabled ? 'opacity-50' : ''} ${className}`}
    />
  );
}
