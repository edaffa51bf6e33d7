import { formatPin } from '../../../../contract/navigationLinks.js';
import { LOCATION_FIELDS } from '../../../../contract/taskStates.js';
import { Notice } from '../../widgets/Notice.jsx';
import { CallAgent } from '../CallAgent.jsx';
import { taskBefore } from '../describeFields.js';
import { isAwaitingPhone } from '../TaskChips.jsx';

const movesTask = ({ kind, changedFields }) =>
  kind === 'edited' &&
  changedFields.some(field => LOCATION_FIELDS.includes(field));

// Newest first. The agent may have gone to any of them.
const formerPlaces = task =>
  task.events
    .flatMap((event, index) =>
      movesTask(event) ? [taskBefore(task, index)] : [],
    )
    .reverse();

const FormerPlace = ({ place }) => (
  <div className="typed">
    <b>Old address:</b> <bdi>{place.address}</bdi>
    {place.lat !== null && ` (pin ${formatPin(place)})`}
  </div>
);

export const TaskWarnings = ({ task }) => (
  <>
    {task.staleLocation && (
      <Notice tone="warning" title="May have been delivered to the old address">
        The agent completed this task before your correction reached their
        phone.
        {formerPlaces(task).map((place, index) => (
          <FormerPlace key={index} place={place} />
        ))}
      </Notice>
    )}
    {isAwaitingPhone(task) && (
      <Notice tone="warning" title="Not on the phone yet">
        The agent’s phone has not confirmed the latest change. It gets it when
        the app is next open with signal. <CallAgent {...task} />
      </Notice>
    )}
    {task.stillOnPhoneOf.map(({ agentId, agentName }) => (
      <Notice
        key={agentId}
        tone="warning"
        title={`${agentName} may still be on the way`}
      >
        Their phone has not confirmed that this task was taken from them.{' '}
        <CallAgent agentId={agentId} agentName={agentName} />
      </Notice>
    ))}
  </>
);
