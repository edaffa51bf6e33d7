import { assignTask, createTask, editTask } from '../../api/tasks.js';
import { Page } from '../../widgets/Page.jsx';
import { AssigneeFields } from '../AssigneeFields.jsx';
import { TaskForm } from './TaskForm.jsx';
import { changesSince, valuesOf } from './taskValues.js';
import { useDraftForm } from './useDraftForm.js';

const isAnotherJob = (body, task) =>
  body.recipientName !== task.recipientName && body.address !== task.address;

// After a lost reply the server answers with the task from the first try, so
// whatever was typed since then is applied to it, unless it is another job.
const saveNewTask = async (body, form) => {
  const create = () => createTask(body, form.getValues('key'));
  let task = await create();
  if (isAnotherJob(body, task)) {
    form.setValue('key', crypto.randomUUID());
    task = await create();
  }
  const reference = body.reference ?? task.reference;
  const changes = changesSince(task, { ...body, reference });
  if (Object.keys(changes).length > 0) {
    await editTask(task.id, { ...changes, baseVersion: task.version });
  }
  const { agentId, override } = body;
  if (agentId !== task.agentId) {
    await assignTask(task.id, { agentId, override });
  }
  return task;
};

const NewTaskPage = () => {
  const draft = useDraftForm({
    name: 'new',
    values: {
      ...valuesOf(),
      agentId: null,
      override: false,
      key: crypto.randomUUID(),
    },
  });
  return (
    <Page title="New task">
      <TaskForm
        draft={draft}
        cancelPath="/tasks"
        referenceHint="Generated if left empty"
        assignee={<AssigneeFields />}
        onSave={body => saveNewTask(body, draft.form)}
      />
    </Page>
  );
};

export default NewTaskPage;
