import { WINDOW_FIELDS } from '../../contract/taskStates.js';
import { datedAction, fromIso, MINUTE } from '../times.js';
import { changedFieldsOf } from './views.js';

// A step is dated late by as long as its request was on the way.
const LONGEST_TRANSIT = MINUTE;

const isStart = event => event.kind === 'started';
const isMove = event =>
  changedFieldsOf(event).some(field => WINDOW_FIELDS.includes(field));

const wasMadeBefore = (event, { at, timeIsApproximate }, body) => {
  // With no time to trust, an agent's steps count in the order they arrive.
  if (timeIsApproximate || event.timeIsApproximate) {
    return event.actor === 'admin' && event.version > body.baseVersion;
  }
  const isClose = at <= event.at && event.at - at < LONGEST_TRANSIT;
  if (!isClose || event.phoneTime === null || !body.occurredAt) {
    return at < event.at;
  }
  // A Start that was slow to arrive can be dated after the tap that followed
  // it. The phone's own clock tells which came first, unless it was changed
  // between the two, which shows as a gap that no transit explains.
  const gap = event.phoneTime - fromIso(body.occurredAt);
  return gap > 0 && gap < event.at - at + LONGEST_TRANSIT;
};

// The task's latest Start and move, each only if the step was made before it.
export const eventsAfterStep = (task, body, now) => {
  const dated = datedAction(body, now, task.createdAt);
  const [start, move] = [isStart, isMove].map(isWanted => {
    const event = task.events.findLast(isWanted);
    return event && wasMadeBefore(event, dated, body) ? event : null;
  });
  return { start, move };
};

// A step that follows on from the agent's previous one is never dated before it.
export const dateStep = (task, { agent, body, now }, { followsOn }) => {
  const previous = followsOn
    ? task.events.findLast(
        ({ actor, actorId, kind }) =>
          actor === 'agent' && actorId === agent.id && kind !== 'completed',
      )
    : null;
  return datedAction(body, now, previous?.at ?? task.createdAt);
};
