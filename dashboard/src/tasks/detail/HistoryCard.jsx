import './history.css';
import { useAgent } from '../../api/agents.js';
import { Card } from '../../widgets/Card.jsx';
import { DoneAt } from './DoneAt.jsx';
import { describeFields, taskBefore } from '../describeFields.js';

const AgentName = ({ id }) => <bdi>{useAgent(id).data?.name}</bdi>;

const EventTitle = ({ event: { kind, previous }, agentId }) => {
  const isHandover = 'agentId' in previous;
  if (isHandover && !agentId) {
    return <b>Unassigned</b>;
  }
  return (
    <b>
      {kind[0].toUpperCase() + kind.slice(1)}
      {isHandover && (
        <>
          {' '}
          to <AgentName id={agentId} />
        </>
      )}
    </b>
  );
};

export const HistoryCard = ({ task }) => (
  <Card title="History">
    <ol className="history">
      {task.events.map((event, index) => (
        <li key={event.id}>
          <EventTitle
            event={event}
            agentId={taskBefore(task, index + 1).agentId}
          />
          <div className="note">
            <DoneAt {...event} /> · <bdi>{event.actorName}</bdi>
          </div>
          {event.kind === 'edited' &&
            describeFields(taskBefore(task, index), event.changedFields).map(
              ([label, value]) => (
                <div key={label} className="note typed">
                  {label} was: <bdi>{value}</bdi>
                </div>
              ),
            )}
        </li>
      ))}
    </ol>
  </Card>
);
