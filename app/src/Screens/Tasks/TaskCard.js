import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { oneLine } from '../../../../contract/navigationLinks.js';
import { useSession } from '../../Hooks/runtime.js';
import { SPACE } from '../../Theme/metrics.js';
import { Button } from '../../Widgets/Button.js';
import { Card } from '../../Widgets/Card.js';
import { Chip } from '../../Widgets/Chip.js';
import { IconLine } from '../../Widgets/Facts.js';
import { Row, inRow } from '../../Widgets/Row.js';
import {
  DESTINATION_CHANGED,
  UPDATED,
  statusChipOf,
  syncChipOf,
} from '../../Widgets/taskChips.js';
import { Text } from '../../Widgets/Text.js';
import { attempt } from '../../Widgets/Toast.js';
import { Touchable } from '../../Widgets/Touchable.js';
import { formatTime, formatWindow } from '../../Widgets/wording.js';
import { openNavigateSheet } from '../Navigate/NavigateSheet.js';

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  face: { padding: SPACE.m, paddingTop: 12, gap: SPACE.xs },
  start: { textAlign: 'left' },
  marks: { marginTop: SPACE.xs },
  action: { margin: SPACE.m, marginTop: 0 },
});

const ACTION = { compact: true, kind: 'secondary', style: styles.action };

const NavigateButton = ({ task }) => (
  <Button
    {...ACTION}
    title={task.destinationChanged ? 'Navigate again' : 'Navigate'}
    icon="navigate"
    onPress={() => openNavigateSheet({ taskId: task.id })}
  />
);

const DismissButton = ({ task }) => {
  const session = useSession();
  return (
    <Button
      {...ACTION}
      title="Dismiss"
      onPress={() => attempt(session.dismissCard(task.id))}
    />
  );
};

export const TaskCard = memo(({ task, today }) => {
  const navigation = useNavigation();
  const status = statusChipOf(task);
  const marks = [
    syncChipOf(task),
    task.destinationChanged
      ? DESTINATION_CHANGED
      : task.changedFields.length > 0 && UPDATED,
  ].filter(Boolean);

  const times = [
    formatWindow(task, today),
    task.completedAt && `Done ${formatTime(task.completedAt, today)}`,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card style={styles.card}>
      <Touchable
        testID="task-card"
        onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
        style={styles.face}
      >
        <Row wrap>
          <Text
            variant="label"
            color="mutedText"
            numberOfLines={2}
            style={[inRow.share, styles.start]}
          >
            {task.reference}
          </Text>
          <Chip {...status} />
        </Row>
        <Text variant="heading" numberOfLines={2}>
          {task.recipientName}
        </Text>
        <IconLine icon="location-outline" numberOfLines={2}>
          {oneLine(task.address)}
        </IconLine>
        <IconLine icon="time-outline" color="mutedText">
          {times}
        </IconLine>
        {marks.length > 0 && (
          <Row wrap style={styles.marks}>
            {marks.map(mark => (
              <Chip key={mark.label} {...mark} />
            ))}
          </Row>
        )}
      </Touchable>
      {task.status === 'in_progress' && <NavigateButton task={task} />}
      {task.status === 'cancelled' && <DismissButton task={task} />}
    </Card>
  );
});
