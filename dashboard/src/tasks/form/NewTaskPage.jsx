import { useState } from 'react';
import { Link } from 'wouter';
import { useTask } from '../../api/tasks.js';
import { formatWindow, isPast } from '../../time.js';
import { Loaded } from '../../widgets/Loaded.jsx';
import { Notice } from '../../widgets/Notice.jsx';
import { Page } from '../../widgets/Page.jsx';
import { NewTaskWarnings } from '../NewTaskWarnings.jsx';
import { saveNewTask } from './saveNewTask.js';
import { TaskForm } from './TaskForm.jsx';
import { valuesOf } from './taskValues.js';
import { useDraftForm } from './useDraftForm.js';
import { useLeave } from './useLeave.js';

const NewTaskForm = ({ draftName, startFrom, onAddAnother }) => {
  const draft = useDraftForm(draftName, {
    ...valuesOf(startFrom),
    agentId: null,
    override: false,
    key: null,
  });
  const leaveFor = useLeave(draft);
  const save = async (body, { isAlternative: addsAnother }) => {
    const { task, earlier } = await saveNewTask(draft.form, body);
    if (addsAnother) {
      draft.discard();
      onAddAnother({ task, earlier });
    } else {
      leaveFor(`/tasks/${task.id}`, { isNew: true, earlier });
    }
  };
  return (
    <TaskForm
      draft={draft}
      alternative="Save and add another"
      onSave={save}
      onCancel={() => leaveFor('/tasks')}
    />
  );
};

const SavedNotice = ({ task }) => (
  <Notice tone="success">
    Saved <Link href={`/tasks/${task.id}`}>{task.reference}</Link> for{' '}
    <bdi>{task.recipientName}</bdi> · {formatWindow(task)} ·{' '}
    <bdi>{task.agentName ?? 'Unassigned'}</bdi>
  </Notice>
);

const copyOf = ({ reference, windowStart, windowEnd, ...task }) =>
  isPast({ windowStart, windowEnd })
    ? task
    : { ...task, windowStart, windowEnd };

const NewTask = ({ original }) => {
  const [saved, setSaved] = useState(null);
  const isCopy = original && !saved;
  return (
    <Page title="New task" lead={isCopy && `A copy of ${original.reference}`}>
      {saved && <SavedNotice task={saved.task} />}
      {saved && <NewTaskWarnings {...saved} />}
      <NewTaskForm
        key={saved?.task.id}
        draftName={original ? `copy of ${original.id}` : 'new'}
        startFrom={isCopy ? copyOf(original) : {}}
        onAddAnother={result => {
          setSaved(result);
          window.scrollTo(0, 0);
        }}
      />
    </Page>
  );
};

const DuplicateTask = ({ id }) => (
  <Loaded query={useTask(id)}>{task => <NewTask original={task} />}</Loaded>
);

const NewTaskPage = ({ params }) =>
  params.id ? <DuplicateTask id={params.id} /> : <NewTask />;

export default NewTaskPage;
