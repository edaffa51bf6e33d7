import { assignTask, createTask, editTask } from '../../api/tasks.js';
import { Page } from '../../widgets/Page.jsx';
import { AssigneeFields } from '../AssigneeFields.jsx';
import { TaskForm } from './TaskForm.jsx';
import { changesSince, valuesOf } from './taskValues.js';
import { useDraftForm } from './useDraftForm.js';

// After a lost reply the server answers with the task from the first try, so
// whatever was typed since then is applied to it.
const saveNewTask = async (body, key) => {
  const task = await createTask(body, key);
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
    createBasis: () => ({ key: crypto.randomUUID() }),
    valuesOfBasis: () => ({ ...valuesOf(), agentId: null, override: false }),
  });
  return (
    <Page title="New task">
      <TaskForm
        draft={draft}
        cancelPath="/tasks"
        referenceHint="Generated if left empty"
        assignee={<AssigneeFields />}
        onSave={body => saveNewTask(body, draft.basis.key)}
      />
    </Page>
  );
};

export default NewTaskPage;
