import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { assignBody } from '../../../../contract/adminTaskSchemas.js';
import { useAgent } from '../../api/agents.js';
import { useTask } from '../../api/tasks.js';
import { Dialog } from '../../widgets/Dialog.jsx';
import { Form, FormActions } from '../../widgets/Form.jsx';
import { Notice } from '../../widgets/Notice.jsx';
import { AssigneeFields } from '../AssigneeFields.jsx';
import { StartedNotice } from './StartedNotice.jsx';

export const assignLabel = task => (task?.agentId ? 'Reassign' : 'Assign');

const TakenNotice = ({ task }) => {
  const { agentId, agentName } = useTask(task.id).data ?? task;
  return (
    agentId &&
    agentId !== task.agentId && (
      <Notice tone="warning">
        <bdi>{agentName}</bdi> has this task now. It was assigned after you
        opened this.
      </Notice>
    )
  );
};

export const AssignDialog = ({
  tasks,
  subject,
  onApply,
  onClose,
  children,
}) => {
  const only = tasks.length === 1 ? tasks[0] : undefined;
  const form = useForm({
    resolver: zodResolver(assignBody),
    // Blank is no choice yet, where null would unassign.
    defaultValues: { agentId: only?.agentId ?? '', override: false },
  });
  const chosen = useAgent(form.watch('agentId')).data;
  const save = body =>
    onApply(
      { action: 'assign', ...body },
      chosen ? `assigned to ${chosen.name}` : 'unassigned',
    );
  return (
    <Dialog title={`${assignLabel(only)} ${subject}`} onClose={onClose}>
      <Form form={form} onSave={save}>
        {children}
        {only && !form.formState.isSubmitting && <TakenNotice task={only} />}
        <StartedNotice tasks={tasks} />
        <AssigneeFields
          holderId={only?.agentId}
          placeholder="Choose, or type a name"
          data-autofocus
        />
        <FormActions label={assignLabel(only)} onCancel={onClose} />
      </Form>
    </Dialog>
  );
};
