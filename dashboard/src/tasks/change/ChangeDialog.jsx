import { Button, Group, Stack } from '@mantine/core';
import { useState } from 'react';
import { countOf } from '../../../../contract/messages.js';
import { changeTasks } from '../../api/taskChanges.js';
import { formatWindow } from '../../time.js';
import { Dialog } from '../../widgets/Dialog.jsx';
import { Notice } from '../../widgets/Notice.jsx';
import { TaskLink } from '../TaskLink.jsx';
import { AssignDialog } from './AssignDialog.jsx';
import { CancelDialog, UnassignDialog } from './ConfirmDialogs.jsx';
import { MoveDialog } from './MoveDialog.jsx';

const DIALOGS = {
  assign: AssignDialog,
  unassign: UnassignDialog,
  move: MoveDialog,
  cancel: CancelDialog,
};
// These refuse the chosen agent, so the admin is asked again.
const AGENT_REFUSALS = ['agent_offline', 'agent_disabled', 'task_limit'];

const TaskSummary = ({ task }) => (
  <div>
    <bdi className="clamped">{task.recipientName}</bdi>
    <div className="note">
      <bdi className="clamped">{task.address}</bdi>
      {formatWindow(task)}
    </div>
  </div>
);

const RefusalsDialog = ({ summary, refused, isRetry, onClose }) => (
  <Dialog
    title={`${countOf(refused.length, 'task')} not changed${isRetry ? ' this time' : ''}`}
    onClose={onClose}
  >
    <Stack>
      {summary && <Notice tone="success">{summary}</Notice>}
      {isRetry && (
        <Notice tone="primary" title="Your earlier try may have worked">
          It got no reply. See below how each task stands now.
        </Notice>
      )}
      {/* Takes the focus, so that a second Enter does not dismiss it. */}
      <ul className="rows" tabIndex={-1} data-autofocus>
        {[...new Set(refused.map(one => one.message))].map(message => (
          <Stack key={message} component="li" gap={4}>
            <div className="typed">{message}</div>
            {refused
              .filter(one => one.message === message)
              .map(({ task }) => (
                <TaskLink key={task.id} task={task} />
              ))}
          </Stack>
        ))}
      </ul>
      <Group justify="flex-end">
        <Button onClick={onClose}>Done</Button>
      </Group>
    </Stack>
  </Dialog>
);

// Asks for one `kind` of change, makes it, and names the tasks that were
// refused. Each task is judged as it was when this opened.
export const ChangeDialog = ({ kind, tasks: current, onChanged, onClose }) => {
  const [tasks] = useState(current);
  const [outcome, setOutcome] = useState(null);
  const [isRetry, setIsRetry] = useState(false);
  const Ask = DIALOGS[kind];

  const apply = async (change, wording) => {
    const refused = await changeTasks(tasks, change).catch(error => {
      // Only the server's own refusal has a code.
      setIsRetry(isRetry || !error.code);
      throw error;
    });
    const changed = tasks.length - refused.length;
    const ofAgent = refused.find(({ code }) => AGENT_REFUSALS.includes(code));
    if (changed === 0 && ofAgent) {
      throw Object.assign(new Error(ofAgent.message), { code: ofAgent.code });
    }
    const summary = changed > 0 && `${countOf(changed, 'task')} ${wording}`;
    onChanged?.(summary);
    if (refused.length > 0) {
      setOutcome({ summary, refused });
    } else {
      onClose();
    }
  };

  return outcome ? (
    <RefusalsDialog {...outcome} isRetry={isRetry} onClose={onClose} />
  ) : (
    <Ask
      tasks={tasks}
      subject={
        tasks.length === 1 ? tasks[0].reference : countOf(tasks.length, 'task')
      }
      onApply={apply}
      onClose={onClose}
    >
      {tasks.length === 1 && <TaskSummary task={tasks[0]} />}
    </Ask>
  );
};
