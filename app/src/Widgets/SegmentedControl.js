import { View } from 'react-native';
import { RADIUS, SPACE, TARGET } from '../Theme/metrics.js';
import { themedStyles } from '../Theme/theme.js';
import { HEADER_TEXT } from './Header.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const useStyles = themedStyles(palette => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS + 2,
    backgroundColor: palette.neutralTint,
  },
  segment: { flex: 1, minHeight: TARGET, padding: SPACE.xs },
  face: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    borderRadius: RADIUS - 1,
  },
  selected: {
    backgroundColor: palette.card,
    boxShadow: `0 1px 3px ${palette.shadow}`,
  },
}));

// Each segment is { label, count? }, and is known by its label.
export const SegmentedControl = ({ segments, selected, onSelect }) => {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {segments.map(({ label, count }) => {
        const isSelected = label === selected;
        const color = isSelected ? 'primary' : 'mutedText';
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
              <Text variant="strong" color={color} {...HEADER_TEXT}>
                {label}
              </Text>
              {count > 0 && (
                <Text color={color} {...HEADER_TEXT}>
                  {count}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};
