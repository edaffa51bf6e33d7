import { createTask } from '../../api/tasks.js';
import { Page } from '../../widgets/Page.jsx';
import { AssigneeFields } from '../AssigneeFields.jsx';
import { TaskForm } from './TaskForm.jsx';
import { valuesOf } from './taskValues.js';
import { useDraftForm } from './useDraftForm.js';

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
        onSave={body => createTask(body, draft.basis.key)}
      />
    </Page>
  );
};

export default NewTaskPage;
