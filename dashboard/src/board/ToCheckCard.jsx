import { Text } from '@mantine/core';
import { memo } from 'react';
import { countOf } from '../../../contract/messages.js';
import { CallAgent } from '../tasks/CallAgent.jsx';
import { NextSteps } from '../tasks/change/NextSteps.jsx';
import { useChangeDialog } from '../tasks/change/useChangeDialog.jsx';
import { reasonsToCheck } from '../tasks/reasonsToCheck.js';
import { StatusChip } from '../tasks/TaskChips.jsx';
import { TaskLink } from '../tasks/TaskLink.jsx';
import { TimeWindow } from '../tasks/TimeWindow.jsx';
import { LateAction, lateCompletionsOf } from '../tasks/work/LateAction.jsx';
import { Photos } from '../tasks/work/Photos.jsx';
import { Problem } from '../tasks/work/Problem.jsx';
import { Card } from '../widgets/Card.jsx';

const OpenProblem = ({ task: { problems } }) => (
  <div className="problem-with-photos">
    <Problem problem={problems.at(-1)} />
    <Photos photos={problems.at(-1).photos} kind="Problem photo" isSmall />
  </div>
);

const StateNow = ({ task }) => (
  <div className="chips note">
    It is now <StatusChip task={task} /> <bdi>{task.agentName}</bdi>
  </div>
);

const ReportedDone = ({ task }) => (
  <>
    <LateAction action={lateCompletionsOf(task).at(-1)} />
    <StateNow task={task} />
  </>
);

const UnappliedWork = ({ task, task: { lateWork } }) => (
  <>
    {lateWork.actions.length > 0 ? (
      <LateAction action={lateWork.actions.at(-1)} />
    ) : (
      <b>{countOf(lateWork.photos.length, 'photo')} kept</b>
    )}
    <StateNow task={task} />
  </>
);

const OldAddress = ({ task }) => (
  <>
    <bdi>{task.agentName}</bdi> completed it before your correction reached
    their phone.
  </>
);

const UnconfirmedCancellation = ({ task }) => (
  <>
    The phone has not confirmed it. <CallAgent {...task} />
  </>
);

const REASONS = {
  problem: ['Problem', OpenProblem],
  reported_done: ['Reported done', ReportedDone],
  late_work: ['Unapplied work', UnappliedWork],
  old_address: ['Old address', OldAddress],
  unconfirmed_cancellation: ['Cancelled', UnconfirmedCancellation],
};

const TaskToCheck = memo(({ task, now, onOpen }) => (
  <li className="task-to-check">
    <div>
      <TaskLink task={task} />
      <div className="note">
        <bdi className="clamped">{task.address}</bdi>
        <bdi className="clamped">{task.recipientPhone}</bdi>
        <TimeWindow task={task} now={now} />
      </div>
    </div>
    <div>
      {reasonsToCheck(task)
        .map(name => REASONS[name])
        .map(([label, Details]) => (
          <div key={label}>
            <div className="note warning-text">{label}</div>
            <Details task={task} />
          </div>
        ))}
      <NextSteps task={task} onOpen={onOpen} withTaskActions />
    </div>
  </li>
));

export const ToCheckCard = ({ count, tasks, now }) => {
  const { dialog, open } = useChangeDialog();
  return (
    <Card title="Tasks to check" action={<b className="count">{count}</b>}>
      {count === 0 ? (
        <Text c="dimmed" size="sm">
          No task needs the office. Problems, unapplied work, deliveries to an
          old address and unconfirmed cancellations appear here.
        </Text>
      ) : (
        <ul className="rows">
          {tasks.map(task => (
            <TaskToCheck key={task.id} task={task} now={now} onOpen={open} />
          ))}
        </ul>
      )}
      {count > tasks.length && (
        <div className="note">
          {count - tasks.length} more will appear as you deal with these.
        </div>
      )}
      {dialog}
    </Card>
  );
};
