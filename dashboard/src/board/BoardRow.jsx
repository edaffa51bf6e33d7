import { Moon } from 'lucide-react';
import { memo } from 'react';
import { Link } from 'wouter';
import { countOf } from '../../../contract/messages.js';
import { isInProgress } from '../../../contract/taskStates.js';
import {
  AvailabilityChip,
  LongShiftChip,
  WaitingChip,
} from '../agents/AgentChips.jsx';
import { isOnline, isQuiet } from '../agents/agentState.js';
import { listHref } from '../tasks/list/listQuery.js';
import { TaskLink } from '../tasks/TaskLink.jsx';
import { dayOf, formatAgo, formatShortTime } from '../time.js';
import { Progress } from './Progress.jsx';

export const BOARD_COLUMNS = {
  Agent: '15%',
  Availability: 168,
  Today: '22%',
  'Present or next stop': undefined,
  Phone: '18%',
};

const Availability = ({ agent, now, onSetOffline }) => (
  <div className="availability">
    <div className="chips">
      <AvailabilityChip agent={agent} />
      {agent.availabilityChangedAt && (
        <span className="note">
          Since {formatShortTime(agent.availabilityChangedAt)}
        </span>
      )}
      <LongShiftChip agent={agent} now={now} />
    </div>
    {isOnline(agent) && (
      <button
        className="icon-button"
        title="Set Offline"
        aria-label={`Set Offline: ${agent.name}`}
        onClick={() => onSetOffline(agent)}
      >
        <Moon size={16} />
      </button>
    )}
  </div>
);

const Stop = ({ task }) => (
  <>
    <TaskLink task={task} className="text-link one-line" />
    <div className="note one-line">
      <b className={isInProgress(task) ? 'present-stop' : undefined}>
        {isInProgress(task) ? 'In progress' : 'Next'}
      </b>
      {task.stop && ` · Stop ${task.stop}`} · <bdi>{task.address}</bdi>
    </div>
  </>
);

const Phone = ({ agent, day: { notOnPhone, stillOnPhone } = {}, now }) => (
  <>
    <div className="note">
      {isQuiet(agent, now) && <span className="warning-text">Quiet · </span>}
      {agent.lastSeenAt
        ? `Heard ${formatAgo(agent.lastSeenAt, now).toLowerCase()}`
        : 'Has not signed in yet'}
    </div>
    <WaitingChip agent={agent} />
    {notOnPhone > 0 && (
      <div className="note warning-text">{notOnPhone} not on the phone yet</div>
    )}
    {stillOnPhone > 0 && (
      <div className="note warning-text">
        {stillOnPhone} taken away, still on the phone
      </div>
    )}
  </>
);

const AgentLine = memo(({ agent, day, now, onSetOffline }) => (
  <tr>
    <th scope="row">
      <Link href={`/agents/${agent.id}`} className="name-link clamped">
        {agent.name}
      </Link>
    </th>
    <td>
      <Availability agent={agent} now={now} onSetOffline={onSetOffline} />
    </td>
    <td>
      {day?.total > 0 ? (
        <Link
          className="progress-link"
          title="Show the stops that are left"
          href={listHref({
            agentId: agent.id,
            status: 'active',
            by: 'due',
            to: dayOf(now),
          })}
        >
          <Progress {...day} />
        </Link>
      ) : (
        <span className="note">No stops today</span>
      )}
    </td>
    <td>
      {day?.task && <Stop task={day.task} />}
      {!day?.task && day?.problems > 0 && (
        <span className="note">
          {countOf(day.problems, 'problem')} to check
        </span>
      )}
    </td>
    <td>
      <Phone agent={agent} day={day} now={now} />
    </td>
  </tr>
));

export const BoardRow = ({ lines, ...row }) => (
  <AgentLine day={lines[row.agent.id]} {...row} />
);
