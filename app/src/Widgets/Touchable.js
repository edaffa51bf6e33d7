import { Pressable, StyleSheet } from 'react-native';
import { useGuardedPress } from './DoubleTapGuard.js';

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });

export const dimWhenPressed =
  style =>
  ({ pressed }) => [style, pressed && styles.pressed];

// The props of a button that stays on. A browser reads one, and a phone the other.
export const pressedState = isOn => ({
  'aria-pressed': isOn,
  accessibilityState: { selected: isOn },
});

export const Touchable = ({ label, style, onPress, ...props }) => (
  <Pressable
    role="button"
    aria-label={label}
    style={dimWhenPressed(style)}
    onPress={useGuardedPress(onPress)}
    {...props}
  />
);
