import './history.css';
import { Card } from '../../widgets/Card.jsx';
import { DoneAt } from './DoneAt.jsx';
import { describeFields, taskBefore } from '../describeFields.js';

const titleOf = ({ kind }) => kind[0].toUpperCase() + kind.slice(1);

export const HistoryCard = ({ task }) => (
  <Card title="History">
    <ol className="history">
      {task.events.map((event, index) => (
        <li key={event.id}>
          <b>{titleOf(event)}</b> by <bdi>{event.actorName ?? event.actor}</bdi>
          <div className="note">
            <DoneAt {...event} />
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
