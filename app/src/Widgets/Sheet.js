import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, View, useWindowDimensions } from 'react-native';
import { useBrowserBack } from '../Device/browserBack';
import { ActionSheet, nameDialog, SheetScrollView } from '../Device/sheets';
import { SPACE } from '../Theme/metrics.js';
import { themedStyles } from '../Theme/theme.js';
import { Button, IconButton } from './Button.js';
import { Text } from './Text.js';

const BACKDROP = { 'aria-hidden': true, focusable: false, tabIndex: -1 };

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

// Open for as long as it is rendered. `onClose` asks its owner to drop it.
export const Sheet = ({ title, onClose, children }) => {
  const styles = useStyles();
  const sheet = useRef(null);
  useBrowserBack(onClose);
  // The library keeps the first callback that it is given.
  const latestOnClose = useRef(onClose);
  useEffect(() => {
    latestOnClose.current = onClose;
  });
  // It also places the sheet only once, so a turned tablet needs a new one.
  const { height } = useWindowDimensions();
  useEffect(() => {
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
      onClose={() => latestOnClose.current()}
    >
      <View ref={name} style={styles.top}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon="close"
          color="mutedText"
          label="Close"
          onPress={() => onClose()}
        />
      </View>
      <SheetScrollView contentContainerStyle={styles.body}>
        {children}
      </SheetScrollView>
    </ActionSheet>
  );
};

// Asks before a step that cannot be taken back.
export const ConfirmSheet = ({
  title,
  text,
  confirmTitle,
  cancelTitle = 'Cancel',
  onConfirm,
  onClose,
}) => (
  <Sheet title={title} onClose={onClose}>
    <Text>{text}</Text>
    <Button kind="danger" title={confirmTitle} onPress={onConfirm} />
    <Button kind="plain" title={cancelTitle} onPress={onClose} />
  </Sheet>
);
