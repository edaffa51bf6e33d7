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
const FLAGS = [
  { field: 'notOnPhone', label: 'Not on the phone yet', icon: CloudOff },
  { field: 'hasLateWork', label: 'Late work', icon: History },
  { field: 'staleLocation', label: 'Old address', icon: MapPinOff },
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
  FLAGS.filter(({ field }) => task[field]).map(({ label, icon }) => (
    <Chip key={label} tone="warning" icon={icon}>
      {label}
    </Chip>
  ));
