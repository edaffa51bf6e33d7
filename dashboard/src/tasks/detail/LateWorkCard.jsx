import { Card } from '../../widgets/Card.jsx';
import { DoneAt } from './DoneAt.jsx';
import { Notice } from '../../widgets/Notice.jsx';
import { Photos } from './Photos.jsx';

const VERBS = { start: 'started', complete: 'completed' };

export const LateWorkCard = ({ lateWork: { actions, photos } }) => (
  <Card title="Late work">
    <Notice tone="warning">
      An agent did this, but the task was cancelled, reassigned or already
      completed. It does not count as proof. Check whether the job was done.
    </Notice>
    {actions.length > 0 && (
      <ol className="rows">
        {actions.map((action, index) => (
          <li key={index}>
            <b>
              <bdi>{action.agentName}</bdi> {VERBS[action.kind]} it
            </b>
            <div className="note">
              <DoneAt {...action} />
            </div>
            <bdi className="typed">{action.note}</bdi>
          </li>
        ))}
      </ol>
    )}
    {photos.length > 0 && <Photos photos={photos} kind="Late photo" />}
  </Card>
);
