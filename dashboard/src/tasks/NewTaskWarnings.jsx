import { Link } from 'wouter';
import { useTaskWithReference } from '../api/taskLookups.js';
import { Notice } from '../widgets/Notice.jsx';

// Ways in which a task that was just saved may be a double of another.
export const NewTaskWarnings = ({ task, earlier }) => {
  const other = useTaskWithReference(task.reference, task.id);
  return (
    <>
      {earlier && (
        <Notice tone="warning" title="Your earlier try was saved too">
          It is <Link href={`/tasks/${earlier.id}`}>{earlier.reference}</Link>.
          If both are the same job, cancel that one.
        </Notice>
      )}
      {other && (
        <Notice tone="warning">
          The task for{' '}
          <Link href={`/tasks/${other.id}`}>{other.recipientName}</Link> has the
          same reference.
        </Notice>
      )}
    </>
  );
};
