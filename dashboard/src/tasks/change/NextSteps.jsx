import { useMutation } from '@tanstack/react-query';
import { isActive } from '../../../../contract/taskStates.js';
import { changeTasks } from '../../api/taskChanges.js';
import { today } from '../../time.js';
import { SmallButton } from '../../widgets/SmallButton.jsx';
import { lateCompletionsOf } from '../work/LateAction.jsx';
import { assignLabel } from './AssignDialog.jsx';
import { moveTo } from './MoveDialog.jsx';

const CHECKED = { action: 'checked' };

// What the office can do about a task in To check. `onOpen` opens a dialog.
// `withTaskActions` adds those that a task's own page has already.
export const NextSteps = ({ task, withTaskActions, onOpen }) => {
  const {
    mutate,
    isPending,
    error,
    data: refused,
  } = useMutation({
    mutationFn: change => changeTasks([task], change),
  });
  const ask = kind => () => onOpen(kind, [task]);
  const canAccept = isActive(task) && lateCompletionsOf(task).length > 0;
  const canChange = isActive(task) && withTaskActions;
  const steps = [
    canAccept && ['Accept completion', ask('accept')],
    task.hasOpenProblem && ['Try again today', () => mutate(moveTo(today()))],
    task.hasOpenProblem && ['Another day', ask('move')],
    canChange && [assignLabel(task), ask('assign'), 'neutral'],
    canChange && ['Cancel task', ask('cancel'), 'neutral'],
    ['Mark checked', () => mutate(CHECKED), 'neutral'],
  ].filter(Boolean);
  const failure = error ?? refused?.[0];

  return (
    <div className="next-steps" role="group" aria-label="Next step">
      {steps.map(([label, onClick, tone]) => (
        <SmallButton
          key={label}
          type="submit"
          tone={tone}
          disabled={isPending}
          onClick={onClick}
        >
          {label}
        </SmallButton>
      ))}
      {failure && (
        <div className="danger-text" role="alert">
          {failure.message}
        </div>
      )}
    </div>
  );
};
