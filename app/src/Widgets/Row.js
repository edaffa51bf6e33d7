import { StyleSheet, View } from 'react-native';
import { SPACE } from '../Theme/metrics.js';

// For a Row's children: `share` splits the line, and `fill` takes what is left.
export const inRow = StyleSheet.create({
  share: { flexGrow: 1, flexShrink: 1 },
  fill: { flex: 1 },
  // Two even columns, until large text needs a whole line.
  half: { flexGrow: 1, flexShrink: 1, minWidth: '48.5%' },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  wrapping: { flexWrap: 'wrap', maxWidth: '100%', gap: SPACE.s },
});

// With `wrap`, what large text pushes off the line moves to the next.
export const Row = ({ wrap = false, style, ...props }) => (
  <View style={[styles.row, wrap && styles.wrapping, style]} {...props} />
);
