import { Pressable, StyleSheet } from 'react-native';

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });

export const dimWhenPressed =
  style =>
  ({ pressed }) => [style, pressed && styles.pressed];

export const Touchable = ({ label, style, ...props }) => (
  <Pressable
    role="button"
    aria-label={label}
    style={dimWhenPressed(style)}
    {...props}
  />
);
