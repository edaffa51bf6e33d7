import { memo } from 'react';
import { Link } from 'wouter';
import {
  AvailabilityChip,
  LongShiftChip,
  WaitingChip,
} from '../agents/AgentChips.jsx';
import { isOnline } from '../agents/agentState.js';
import { LastHeard } from '../agents/LastHeard.jsx';
import { HeldTasks } from '../tasks/HeldTasks.jsx';
import { formatShortTime } from '../time.js';

const TASKS_SHOWN = 3;

export const BOARD_COLUMNS = {
  Agent: '19%',
  Availability: 148,
  'Last heard': 180,
  'Active tasks': undefined,
};

export const BoardRow = memo(({ agent, now, onSetOffline }) => (
  <tr>
    <th scope="row">
      <Link href={`/agents/${agent.id}`} className="name-link clamped">
        {agent.name}
      </Link>
      {isOnline(agent) && (
        <button
          className="small-action"
          aria-label={`Set Offline: ${agent.name}`}
          onClick={() => onSetOffline(agent)}
        >
          Set Offline
        </button>
      )}
    </th>
    <td>
      <div className="lines">
        <AvailabilityChip agent={agent} />
        {agent.availabilityChangedAt && (
          <div className="note">
            Since {formatShortTime(agent.availabilityChangedAt)}
          </div>
        )}
        <LongShiftChip agent={agent} now={now} />
      </div>
    </td>
    <td>
      <div className="lines">
        <LastHeard agent={agent} now={now} />
        <WaitingChip agent={agent} />
      </div>
    </td>
    <td>
      <HeldTasks agent={agent} limit={TASKS_SHOWN} />
    </td>
  </tr>
));
