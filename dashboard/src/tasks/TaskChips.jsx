import {
  AlarmClock,
  Ban,
  CircleCheck,
  CircleDashed,
  ClipboardCheck,
  CloudOff,
  History,
  MapPinOff,
  TriangleAlert,
  Truck,
  UserRound,
} from 'lucide-react';
import { isOverdue } from '../../../contract/taskOrder.js';
import {
  isActive,
  isCompleted,
  labelOfProblem,
  STATUS_LABELS,
} from '../../../contract/taskStates.js';
import { Chip } from '../widgets/Chip.jsx';

const STATUS_LOOKS = {
  assigned: { tone: 'neutral', icon: UserRound },
  in_progress: { tone: 'primary', icon: Truck },
  completed: { tone: 'success', icon: CircleCheck },
  cancelled: { tone: 'danger', icon: Ban },
};

// Once the agent has completed a task, nothing depends on its reaching them.
export const isAwaitingPhone = task => task.notOnPhone && !isCompleted(task);

// Each gives its label if it applies.
const FLAGS = [
  [
    TriangleAlert,
    task => task.hasOpenProblem && labelOfProblem(task.problems.at(-1)),
  ],
  [ClipboardCheck, task => task.reportedDone && 'Reported done'],
  [History, task => task.hasLateWork && !task.reportedDone && 'Unapplied work'],
  [MapPinOff, task => task.staleLocation && 'Old address'],
  [CloudOff, task => isAwaitingPhone(task) && 'Not on the phone yet'],
];

export const StatusChip = ({ task }) =>
  isActive(task) && !task.agentId ? (
    <Chip tone="warning" icon={CircleDashed}>
      Unassigned
    </Chip>
  ) : (
    <Chip {...STATUS_LOOKS[task.status]}>{STATUS_LABELS[task.status]}</Chip>
  );

export const OverdueChip = ({ task, now }) =>
  isOverdue(task, now) && (
    <Chip tone="danger" icon={AlarmClock}>
      Overdue
    </Chip>
  );

export const FlagChips = ({ task }) =>
  FLAGS.filter(([, labelOf]) => labelOf(task)).map(([icon, labelOf]) => (
    <Chip key={labelOf(task)} tone="warning" icon={icon}>
      {labelOf(task)}
    </Chip>
  ));
