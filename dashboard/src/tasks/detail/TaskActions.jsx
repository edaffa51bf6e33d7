import { Button } from '@mantine/core';
import { Link } from 'wouter';
import { isActive, isCompleted } from '../../../../contract/taskStates.js';
import { assignLabel } from '../change/AssignDialog.jsx';
import { useChangeDialog } from '../change/useChangeDialog.jsx';
import { useWithFilters } from '../useWithFilters.js';

export const TaskActions = ({ task }) => {
  const withFilters = useWithFilters();
  const { dialog, open } = useChangeDialog();
  const linkTo = page => ({
    component: Link,
    href: withFilters(`/tasks/${task.id}/${page}`),
  });
  return (
    <>
      <Button variant="default" {...linkTo('duplicate')}>
        Duplicate
      </Button>
      {isActive(task) && (
        <>
          <Button
            variant="outline"
            color="danger"
            onClick={() => open('cancel', [task])}
          >
            Cancel task
          </Button>
          <Button variant="default" onClick={() => open('assign', [task])}>
            {assignLabel(task)}
          </Button>
          <Button {...linkTo('edit')}>Edit</Button>
        </>
      )}
      {isCompleted(task) && (
        <Button {...linkTo('proof')}>Proof of delivery</Button>
      )}
      {dialog}
    </>
  );
};
