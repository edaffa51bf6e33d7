import { daysAhead } from '../../../../contract/taskOrder.js';
import { askToConfirm } from '../../Widgets/QuestionSheet.js';
import { formatWindow } from '../../Widgets/wording.js';

export const REPORTED_DONE_WARNING = {
  title: 'This task is reported done',
  text: 'It may have been delivered already. Check with the office before you go.',
};

const warningOf = task => {
  if (task.reportedDone) {
    return REPORTED_DONE_WARNING;
  }
  return (
    daysAhead(task, { now: Date.now() }) > 0 && {
      title: 'This task is for a later day',
      text: `${task.recipientName}: ${formatWindow(task)}`,
    }
  );
};

// Resolves to whether to start. It asks only when a Start may be a mistake.
export const askBeforeStart = async task => {
  const warning = warningOf(task);
  return (
    !warning ||
    askToConfirm({ ...warning, confirmTitle: 'Start anyway', kind: 'primary' })
  );
};
