import {
  newTaskBody,
  taskFaults,
} from '../../../../contract/adminTaskSchemas.js';
import {
  EDITABLE_FIELDS,
  LOCATION_FIELDS,
} from '../../../../contract/taskStates.js';
import { toLocalInput } from '../../time.js';

const WINDOW_FIELDS = ['windowStart', 'windowEnd'];

// The form holds text, and a `pin` that remembers which address it is for.
export const valuesOf = (task = {}) => {
  const { lat, lng, ...text } = Object.fromEntries(
    EDITABLE_FIELDS.map(name => [name, task[name] ?? '']),
  );
  return {
    ...text,
    windowStart: toLocalInput(task.windowStart),
    windowEnd: toLocalInput(task.windowEnd),
    pin: lat === '' ? null : { lat, lng, address: task.address },
    pinSearch: '',
  };
};

// A pin holds for its own address only. One chosen first takes the next typed.
export const pinInForce = ({ pin, address }) =>
  pin && ['', address.trim()].includes(pin.address) ? pin : null;

const bodyOf = ({ pin, ...values }) => {
  const { lat = null, lng = null } = pinInForce({ pin, ...values }) ?? {};
  const times = WINDOW_FIELDS.map(name => [
    name,
    values[name] ? new Date(values[name]).toJSON() : null,
  ]);
  return { ...values, lat, lng, ...Object.fromEntries(times) };
};

// A react-hook-form resolver that gives the request body.
export const resolveTask = values => {
  const body = bodyOf(values);
  const { data, error } = newTaskBody.safeParse(body);
  const skipped = WINDOW_FIELDS.filter(
    name => toLocalInput(body[name]) !== values[name],
  );
  const faults = [
    // Saving now would quietly leave the task without the pin that was meant.
    ...(values.pinSearch.trim()
      ? [['pinSearch', 'Choose a pin below, or clear this box']]
      : []),
    ...Object.entries(taskFaults(body)),
    ...skipped.map(name => [name, 'The clocks go forward past this time']),
    ...(error?.issues ?? []).map(({ path, message }) => [path[0], message]),
  ];
  const errors = faults.map(([name, message]) => [
    name in values ? name : 'pinSearch',
    { message },
  ]);
  return { values: data ?? {}, errors: Object.fromEntries(errors) };
};

// Only what was changed is sent, so that two admins can edit different fields.
// The address and its pin go together: neither may be paired with someone
// else's edit of the other.
export const changesSince = (task, body) => {
  const before = resolveTask(valuesOf(task)).values;
  const changed = EDITABLE_FIELDS.filter(name => before[name] !== body[name]);
  const hasMoved = changed.some(name => LOCATION_FIELDS.includes(name));
  return Object.fromEntries(
    [...changed, ...(hasMoved ? LOCATION_FIELDS : [])].map(name => [
      name,
      body[name],
    ]),
  );
};
