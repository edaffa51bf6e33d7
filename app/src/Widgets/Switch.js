import { useEffect, useState } from 'react';
import { Animated, Platform, View } from 'react-native';
import { PILL, SPACE, TARGET } from '../Theme/metrics.js';
import { themedStyles } from '../Theme/theme.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const KNOB = 26;
const TRAVEL = 24;
const SLIDE = { duration: 140, useNativeDriver: Platform.OS !== 'web' };

const useStyles = themedStyles(palette => ({
  track: {
    width: KNOB + TRAVEL + 6,
    padding: 3,
    borderRadius: PILL,
    backgroundColor: palette.fieldBorder,
  },
  trackOn: { backgroundColor: palette.primary },
  knob: {
    width: KNOB,
    height: KNOB,
    borderRadius: PILL,
    backgroundColor: palette.onHeader,
    boxShadow: `0 1px 3px ${palette.shadow}`,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: TARGET,
    paddingVertical: SPACE.xs,
  },
  words: { flex: 1 },
}));

// Only the picture of a switch: the whole row around it takes the tap.
export const SwitchTrack = ({ value, onStyle }) => {
  const styles = useStyles();
  const toValue = value ? TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(toValue));
  useEffect(() => {
    Animated.timing(translateX, { ...SLIDE, toValue }).start();
  }, [translateX, toValue]);
  const slide = { transform: [{ translateX }] };
  return (
    <View style={[styles.track, value && (onStyle ?? styles.trackOn)]}>
      <Animated.View style={[styles.knob, slide]} />
    </View>
  );
};

export const SwitchRow = ({ label, hint, value, onChange }) => {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text>{label}</Text>
        {hint && (
          <Text variant="small" color="mutedText">
            {hint}
          </Text>
        )}
      </View>
      <SwitchTrack value={value} />
    </Touchable>
  );
};
