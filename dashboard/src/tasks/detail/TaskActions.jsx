import { Button, Text } from '@mantine/core';
import { useState } from 'react';
import { Link } from 'wouter';
import { cancelTask } from '../../api/tasks.js';
import { ConfirmDialog } from '../../widgets/Dialog.jsx';
import { AssignDialog, assignLabel } from '../AssignDialog.jsx';
import { useWithFilters } from '../useWithFilters.js';

export const TaskActions = ({ task }) => {
  const withFilters = useWithFilters();
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  return (
    <>
      <Button
        variant="outline"
        color="danger"
        onClick={() => setDialog('cancel')}
      >
        Cancel task
      </Button>
      <Button variant="default" onClick={() => setDialog('assign')}>
        {assignLabel(task)}
      </Button>
      <Button component={Link} href={withFilters(`/tasks/${task.id}/edit`)}>
        Edit
      </Button>
      {dialog === 'assign' && <AssignDialog task={task} onClose={close} />}
      {dialog === 'cancel' && (
        <ConfirmDialog
          title={`Cancel ${task.reference}?`}
          confirmLabel="Cancel task"
          backLabel="Keep task"
          onConfirm={() => cancelTask(task.id)}
          onClose={close}
        >
          <Text>
            This cannot be undone.{' '}
            {task.agentId && 'The agent is told on their phone.'}
          </Text>
        </ConfirmDialog>
      )}
    </>
  );
};
