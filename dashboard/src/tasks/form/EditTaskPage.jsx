import { useEffect, useState } from 'react';
import { isFinished } from '../../../../contract/taskStates.js';
import { editTask } from '../../api/taskChanges.js';
import { useTask } from '../../api/tasks.js';
import { Loaded } from '../../widgets/Loaded.jsx';
import { Notice } from '../../widgets/Notice.jsx';
import { Page } from '../../widgets/Page.jsx';
import { describeFields } from '../describeFields.js';
import { TaskForm } from './TaskForm.jsx';
import { changesTo, updatesFor, valuesOf } from './taskValues.js';
import { useDraftForm } from './useDraftForm.js';
import { useLeave } from './useLeave.js';

const ClashNotice = ({ clash }) => (
  <Notice tone="danger" title="Not saved: this task was changed meanwhile">
    {describeFields(clash.task, Object.keys(clash.fields)).map(
      ([label, value]) => (
        <div key={label} className="typed">
          <b>{label}</b> is now: <bdi>{value}</bdi>
        </div>
      ),
    )}
    What you typed is still in the form. Choose Replace with mine to save it, or
    Cancel to keep the task as it is now.
  </Notice>
);

const isPartOf = (clash, shown) =>
  Object.keys(clash.fields).every(
    field => field in shown.fields && clash.task[field] === shown.task[field],
  );

const EditTask = ({ task }) => {
  const draft = useDraftForm(task.id, {
    ...valuesOf(task),
    baseVersion: task.version,
  });
  const { form } = draft;
  const leaveFor = useLeave(draft);
  const showTask = () => leaveFor(`/tasks/${task.id}`);
  const [clash, setClash] = useState(null);

  // Inputs that the admin has not touched follow the task, so that the form
  // always shows what saving would leave.
  useEffect(() => {
    if (task.version !== form.getValues('baseVersion')) {
      for (const [name, value] of updatesFor(form.getValues(), task)) {
        form.setValue(name, value);
      }
    }
  }, [form, task]);

  const save = (body, { isAlternative: replaces }) => {
    const changes = changesTo(task, body);
    const saveOver = baseVersion =>
      editTask(task.id, { ...changes, baseVersion }).then(showTask, error => {
        if (error.code !== 'stale_edit') {
          throw error;
        }
        // Only an admin who has been shown the other edit can save over it.
        return replaces && isPartOf(error, clash)
          ? saveOver(error.task.version)
          : setClash(error);
      });
    return Object.keys(changes).length > 0
      ? saveOver(form.getValues('baseVersion'))
      : showTask();
  };

  return (
    <Page title={`Edit ${task.reference}`}>
      {isFinished(task) && (
        <Notice tone="warning">
          This task is {task.status}, so it can no longer be changed.
        </Notice>
      )}
      <TaskForm
        task={task}
        draft={draft}
        notice={clash && <ClashNotice clash={clash} />}
        alternative={clash && 'Replace with mine'}
        onSave={save}
        onCancel={showTask}
      />
    </Page>
  );
};

const EditTaskPage = ({ params }) => (
  <Loaded query={useTask(params.id)}>{task => <EditTask task={task} />}</Loaded>
);

export default EditTaskPage;
