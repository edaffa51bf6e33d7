import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PILL, SPACE, TONES } from '../Theme/metrics.js';
import { themedStyles } from '../Theme/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

export const useTints = themedStyles(palette =>
  Object.fromEntries(
    Object.entries(TONES).map(([tone, { tint }]) => [
      tone,
      { backgroundColor: palette[tint] },
    ]),
  ),
);

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s,
    paddingVertical: 3,
    borderRadius: PILL,
  },
  label: { flexShrink: 1 },
});

// Shows a state. `tone` is a key of TONES.
export const Chip = memo(({ label, icon, tone = 'neutral' }) => {
  const { textColor } = TONES[tone];
  return (
    <View style={[styles.chip, useTints()[tone]]}>
      {icon && <Icon name={icon} color={textColor} size={14} />}
      <Text variant="tag" color={textColor} style={styles.label}>
        {label}
      </Text>
    </View>
  );
});
