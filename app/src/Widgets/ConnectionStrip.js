import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { MESSAGES } from '../../../contract/messages.js';
import { useHasNoConnection } from '../Hooks/useSync.js';
import { SPACE } from '../Theme/metrics.js';
import { useTints } from './Chip.js';
import { HEADER_TEXT } from './Header.js';
import { Icon } from './Icon.js';
import { Row, inRow } from './Row.js';
import { Text } from './Text.js';
import { useAnnouncement } from './useAnnouncement.js';

const WORDS = { ...HEADER_TEXT, numberOfLines: 2 };

const styles = StyleSheet.create({
  strip: { paddingHorizontal: SPACE.m, paddingVertical: 6 },
});

const Strip = () => (
  <Row style={[styles.strip, useTints().warning]}>
    <Icon name="cloud-offline" color="warning" size={22} />
    <View
      style={inRow.fill}
      {...useAnnouncement(MESSAGES.noConnection, 'status')}
    >
      <Text variant="label" color="warning" {...WORDS}>
        {MESSAGES.noConnection}
      </Text>
      <Text variant="caption" {...WORDS}>
        {MESSAGES.showingSaved}
      </Text>
    </View>
  </Row>
);

// Goes under a header, where it cannot be scrolled away.
export const ConnectionStrip = () => {
  const isFocused = useIsFocused();
  return useHasNoConnection() && isFocused && <Strip />;
};
