import { isActive } from '../../../../contract/taskStates.js';
import { Card } from '../../Widgets/Card.js';
import {
  CallOfficeButton,
  useOfficeNumbers,
} from '../../Widgets/PhoneButtons.js';
import { Row } from '../../Widgets/Row.js';
import { UndoStartButton } from './StepButtons.js';

export const HelpCard = ({ task }) => {
  const canCallOffice = useOfficeNumbers().length > 0 && isActive(task);
  return (
    (canCallOffice || task.canUnstart) && (
      <Card>
        <Row wrap>
          <CallOfficeButton />
          {task.canUnstart && <UndoStartButton task={task} />}
        </Row>
      </Card>
    )
  );
};
