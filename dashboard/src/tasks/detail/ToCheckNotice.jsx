import { labelOfProblem } from '../../../../contract/taskStates.js';
import { Notice } from '../../widgets/Notice.jsx';
import { NextSteps } from '../change/NextSteps.jsx';
import { useChangeDialog } from '../change/useChangeDialog.jsx';
import { reasonsToCheck } from '../reasonsToCheck.js';

const REASONS = {
  problem: task =>
    `${labelOfProblem(task.problems.at(-1))}: the task waits for the office.`,
  reported_done: () =>
    'Reported done by an agent who no longer held it. The task waits for the office.',
  late_work: () => 'There is unapplied work. See whether the job was done.',
  old_address: () => 'See whether it reached the right place.',
};

export const ToCheckNotice = ({ task }) => {
  const { dialog, open } = useChangeDialog();
  const reasons = reasonsToCheck(task).flatMap(
    name => REASONS[name]?.(task) ?? [],
  );
  return (
    <>
      {reasons.length > 0 && (
        <Notice tone="warning" title="To check">
          {reasons.join(' ')}
          <NextSteps task={task} onOpen={open} />
        </Notice>
      )}
      {dialog}
    </>
  );
};
