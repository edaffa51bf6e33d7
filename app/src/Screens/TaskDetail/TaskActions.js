import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../Hooks/runtime.js';
import { Button } from '../../Widgets/Button.js';
import { PageFooter } from '../../Widgets/Page.js';
import { Row, inRow } from '../../Widgets/Row.js';
import { attempt } from '../../Widgets/Toast.js';
import { openNavigateSheet } from '../Navigate/NavigateSheet.js';

// The next step is the one solid button: Start, then Add photo, then Complete.
export const TaskActions = ({ task }) => {
  const navigation = useNavigation();
  const session = useSession();
  const isInProgress = task.status === 'in_progress';

  return (
    <PageFooter>
      <Row wrap>
        <Button
          kind="secondary"
          title="Navigate"
          icon="navigate"
          onPress={() => openNavigateSheet({ taskId: task.id })}
          style={inRow.share}
        />
        {isInProgress && (
          <Button
            kind={task.photos.length === 0 ? 'primary' : 'secondary'}
            title="Add photo"
            icon="camera"
            disabled={!task.canAddPhoto}
            onPress={() => navigation.navigate('Proof', { task })}
            style={inRow.share}
          />
        )}
      </Row>
      {task.status === 'assigned' && (
        <Button
          title="Start"
          icon="play"
          disabled={!task.canStart}
          onPress={() => attempt(session.start(task))}
        />
      )}
      {isInProgress && (
        <Button
          title="Complete"
          icon="checkmark-circle"
          disabled={!task.canComplete}
          onPress={() => navigation.navigate('Complete', { task })}
        />
      )}
    </PageFooter>
  );
};
