import { Link } from 'wouter';

export const TaskLink = ({ task, className = 'name-link clamped' }) => (
  <Link href={`/tasks/${task.id}`} className={className}>
    <bdi>{task.reference}</bdi> · <bdi>{task.recipientName}</bdi>
  </Link>
);
