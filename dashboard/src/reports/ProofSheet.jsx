import { labelOfProblem } from '../../../contract/taskStates.js';
import { useAdmin } from '../api/account.js';
import { formatCompletionTime, formatWorkTime } from '../tasks/work/DoneAt.jsx';
import { captionsOf } from '../tasks/work/PhotoViewer.jsx';
import { timeZone } from '../time.js';
import { Fact, Facts } from '../widgets/Facts.jsx';

const fullTime = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'long',
  year: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  timeZoneName: 'short',
});
const formatFullTime = time => fullTime.format(new Date(time));

const WholePhotos = ({ photos, kind }) => (
  <div className="whole-photos">
    {photos.map((photo, index) => (
      <figure key={photo.id}>
        <img src={photo.storageUrl} alt={`${kind} ${index + 1}`} />
        <figcaption className="note">
          {captionsOf(photo, formatFullTime).join(' · ')}
        </figcaption>
      </figure>
    ))}
  </div>
);

// For people outside the company, so it has no history and no login IDs.
export const ProofSheet = ({ task }) => {
  const { companyName, companyPhone } = useAdmin().data;
  return (
    <article className="card proof" aria-label="Proof of delivery">
      <header>
        <h2>Proof of delivery</h2>
        <div>
          <b>
            <bdi>{companyName}</bdi>
          </b>
          <div className="note">{companyPhone}</div>
        </div>
      </header>
      <Facts>
        <Fact label="Reference">{task.reference}</Fact>
        <Fact label="Sender">{task.senderName}</Fact>
        <Fact label="Recipient">{task.recipientName}</Fact>
        <Fact label="Address">
          <bdi>{task.address}</bdi>
          {task.staleLocation && (
            <div className="note">
              The address or pin was changed, and the agent’s phone did not have
              the change at delivery.
            </div>
          )}
        </Fact>
        <Fact label="Completed">
          {formatCompletionTime(task, formatFullTime)}
          <div className="note">Time zone: {timeZone}</div>
        </Fact>
        <Fact label="Agent">{task.agentName}</Fact>
        <Fact label="Note">{task.completionNote}</Fact>
      </Facts>
      <WholePhotos photos={task.photos} kind="Proof photo" />
      {task.problems.map(problem => (
        <section key={problem.id}>
          <Facts>
            <Fact label="Problem">
              {labelOfProblem(problem)}
              <div className="note">
                {formatWorkTime(problem, formatFullTime)} ·{' '}
                <bdi>{problem.agentName}</bdi>
              </div>
              <bdi>{problem.note}</bdi>
            </Fact>
          </Facts>
          <WholePhotos photos={problem.photos} kind="Problem photo" />
        </section>
      ))}
    </article>
  );
};
