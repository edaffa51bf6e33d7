// What each row of the table must keep to, including one that is added later.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EVENT_KINDS, isActive, TASK_STATUSES } from './taskStates.js';
import { stepOfEvent, TASK_STEPS } from './taskSteps.js';

const OPEN_TASKS = TASK_STATUSES.map(status => ({
  status,
  photos: [{ id: 'proof' }],
})).filter(isActive);

for (const step of Object.values(TASK_STEPS)) {
  test(`${step.kind} can be told from its event, which older apps can read`, () => {
    const { event: kind, eventField } = step;
    const event = { actor: 'agent', kind, changedFields: [eventField] };
    assert.ok(EVENT_KINDS.includes(kind));
    assert.equal(stepOfEvent(event), step);
  });

  test(`${step.kind} refuses each open task that it does not apply to`, () => {
    const letThrough = OPEN_TASKS.filter(
      task => ![...step.from, step.to].includes(task.status),
    ).filter(task => !step.refusal(task));
    assert.deepEqual(letThrough, []);
  });
}
