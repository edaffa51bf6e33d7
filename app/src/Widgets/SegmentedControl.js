import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TARGET } from '../Theme/metrics.js';
import { themedStyles } from '../Theme/theme.js';
import { HEADER_TEXT } from './Header.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const useStyles = themedStyles(palette => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS + 2,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  segment: { flex: 1, minHeight: TARGET, padding: SPACE.xs },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS - 1,
  },
  selected: { backgroundColor: palette.primaryTint },
}));

export const SegmentedControl = ({ segments, selected, onSelect }) => {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {segments.map(label => {
        const isSelected = label === selected;

        return (
          <Touchable
            key={label}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(label)}
            style={styles.segment}
          >
            <View style={[styles.face, isSelected && styles.selected]}>
              <Text
                variant={isSelected ? 'strong' : 'body'}
                color={isSelected ? 'primary' : 'mutedText'}
                {...HEADER_TEXT}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};
