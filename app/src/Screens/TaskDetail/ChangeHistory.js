import { memo } from 'react';
import { View } from 'react-native';
import { labelsOfFields } from '../../../../contract/taskStates.js';
import { stepOfEvent } from '../../../../contract/taskSteps.js';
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

// Some of the agent's steps share their kind of event with the admin's changes.
const titleOf = event => {
  const step = stepOfEvent(event);
  if (step?.eventField) {
    return step.eventLabel;
  }
  return event.changedFields.includes('reportedDone')
    ? 'Completion report updated'
    : EVENT_TITLES[event.kind];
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

export const ChangeHistory = memo(({ events, today }) => {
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
                <Text>{titleOf(event)}</Text>
                <Text variant="small" color="mutedText">
                  {[formatTime(event.at, today), fields]
                    .filter(Boolean)
                    .join(' · ')}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
});
