import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../Theme/metrics.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACE.s, maxWidth: '100%' },
  icon: { marginTop: 2 },
  words: { flexGrow: 1, flexShrink: 1 },
});

// A fact whose icon says what it is. Other props go to its text.
export const IconLine = memo(({ icon, iconColor = 'mutedText', ...text }) => (
  <View style={styles.line}>
    <Icon name={icon} color={iconColor} size={18} style={styles.icon} />
    <Text style={styles.words} {...text} />
  </View>
));

export const Fact = ({ label, children }) => (
  <View>
    <Text variant="small" color="mutedText">
      {label}
    </Text>
    <Text selectable>{children}</Text>
  </View>
);
