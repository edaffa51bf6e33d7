import { memo } from 'react';
import { Link } from 'wouter';
import { formatShortTime } from '../../time.js';
import { FlagChips, StatusChip } from '../TaskChips.jsx';
import { TimeWindow } from '../TimeWindow.jsx';
import { formatCompletionTime } from '../work/DoneAt.jsx';

export const TASK_COLUMNS = {
  Reference: '15%',
  Recipient: undefined,
  'Time window': '21%',
  Agent: '15%',
  Status: 192,
};

export const Tick = ({ label, isMixed = false, ...input }) => (
  <label className="tick">
    <input
      type="checkbox"
      aria-label={label}
      ref={box => {
        if (box) {
          box.indeterminate = isMixed;
        }
      }}
      {...input}
    />
  </label>
);

export const TaskRow = memo(({ task, href, now, isTicked, onTick }) => (
  <tr>
    <td className="tick-cell">
      <Tick
        label={`Select ${task.reference}`}
        checked={isTicked}
        onChange={() => onTick([task], !isTicked)}
      />
    </td>
    <th scope="row">
      <Link href={href} className="name-link row-link">
        <span className="clamped">{task.reference}</span>
      </Link>
      <div className="note">Created {formatShortTime(task.createdAt)}</div>
    </th>
    <td>
      <bdi className="clamped">{task.recipientName}</bdi>
      <bdi className="clamped note">{task.address}</bdi>
    </td>
    <td>
      <TimeWindow task={task} now={now} />
    </td>
    <td>
      <bdi className="clamped">{task.agentName}</bdi>
      {task.stop && <div className="note">Stop {task.stop}</div>}
    </td>
    <td>
      <div className="chips">
        <StatusChip task={task} />
        <FlagChips task={task} />
      </div>
      {task.completedAt && (
        <div className="note">{formatCompletionTime(task)}</div>
      )}
    </td>
  </tr>
));
