import { wordingOf } from './wording.js';

const TASKS = {
  open: { reference: 'A-1', status: 'assigned' },
  reported: { reference: 'A-1', status: 'assigned', reportedDone: true },
  cancelled: { reference: 'A-1', status: 'cancelled' },
  completed: { reference: 'A-1', status: 'completed' },
  lost: { reference: 'A-1', reassigned: true },
};

test.each([
  ['reassigned', 'open', [], 'New task: A-1'],
  ['reassigned', 'lost', [], 'Task reassigned: A-1'],
  ['edited', 'open', ['lat', 'lng'], 'Destination changed: A-1'],
  ['edited', 'open', ['remarks'], 'Task updated: A-1'],
  ['edited', 'reported', ['reportedDone'], 'Reported done: A-1'],
  ['edited', 'reported', ['remarks'], 'Task updated: A-1'],
  ['assigned', 'cancelled', [], undefined],
  ['assigned', 'lost', [], undefined],
  ['edited', 'completed', ['address'], undefined],
  ['cancelled', 'lost', [], undefined],
])(
  '%s, for a task now %s (%j), is told as %s',
  (kind, state, changedFields, title) => {
    const event = { kind, actor: 'admin', task: TASKS[state], changedFields };
    expect(wordingOf(event, { destinationChanged: 'recipient' })?.title).toBe(
      title,
    );
  },
);

test('on the way to the sender, only the sender’s address is a new destination', () => {
  const task = { ...TASKS.open, senderAddress: '2 Dock Road' };
  const wordingFor = field =>
    wordingOf(
      { kind: 'edited', actor: 'admin', task, changedFields: [field] },
      { destinationChanged: 'sender' },
    );
  expect(wordingFor('senderAddress')).toEqual({
    title: 'Destination changed: A-1',
    body: 'Navigate again. Now: 2 Dock Road',
  });
  expect(wordingFor('address').title).toBe('Task updated: A-1');
});
