import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../Hooks/runtime.js';
import { Button } from '../../Widgets/Button.js';
import { inRow } from '../../Widgets/Row.js';
import { attempt } from '../../Widgets/Toast.js';
import { askBeforeStart } from './askBeforeStart.js';

const ScreenButton = ({ screen, task, ...button }) => {
  const navigation = useNavigation();
  return (
    <Button
      onPress={() => navigation.navigate(screen, { task })}
      style={inRow.share}
      {...button}
    />
  );
};

export const AddPhotoButton = props => (
  <ScreenButton
    screen="Proof"
    title="Add photo"
    icon="camera"
    disabled={!props.task.canAddPhoto}
    {...props}
  />
);

export const CompleteButton = props => (
  <ScreenButton
    screen="Complete"
    title="Complete"
    icon="checkmark-circle"
    disabled={!props.task.canComplete}
    {...props}
  />
);

export const ReportProblemButton = props => (
  <ScreenButton
    screen="Problem"
    kind="secondary"
    title="Report a problem"
    disabled={!props.task.canReportProblem}
    {...props}
  />
);

export const StartButton = ({ task }) => {
  const session = useSession();
  const start = async () =>
    (await askBeforeStart(task)) && attempt(session.start(task));
  return (
    <Button
      title="Start"
      icon="play"
      disabled={!task.canStart}
      onPress={start}
    />
  );
};

export const UndoStartButton = ({ task }) => {
  const session = useSession();
  return (
    <Button
      compact
      kind="secondary"
      title="Undo Start"
      icon="arrow-undo"
      onPress={() => attempt(session.unstart(task))}
      style={inRow.share}
    />
  );
};
