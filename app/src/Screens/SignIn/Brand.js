import { Image, View, useWindowDimensions } from 'react-native';
import logo from '../../../assets/logo.png';
import { SPACE } from '../../Theme/metrics.js';
import { themedStyles } from '../../Theme/theme.js';
import { HEADER_TEXT } from '../../Widgets/Header.js';
import { Text } from '../../Widgets/Text.js';

// How far the card lies over the blue ground.
export const OVERLAP = 56;
// On a shorter screen, the whole brand would push the password out of sight.
const TALL_SCREEN = 720;

const useStyles = themedStyles(palette => ({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: SPACE.m,
    paddingBottom: SPACE.m + OVERLAP,
    backgroundColor: palette.header,
  },
  oneLine: { flexDirection: 'row', gap: SPACE.s },
  logo: { width: 80, height: 80, marginBottom: SPACE.s, borderRadius: 18 },
  smallLogo: { width: 40, height: 40, borderRadius: 9 },
  words: { flexShrink: 1, textAlign: 'center' },
}));

export const Brand = () => {
  const styles = useStyles();
  const isTall = useWindowDimensions().height >= TALL_SCREEN;
  return (
    <View style={[styles.brand, !isTall && styles.oneLine]}>
      <Image
        aria-hidden
        alt=""
        source={logo}
        style={isTall ? styles.logo : styles.smallLogo}
      />
      <Text
        role="heading"
        variant="display"
        color="onHeader"
        style={styles.words}
        {...HEADER_TEXT}
      >
        Fleet Field
      </Text>
      {isTall && (
        <Text color="onHeaderMuted" style={styles.words}>
          Use the details that your admin gave you
        </Text>
      )}
    </View>
  );
};
