import { useState } from 'react';
import { isActive } from '../../../../contract/taskStates.js';
import { editTask, useTask } from '../../api/tasks.js';
import { Loaded } from '../../widgets/Loaded.jsx';
import { Notice } from '../../widgets/Notice.jsx';
import { Page } from '../../widgets/Page.jsx';
import { describeFields } from '../describeFields.js';
import { TaskForm } from './TaskForm.jsx';
import { changesSince, valuesOf } from './taskValues.js';
import { useDraftForm } from './useDraftForm.js';

const ClashNotice = ({ clash }) => (
  <Notice tone="danger" title="Not saved: this task was changed meanwhile">
    {describeFields(clash.task, Object.keys(clash.fields)).map(
      ([label, value]) => (
        <div key={label} className="typed">
          <b>{label}</b> is now: <bdi>{value}</bdi>
        </div>
      ),
    )}
    What you typed is still in the form.
  </Notice>
);

const isPartOf = (clash, shown) =>
  Object.keys(clash.fields).every(
    field => field in shown.fields && clash.task[field] === shown.task[field],
  );

const EditTask = ({ task }) => {
  const draft = useDraftForm({
    name: task.id,
    basis: { ...task, events: undefined },
    values: valuesOf(task),
  });
  const [clash, setClash] = useState(null);

  const save = async body => {
    const changes = changesSince(draft.basis, body);
    if (Object.keys(changes).length === 0) {
      return task;
    }
    const saveOver = ({ version: baseVersion }) =>
      editTask(task.id, { ...changes, baseVersion }).catch(error => {
        if (error.code !== 'stale_edit') {
          throw error;
        }
        // Only an admin who has been shown the other edit can save over it.
        return clash && isPartOf(error, clash)
          ? saveOver(error.task)
          : setClash(error);
      });
    return saveOver(draft.basis);
  };

  return (
    <Page title={`Edit ${task.reference}`}>
      {!isActive(task) && (
        <Notice tone="warning">
          This task is {task.status}, so it can no longer be changed.
        </Notice>
      )}
      <TaskForm
        draft={draft}
        cancelPath={`/tasks/${task.id}`}
        notice={clash && <ClashNotice clash={clash} />}
        saveLabel={clash ? 'Replace with mine' : undefined}
        onSave={save}
      />
    </Page>
  );
};

const EditTaskPage = ({ params }) => (
  <Loaded query={useTask(params.id)}>{task => <EditTask task={task} />}</Loaded>
);

export default EditTaskPage;
