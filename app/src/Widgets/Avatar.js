import { View } from 'react-native';
import { PILL } from '../Theme/metrics.js';
import { themedStyles } from '../Theme/theme.js';
import { Text } from './Text.js';

const useStyles = themedStyles(palette => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL,
    backgroundColor: palette.primaryTint,
  },
  small: { width: 40, height: 40 },
  large: { width: 56, height: 56 },
}));

const initialsOf = name =>
  name
    .split(/\s+/, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();

export const Avatar = ({ name, large = false }) => {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.disc, large ? styles.large : styles.small]}
    >
      <Text
        variant={large ? 'title' : 'label'}
        color="primary"
        allowFontScaling={false}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
};
