import { CircleAlert, CircleMinus, CirclePlus, Copy } from 'lucide-react';
import { PIN_SOURCE_LABELS } from '../../../contract/importFields.js';
import { formatWindow, isPast } from '../time.js';
import { Chip } from '../widgets/Chip.jsx';

export const OUTCOMES = {
  new: { label: 'New', tone: 'success', icon: CirclePlus, ink: 'warning-text' },
  duplicate: { label: 'Duplicate', tone: 'warning', icon: Copy },
  skipped: { label: 'Skipped', tone: 'neutral', icon: CircleMinus },
  invalid: {
    label: 'Invalid',
    tone: 'danger',
    icon: CircleAlert,
    ink: 'danger-text',
  },
};
export const ROW_COLUMNS = {
  Row: 140,
  Recipient: '22%',
  Address: undefined,
  'When and who': '24%',
};

const Note = ({ label, parts }) =>
  parts.some(Boolean) && (
    <div className="note clamped">
      {label}
      <bdi>{parts.filter(Boolean).join(' · ')}</bdi>
    </div>
  );

export const PreviewRow = ({ row, isTicked, onTick }) => {
  const { line, outcome, task, message, pinSource, agentName } = row;
  const { label, ink, ...chip } = OUTCOMES[outcome];
  const canImport = ['new', 'duplicate'].includes(outcome);
  return (
    <tr>
      <th scope="row">
        <Chip {...chip}>{label}</Chip>
        <div className="note">Line {line}</div>
      </th>
      <td>
        <bdi className="clamped">{task.recipientName}</bdi>
        <Note parts={[task.reference, task.recipientPhone]} />
      </td>
      <td>
        <bdi className="clamped">{task.address}</bdi>
        {canImport && (
          <Note parts={[PIN_SOURCE_LABELS[pinSource] ?? 'No pin']} />
        )}
        <Note label="Remarks: " parts={[task.remarks]} />
        <Note
          label="Sender: "
          parts={[task.senderName, task.senderAddress, task.senderPhone]}
        />
        {message && <div className={`row-message ${ink ?? ''}`}>{message}</div>}
        {outcome === 'duplicate' && (
          <label className="import-anyway">
            <input
              type="checkbox"
              checked={isTicked}
              onChange={({ target }) => onTick(line, target.checked)}
            />
            Import anyway
          </label>
        )}
      </td>
      <td>
        {canImport && (
          <>
            {formatWindow(task)}{' '}
            {isPast(task) && (
              <span className="overdue danger-text">Already past</span>
            )}
            <Note parts={[agentName ?? 'Unassigned']} />
          </>
        )}
      </td>
    </tr>
  );
};
