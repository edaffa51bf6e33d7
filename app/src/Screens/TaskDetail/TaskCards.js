import { StyleSheet, View } from 'react-native';
import {
  destinationOf,
  formatPin,
} from '../../../../contract/navigationLinks.js';
import { isOverdue } from '../../../../contract/taskOrder.js';
import {
  isActive,
  isCompleted,
  LOCATION_FIELDS,
  SENDER_FIELDS,
  WINDOW_FIELDS,
} from '../../../../contract/taskStates.js';
import TaskMap, { canShowMap } from '../../Device/TaskMap';
import { useThisMinute } from '../../Hooks/useClock.js';
import { RADIUS, SPACE } from '../../Theme/metrics.js';
import { Card, Divider } from '../../Widgets/Card.js';
import { Chip } from '../../Widgets/Chip.js';
import { Fact, IconLine } from '../../Widgets/Facts.js';
import { Row } from '../../Widgets/Row.js';
import { OVERDUE, statusChipOf, syncChipOf } from '../../Widgets/taskChips.js';
import { Text } from '../../Widgets/Text.js';
import { formatTime, formatWindow } from '../../Widgets/wording.js';
import { NavigateButton } from '../Navigate/NavigateButton.js';
import { Contact } from './Contact.js';
import { Highlight, hasChanged } from './Highlight.js';

// The header can cut off a longer one.
const SHORT_REFERENCE = 16;

const styles = StyleSheet.create({
  place: { gap: SPACE.s },
  map: { height: 136, borderRadius: RADIUS, overflow: 'hidden' },
});

// A field that the admin has just emptied is still shown, as a change.
const isWorthShowing = (task, fields) =>
  fields.some(field => task[field]) || hasChanged(task, fields);

const Place = ({ task }) => {
  const { pin } = destinationOf(task);
  return (
    <View style={styles.place}>
      <IconLine selectable icon="location-outline">
        {task.address}
      </IconLine>
      {pin && canShowMap && <TaskMap {...pin} style={styles.map} />}
      {pin && !canShowMap && (
        <IconLine selectable icon="locate-outline" color="mutedText">
          {formatPin(pin)}
        </IconLine>
      )}
    </View>
  );
};

const OverdueChip = ({ task }) =>
  isOverdue(task, useThisMinute()) && <Chip {...OVERDUE} />;

export const RecipientCard = ({ task, today }) => {
  const syncChip = syncChipOf(task);
  return (
    <Card
      title={isActive(task) && task.stop ? `Stop ${task.stop}` : 'Recipient'}
      aside={
        <Row wrap>
          {syncChip && <Chip {...syncChip} />}
          <Chip {...statusChipOf(task)} />
        </Row>
      }
    >
      <Contact task={task} party="recipient" />
      <Divider />
      <Highlight task={task} fields={LOCATION_FIELDS}>
        <Place task={task} />
      </Highlight>
      <Highlight task={task} fields={WINDOW_FIELDS}>
        <Row wrap>
          <IconLine icon="time-outline" variant="strong">
            {formatWindow(task, today)}
          </IconLine>
          <OverdueChip task={task} />
        </Row>
      </Highlight>
      {(task.reference.length > SHORT_REFERENCE ||
        hasChanged(task, ['reference'])) && (
        <Highlight task={task} fields={['reference']}>
          <Fact label="Reference">{task.reference}</Fact>
        </Highlight>
      )}
    </Card>
  );
};

export const RemarksCard = ({ task }) =>
  isWorthShowing(task, ['remarks']) && (
    <Card title="Remarks">
      <Highlight task={task} fields={['remarks']}>
        <Text selectable>{task.remarks ?? 'No remarks'}</Text>
      </Highlight>
    </Card>
  );

export const CompletionCard = ({ task, today }) =>
  isCompleted(task) && (
    <Card title="Completion">
      <IconLine icon="checkmark-circle" iconColor="success">
        Done {formatTime(task.completedAt, today)}
      </IconLine>
      {task.completionNote && (
        <Fact label="Your note">{task.completionNote}</Fact>
      )}
    </Card>
  );

export const SenderCard = ({ task }) =>
  isWorthShowing(task, SENDER_FIELDS) && (
    <Card title="Sender">
      <Contact task={task} party="sender" />
      {isWorthShowing(task, ['senderAddress']) && (
        <>
          <Divider />
          <Highlight task={task} fields={['senderAddress']}>
            <IconLine selectable icon="business-outline">
              {task.senderAddress ?? 'No address'}
            </IconLine>
          </Highlight>
          {task.senderAddress && (
            <NavigateButton
              compact
              task={task}
              place="sender"
              title="Directions to sender"
            />
          )}
        </>
      )}
    </Card>
  );
