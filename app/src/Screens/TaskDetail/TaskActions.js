import { isActive, isInProgress } from '../../../../contract/taskStates.js';
import { PageFooter } from '../../Widgets/Page.js';
import { Row } from '../../Widgets/Row.js';
import { NavigateButton } from '../Navigate/NavigateButton.js';
import {
  AddPhotoButton,
  CompleteButton,
  ReportProblemButton,
  StartButton,
} from './StepButtons.js';

// The next step is the one solid button: Start, then Add photo, then Complete.
export const TaskActions = ({ task }) =>
  isInProgress(task) ? (
    <PageFooter>
      <Row wrap>
        <NavigateButton task={task} />
        <AddPhotoButton
          task={task}
          kind={task.photos.length === 0 ? 'primary' : 'secondary'}
        />
      </Row>
      <Row wrap>
        <ReportProblemButton task={task} />
        <CompleteButton task={task} />
      </Row>
    </PageFooter>
  ) : (
    <PageFooter>
      <Row wrap>
        <NavigateButton task={task} />
        {task.canReportProblem && <ReportProblemButton task={task} />}
      </Row>
      {isActive(task) && <StartButton task={task} />}
    </PageFooter>
  );
