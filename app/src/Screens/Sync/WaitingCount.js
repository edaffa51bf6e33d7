import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { countOf } from '../../../../contract/messages.js';
import {
  useSyncWarning,
  useHasFailed,
  useWaitingCount,
} from '../../Hooks/useSync.js';
import { PILL, SPACE, TARGET } from '../../Theme/metrics.js';
import { useTints } from '../../Widgets/Chip.js';
import { HEADER_TEXT } from '../../Widgets/Header.js';
import { Icon } from '../../Widgets/Icon.js';
import { FAILED, PENDING } from '../../Widgets/taskChips.js';
import { Text } from '../../Widgets/Text.js';
import { Touchable } from '../../Widgets/Touchable.js';

const styles = StyleSheet.create({
  button: {
    minWidth: TARGET,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: PILL,
  },
});

// The header's way to the Sync screen.
export const WaitingCount = () => {
  const tints = useTints();
  const navigation = useNavigation();
  const count = useWaitingCount();
  const hasFailed = useHasFailed();
  const idleIcon = useSyncWarning()
    ? 'cloud-offline-outline'
    : 'cloud-done-outline';
  const { tone, icon } = hasFailed ? FAILED : PENDING;
  const waiting = count > 0 ? countOf(count, 'change') : 'nothing';

  return (
    <Touchable
      label={`Sync, ${waiting} waiting${hasFailed ? ', needs attention' : ''}`}
      onPress={() => navigation.navigate('Sync')}
      style={styles.button}
    >
      {count > 0 ? (
        <View style={[styles.pill, tints[tone]]}>
          <Icon name={icon} color={tone} />
          <Text variant="strong" color={tone} {...HEADER_TEXT}>
            {count}
          </Text>
        </View>
      ) : (
        <Icon name={idleIcon} color="onHeader" size={24} />
      )}
    </Touchable>
  );
};
