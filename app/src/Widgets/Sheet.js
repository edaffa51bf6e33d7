import { useCallback, useLayoutEffect, useRef } from 'react';
import { Keyboard, View, useWindowDimensions } from 'react-native';
import { useBrowserBack } from '../Device/browserBack';
import {
  ActionSheet,
  nameDialog,
  sheetManager,
  SheetScrollView,
} from '../Device/sheets';
import { SPACE } from '../Theme/metrics.js';
import { themedStyles } from '../Theme/theme.js';
import { IconButton } from './Button.js';
import { TapCover, useGuardedPress } from './DoubleTapGuard.js';
import { Text } from './Text.js';

const BACKDROP = { 'aria-hidden': true, focusable: false, tabIndex: -1 };
// The agent's answer is acted on only once the sheet has closed.
const QUICK_CLOSE = { duration: 40 };
// Left to itself, the library would nest a sheet in one that is closing.
const context = 'global';

// `id` is a key of SHEETS in Routes.js. Resolves to what it is closed with.
export const openSheet = (id, payload) =>
  sheetManager().show(id, { payload, context });
export const closeSheet = (id, result) =>
  sheetManager().hide(id, { payload: result, context });
export const closeAllSheets = () => sheetManager().hideAll();

const useStyles = themedStyles(palette => ({
  sheet: {
    backgroundColor: palette.card,
    borderTopLeftRadius: SPACE.m,
    borderTopRightRadius: SPACE.m,
  },
  grip: { width: 40, height: 4, backgroundColor: palette.border },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.m,
    paddingRight: SPACE.xs,
  },
  title: { flex: 1 },
  body: { padding: SPACE.m, paddingTop: SPACE.xs, gap: 12 },
}));

export const Sheet = ({ title, children }) => {
  const styles = useStyles();
  const sheet = useRef(null);
  useBrowserBack(closeAllSheets);
  // The library places the sheet only once, so a turned tablet needs a new one.
  const { height } = useWindowDimensions();
  useLayoutEffect(() => {
    // The library makes room only for a keyboard that opens after it.
    Keyboard.dismiss();
    sheet.current.show();
  }, [height]);
  const name = useCallback(view => nameDialog(view, title), [title]);

  return (
    <ActionSheet
      key={height}
      ref={sheet}
      gestureEnabled
      drawUnderStatusBar={false}
      defaultOverlayOpacity={0.55}
      backdropProps={BACKDROP}
      containerStyle={styles.sheet}
      indicatorStyle={styles.grip}
      closeAnimationConfig={QUICK_CLOSE}
      onTouchBackdrop={useGuardedPress()}
      ExtraOverlayComponent={<TapCover />}
    >
      <View ref={name} style={styles.top}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon="close"
          color="mutedText"
          label="Close"
          onPress={closeAllSheets}
        />
      </View>
      <SheetScrollView contentContainerStyle={styles.body}>
        {children}
      </SheetScrollView>
    </ActionSheet>
  );
};
