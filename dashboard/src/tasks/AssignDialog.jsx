import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { assignBody } from '../../../contract/adminTaskSchemas.js';
import { assignTask, useTask } from '../api/tasks.js';
import { Dialog } from '../widgets/Dialog.jsx';
import { Form, FormActions } from '../widgets/Form.jsx';
import { Notice } from '../widgets/Notice.jsx';
import { AssigneeFields } from './AssigneeFields.jsx';

export const assignLabel = task => (task.agentId ? 'Reassign' : 'Assign');

export const AssignDialog = ({ task: listed, onClose }) => {
  const task = useTask(listed.id).data ?? listed;
  const form = useForm({
    resolver: zodResolver(assignBody),
    defaultValues: { agentId: task.agentId, override: false },
  });
  const { defaultValues, isSubmitting } = form.formState;
  const wasTaken =
    task.agentId && task.agentId !== defaultValues.agentId && !isSubmitting;
  const save = async body => {
    if (body.agentId !== task.agentId) {
      await assignTask(task.id, body);
    }
    onClose();
  };
  return (
    <Dialog title={`${assignLabel(task)} ${task.reference}`} onClose={onClose}>
      <Form form={form} onSave={save}>
        {wasTaken && (
          <Notice tone="warning">
            <bdi>{task.agentName}</bdi> has this task now. It was assigned after
            you opened this.
          </Notice>
        )}
        {task.status === 'in_progress' && (
          <Notice tone="primary">
            <bdi>{task.agentName}</bdi> has started this task. The next agent
            starts afresh, and any photos so far are kept as late work.
          </Notice>
        )}
        <AssigneeFields holderId={task.agentId} data-autofocus />
        <FormActions label={assignLabel(task)} onCancel={onClose} />
      </Form>
    </Dialog>
  );
};
