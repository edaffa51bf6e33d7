import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSyncWarning } from '../Hooks/useSync.js';
import { SPACE } from '../Theme/metrics.js';
import { useTints } from './Chip.js';
import { HEADER_TEXT } from './Header.js';
import { Icon } from './Icon.js';
import { Row, inRow } from './Row.js';
import { Text } from './Text.js';
import { useAnnouncement } from './useAnnouncement.js';

const WORDS = { ...HEADER_TEXT, numberOfLines: 3 };
const ICONS = {
  noConnection: 'cloud-offline',
  outOfDate: 'warning',
  updateApp: 'arrow-up-circle',
};

const styles = StyleSheet.create({
  strip: { paddingHorizontal: SPACE.m, paddingVertical: 6 },
});

const Strip = ({ kind, title, text }) => (
  <Row style={[styles.strip, useTints().warning]}>
    <Icon name={ICONS[kind]} color="warning" size={22} />
    <View style={inRow.fill} {...useAnnouncement(title, 'status')}>
      <Text variant="label" color="warning" {...WORDS}>
        {title}
      </Text>
      <Text variant="caption" {...WORDS}>
        {text}
      </Text>
    </View>
  </Row>
);

// Says why the saved tasks may differ from the server's. It goes under a
// header, where it cannot be scrolled away.
export const ConnectionStrip = () => {
  const warning = useSyncWarning();
  return useIsFocused() && warning && <Strip {...warning} />;
};
