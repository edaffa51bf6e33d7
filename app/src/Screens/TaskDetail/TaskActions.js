import { StyleSheet } from 'react-native';
import { isActive, isInProgress } from '../../../../contract/taskStates.js';
import { PageFooter } from '../../Widgets/Page.js';
import { Row, inRow } from '../../Widgets/Row.js';
import { NavigateButton } from '../Navigate/NavigateButton.js';
import {
  AddPhotoButton,
  CompleteButton,
  ReportProblemButton,
  StartButton,
} from './StepButtons.js';

const styles = StyleSheet.create({
  // Its words take two lines before it takes a row of its own.
  problem: { ...inRow.half, flexBasis: 0 },
});

// The next step is the one solid button: Start, then Add photo, then Complete.
export const TaskActions = ({ task }) =>
  isInProgress(task) ? (
    <PageFooter>
      <Row wrap>
        <NavigateButton task={task} style={inRow.half} />
        <AddPhotoButton
          task={task}
          kind={task.photos.length === 0 ? 'primary' : 'secondary'}
          style={inRow.half}
        />
      </Row>
      <Row wrap>
        <ReportProblemButton task={task} style={styles.problem} />
        <CompleteButton task={task} style={inRow.half} />
      </Row>
    </PageFooter>
  ) : (
    <PageFooter>
      <Row wrap>
        <NavigateButton task={task} style={inRow.half} />
        {task.canReportProblem && (
          <ReportProblemButton task={task} style={styles.problem} />
        )}
      </Row>
      {isActive(task) && <StartButton task={task} />}
    </PageFooter>
  );
