import { View } from 'react-native';
import { labelsOfFields } from '../../../../contract/taskStates.js';
import { PILL, SPACE } from '../../Theme/metrics.js';
import { themedStyles } from '../../Theme/theme.js';
import { Card } from '../../Widgets/Card.js';
import { Text } from '../../Widgets/Text.js';
import { formatTime } from '../../Widgets/wording.js';

const EVENT_TITLES = {
  created: 'Task created',
  assigned: 'Task assigned',
  edited: 'Edited by your admin',
  started: 'Task started',
  completed: 'Task completed',
  cancelled: 'Cancelled by your admin',
  reassigned: 'Reassigned by your admin',
};

const useStyles = themedStyles(palette => ({
  event: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center', paddingTop: 6, marginBottom: -2 },
  dot: {
    width: 10,
    height: 10,
    borderRadius: PILL,
    backgroundColor: palette.fieldBorder,
  },
  latest: { backgroundColor: palette.primary },
  thread: {
    flex: 1,
    width: 2,
    marginTop: SPACE.xs,
    backgroundColor: palette.border,
  },
  words: { flex: 1 },
  spaced: { paddingBottom: 12 },
}));

export const ChangeHistory = ({ events }) => {
  const styles = useStyles();
  return (
    <Card title="Change history">
      <View role="list">
        {[...events].reverse().map((event, index) => {
          const hasEarlier = index < events.length - 1;
          const fields = labelsOfFields(event.changedFields).join(', ');
          return (
            <View key={event.id} role="listitem" style={styles.event}>
              <View style={styles.rail}>
                <View style={[styles.dot, index === 0 && styles.latest]} />
                {hasEarlier && <View style={styles.thread} />}
              </View>
              <View style={[styles.words, hasEarlier && styles.spaced]}>
                <Text>{EVENT_TITLES[event.kind]}</Text>
                <Text variant="small" color="mutedText">
                  {[formatTime(event.at), fields].filter(Boolean).join(' · ')}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
};
