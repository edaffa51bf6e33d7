import { StyleSheet } from 'react-native';
import { isCancelled, isInProgress } from '../../../../contract/taskStates.js';
import { useSession } from '../../Hooks/runtime.js';
import { SPACE } from '../../Theme/metrics.js';
import { Button } from '../../Widgets/Button.js';
import { Row, inRow } from '../../Widgets/Row.js';
import { attempt } from '../../Widgets/Toast.js';
import {
  NavigateAgainButton,
  NavigateButton,
} from '../Navigate/NavigateButton.js';
import { StartAndGoButton } from '../Navigate/StartAndGoButton.js';
import { AddPhotoButton, CompleteButton } from '../TaskDetail/StepButtons.js';

const styles = StyleSheet.create({
  actions: { padding: SPACE.m, paddingTop: 0 },
});

const DismissButton = ({ task }) => {
  const session = useSession();
  return (
    <Button
      compact
      kind="secondary"
      title="Dismiss"
      onPress={() => attempt(session.dismissCard(task.id))}
      style={inRow.share}
    />
  );
};

const buttonsOf = (task, next) => {
  if (isCancelled(task)) {
    return <DismissButton task={task} />;
  }
  if (next && task.canStart) {
    const kind = next === 'now' ? 'primary' : 'secondary';
    return <StartAndGoButton task={task} kind={kind} style={inRow.share} />;
  }
  if (task.destinationChanged) {
    return <NavigateAgainButton compact task={task} />;
  }
  const NextStep = task.canComplete ? CompleteButton : AddPhotoButton;
  return (
    isInProgress(task) && (
      <>
        <NavigateButton compact task={task} icon={null} />
        <NextStep compact task={task} />
      </>
    )
  );
};

// The foot of a task's card, if there is something to do from the list.
export const CardActions = ({ task, next }) => {
  const buttons = buttonsOf(task, next);
  return (
    buttons && (
      <Row wrap style={styles.actions}>
        {buttons}
      </Row>
    )
  );
};
