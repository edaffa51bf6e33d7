import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from '../Device/keyboard';
import { SPACE } from '../Theme/metrics.js';
import { themedStyles } from '../Theme/theme.js';

const FOOTER_PADDING = 12;

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  content: { flexGrow: 1, padding: SPACE.m, gap: 12 },
  footer: {
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingTop: FOOTER_PADDING,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));

const useFooterInset = () =>
  Math.max(useSafeAreaInsets().bottom, FOOTER_PADDING);

// For web/page.css.
const PAGE_MARK = { page: true };

export const Page = ({ children }) => (
  <View dataSet={PAGE_MARK} style={useStyles().page}>
    {children}
  </View>
);

// Focusable, so that a keyboard can scroll a page that has no button.
export const PageBody = ({ style, children, ...props }) => (
  <ScrollView
    tabIndex={0}
    contentContainerStyle={[useStyles().content, style]}
    {...props}
  >
    {children}
  </ScrollView>
);

export const PageFooter = props => (
  <View
    style={[useStyles().footer, { paddingBottom: useFooterInset() }]}
    {...props}
  />
);

// The footer rides on top of the keyboard, and the focused field above both.
export const FormPage = ({ header, footer, style, children }) => {
  const styles = useStyles();
  const [footerHeight, setFooterHeight] = useState(0);
  const offset = { opened: useFooterInset() - FOOTER_PADDING };
  return (
    <Page>
      {header}
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        bottomOffset={footerHeight + SPACE.xl}
        contentContainerStyle={[styles.content, style]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={offset}>
        <PageFooter
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </PageFooter>
      </KeyboardStickyView>
    </Page>
  );
};
