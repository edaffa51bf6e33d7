import {
  Ban,
  CircleCheck,
  CircleDashed,
  CloudOff,
  History,
  MapPinOff,
  Truck,
  UserRound,
} from 'lucide-react';
import { isActive, STATUS_LABELS } from '../../../contract/taskStates.js';
import { Chip } from '../widgets/Chip.jsx';

const STATUS_LOOKS = {
  assigned: { tone: 'neutral', icon: UserRound },
  in_progress: { tone: 'primary', icon: Truck },
  completed: { tone: 'success', icon: CircleCheck },
  cancelled: { tone: 'danger', icon: Ban },
};

// Once the agent has completed a task, nothing depends on its reaching them.
export const isAwaitingPhone = task =>
  task.notOnPhone && task.status !== 'completed';

const FLAGS = [
  { has: isAwaitingPhone, label: 'Not on the phone yet', icon: CloudOff },
  { has: task => task.hasLateWork, label: 'Late work', icon: History },
  { has: task => task.staleLocation, label: 'Old address', icon: MapPinOff },
];

export const StatusChip = ({ task }) =>
  isActive(task) && !task.agentId ? (
    <Chip tone="warning" icon={CircleDashed}>
      Unassigned
    </Chip>
  ) : (
    <Chip {...STATUS_LOOKS[task.status]}>{STATUS_LABELS[task.status]}</Chip>
  );

export const FlagChips = ({ task }) =>
  FLAGS.filter(({ has }) => has(task)).map(({ label, icon }) => (
    <Chip key={label} tone="warning" icon={icon}>
      {label}
    </Chip>
  ));
