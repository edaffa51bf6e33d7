import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, TARGET } from '../Theme/metrics.js';
import { themedStyles } from '../Theme/theme.js';
import { IconButton } from './Button.js';
import { Text } from './Text.js';

// Headers never scroll away, so their text grows less than the page's.
export const HEADER_TEXT = { numberOfLines: 1, maxFontSizeMultiplier: 1.5 };

const useStyles = themedStyles(palette => ({
  background: { backgroundColor: palette.header },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET + SPACE.s,
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.s,
    gap: SPACE.xs,
  },
  title: { flex: 1, textAlign: 'left' },
}));

export const HeaderBackground = ({ children }) => {
  const { top, left, right } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return <View style={[useStyles().background, insets]}>{children}</View>;
};

export const Header = memo(({ title, aside }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <HeaderBackground>
      <View style={styles.bar}>
        <IconButton
          icon="chevron-back"
          color="onHeader"
          label="Back"
          onPress={() => navigation.goBack()}
        />
        <Text
          role="heading"
          variant="heading"
          color="onHeader"
          style={styles.title}
          {...HEADER_TEXT}
          numberOfLines={2}
        >
          {title}
        </Text>
        {aside}
      </View>
    </HeaderBackground>
  );
});
