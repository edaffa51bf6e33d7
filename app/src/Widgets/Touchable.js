import { Pressable, StyleSheet } from 'react-native';
import { useGuardedPress } from './DoubleTapGuard.js';

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });

export const dimWhenPressed =
  style =>
  ({ pressed }) => [style, pressed && styles.pressed];

export const Touchable = ({ label, style, onPress, ...props }) => (
  <Pressable
    role="button"
    aria-label={label}
    style={dimWhenPressed(style)}
    onPress={useGuardedPress(onPress)}
    {...props}
  />
);
