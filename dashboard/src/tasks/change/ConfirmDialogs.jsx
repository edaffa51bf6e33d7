import { Text } from '@mantine/core';
import { ConfirmDialog } from '../../widgets/Dialog.jsx';
import { StartedNotice } from './StartedNotice.jsx';

export const UnassignDialog = ({
  tasks,
  subject,
  onApply,
  onClose,
  children,
}) => (
  <ConfirmDialog
    title={`Unassign ${subject}?`}
    confirmLabel="Unassign"
    tone="primary"
    staysOpen
    onConfirm={() => onApply({ action: 'assign', agentId: null }, 'unassigned')}
    onClose={onClose}
  >
    {children}
    <Text>
      The work leaves the agent’s phone, and waits under Unassigned on the
      board.
    </Text>
    <StartedNotice tasks={tasks} />
  </ConfirmDialog>
);

export const CancelDialog = ({
  tasks,
  subject,
  onApply,
  onClose,
  children,
}) => {
  const noun = tasks.length === 1 ? 'task' : 'tasks';
  return (
    <ConfirmDialog
      title={`Cancel ${subject}?`}
      confirmLabel={`Cancel ${noun}`}
      backLabel={`Keep ${noun}`}
      staysOpen
      onConfirm={() => onApply({ action: 'cancel' }, 'cancelled')}
      onClose={onClose}
    >
      {children}
      <Text>
        This cannot be undone.{' '}
        {tasks.some(task => task.agentId) &&
          'The agent is told on their phone.'}
      </Text>
    </ConfirmDialog>
  );
};
