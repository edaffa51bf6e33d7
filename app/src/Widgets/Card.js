import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../Theme/metrics.js';
import { themedStyles } from '../Theme/theme.js';
import { Text } from './Text.js';

const useStyles = themedStyles(palette => ({
  card: {
    gap: 12,
    padding: SPACE.m,
    borderRadius: RADIUS,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
    backgroundColor: palette.card,
    boxShadow: `0 1px 3px ${palette.shadow}`,
  },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.s,
  },
  divider: {
    height: StyleSheet.hairlineWidth,
    backgroundColor: palette.border,
  },
}));

// `aside` sits across from the title.
export const Card = ({ title, aside, style, children }) => {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title && (
        <View style={styles.top}>
          <Text role="heading" aria-level={2} variant="label" color="mutedText">
            {title}
          </Text>
          {aside}
        </View>
      )}
      {children}
    </View>
  );
};

export const Divider = () => <View style={useStyles().divider} />;
