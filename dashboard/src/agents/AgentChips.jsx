import {
  Ban,
  CircleDot,
  Clock,
  CloudAlert,
  Moon,
  RefreshCw,
} from 'lucide-react';
import { countOf } from '../../../contract/messages.js';
import { LONG_SHIFT_HOURS } from '../../../contract/reportRules.js';
import { Chip } from '../widgets/Chip.jsx';
import { isOnline, isOnLongShift } from './agentState.js';

export const AvailabilityChip = ({ agent }) => {
  if (agent.active === false) {
    return (
      <Chip tone="danger" icon={Ban}>
        Disabled
      </Chip>
    );
  }
  return isOnline(agent) ? (
    <Chip tone="success" icon={CircleDot}>
      Online
    </Chip>
  ) : (
    <Chip tone="neutral" icon={Moon}>
      Offline
    </Chip>
  );
};

export const LongShiftChip = ({ agent, now }) =>
  isOnLongShift(agent, now) && (
    <Chip tone="warning" icon={Clock}>
      Over {LONG_SHIFT_HOURS} hours
    </Chip>
  );

export const WaitingChip = ({ agent }) =>
  agent.waiting > 0 && (
    <>
      <Chip tone="warning" icon={RefreshCw}>
        {countOf(agent.waiting, 'change')} waiting
      </Chip>
      {agent.stuck > 0 && (
        <Chip tone="danger" icon={CloudAlert}>
          {agent.stuck} stuck on the phone
        </Chip>
      )}
    </>
  );
