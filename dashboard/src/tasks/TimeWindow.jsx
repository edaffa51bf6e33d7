import { isOverdue } from '../../../contract/taskOrder.js';
import { formatWindow } from '../time.js';

export const TimeWindow = ({ task, now }) => (
  <>
    {formatWindow(task)}{' '}
    {isOverdue(task, now) && (
      <span className="overdue danger-text">Overdue</span>
    )}
  </>
);
