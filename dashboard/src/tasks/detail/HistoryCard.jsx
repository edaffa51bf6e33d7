import './history.css';
import { stepOfEvent } from '../../../../contract/taskSteps.js';
import { useAgent } from '../../api/agents.js';
import { Card } from '../../widgets/Card.jsx';
import { describeFields, taskBefore } from '../describeFields.js';
import { DoneAt } from '../work/DoneAt.jsx';

const AgentName = ({ id }) => <bdi>{useAgent(id).data?.name}</bdi>;

// An edit that changes none of the admin's fields sets or clears a mark.
const labelOf = (event, edits) => {
  const { kind, previous } = event;
  if (kind === 'edited' && edits.length === 0) {
    return previous.reportedDone === false ? 'Reported done' : 'Checked';
  }
  return (
    stepOfEvent(event)?.eventLabel ?? kind[0].toUpperCase() + kind.slice(1)
  );
};

const Handover = ({ label, agentId }) =>
  agentId ? (
    <>
      {label} to <AgentName id={agentId} />
    </>
  ) : (
    'Unassigned'
  );

const HistoryItem = ({ task, index }) => {
  const event = task.events[index];
  const edits = describeFields(taskBefore(task, index), event.changedFields);
  const label = labelOf(event, edits);
  return (
    <li>
      <b>
        {'agentId' in event.previous ? (
          <Handover
            label={label}
            agentId={taskBefore(task, index + 1).agentId}
          />
        ) : (
          label
        )}
      </b>
      <div className="note">
        <DoneAt {...event} /> · <bdi>{event.actorName}</bdi>
      </div>
      {edits.map(([field, value]) => (
        <div key={field} className="note typed">
          {field} was: <bdi>{value}</bdi>
        </div>
      ))}
    </li>
  );
};

export const HistoryCard = ({ task }) => (
  <Card title="History">
    <ol className="history">
      {task.events.map((event, index) => (
        <HistoryItem key={event.id} task={task} index={index} />
      ))}
    </ol>
  </Card>
);
