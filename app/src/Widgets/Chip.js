import { View } from 'react-native';
import { PILL, RADIUS, SPACE, TARGET, TONES } from '../Theme/metrics.js';
import { themedStyles } from '../Theme/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export const useTints = themedStyles(palette =>
  Object.fromEntries(
    Object.entries(TONES).map(([tone, { tint }]) => [
      tone,
      { backgroundColor: palette[tint] },
    ]),
  ),
);

const useStyles = themedStyles(palette => ({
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
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    minHeight: TARGET,
    paddingHorizontal: 12,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: palette.border,
  },
  chosen: { backgroundColor: palette.primary, borderColor: palette.primary },
}));

// Shows a state. `tone` is a key of TONES.
export const Chip = ({ label, icon, tone = 'neutral' }) => {
  const styles = useStyles();
  const { ink } = TONES[tone];
  return (
    <View style={[styles.chip, useTints()[tone]]}>
      {icon && <Icon name={icon} color={ink} size={14} />}
      <Text variant="tag" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
};

// One choice among several. Put them in a View with the role "radiogroup".
export const ChoiceChip = ({ label, icon, chosen, onPress, style }) => {
  const styles = useStyles();
  const ink = chosen ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.choice, chosen && styles.chosen, style]}
    >
      {icon && <Icon name={icon} color={ink} />}
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};
