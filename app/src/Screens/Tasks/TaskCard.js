import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { oneLine } from '../../../../contract/navigationLinks.js';
import { isActive } from '../../../../contract/taskStates.js';
import { SPACE } from '../../Theme/metrics.js';
import { Card } from '../../Widgets/Card.js';
import { Chip } from '../../Widgets/Chip.js';
import { IconLine } from '../../Widgets/Facts.js';
import { Row, inRow } from '../../Widgets/Row.js';
import { markChipsOf, statusChipOf } from '../../Widgets/taskChips.js';
import { Text } from '../../Widgets/Text.js';
import { Touchable } from '../../Widgets/Touchable.js';
import { formatTime, formatWindow } from '../../Widgets/wording.js';
import { CardActions } from './CardActions.js';

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  face: { paddingHorizontal: SPACE.m, paddingVertical: 12, gap: SPACE.xs },
  start: { textAlign: 'left' },
});

export const TaskCard = memo(({ task, today, isOverdue, next }) => {
  const navigation = useNavigation();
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
          {isActive(task) && task.stop && (
            <Text variant="label" color="primary">{`Stop ${task.stop}`}</Text>
          )}
          <Text
            variant="label"
            color="mutedText"
            numberOfLines={2}
            style={[inRow.share, styles.start]}
          >
            {task.reference}
          </Text>
          <Chip {...statusChipOf(task)} />
        </Row>
        <Text variant="heading" numberOfLines={2}>
          {task.recipientName}
        </Text>
        <IconLine icon="location-outline" numberOfLines={2}>
          {oneLine(task.address)}
        </IconLine>
        <Row wrap>
          <IconLine icon="time-outline" color="mutedText">
            {times}
          </IconLine>
          {markChipsOf(task, isOverdue).map(mark => (
            <Chip key={mark.label} {...mark} />
          ))}
        </Row>
      </Touchable>
      <CardActions task={task} next={next} />
    </Card>
  );
});
