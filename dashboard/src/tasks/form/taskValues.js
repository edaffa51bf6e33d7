import {
  newTaskBody,
  taskFaults,
} from '../../../../contract/adminTaskSchemas.js';
import {
  EDITABLE_FIELDS,
  LOCATION_FIELDS,
  WINDOW_FIELDS,
} from '../../../../contract/taskStates.js';
import { toLocalInput } from '../../time.js';
import { windowFaults, windowOf, windowValuesOf } from './windowValues.js';

const TEXT_FIELDS = EDITABLE_FIELDS.filter(
  name => ![...LOCATION_FIELDS, ...WINDOW_FIELDS].includes(name),
);

// The parts of a task that change as one: their fields, and the form's inputs
// for them. Half of a part is never paired with another admin's other half.
const PARTS = [
  { fields: LOCATION_FIELDS, inputs: ['address', 'pin'] },
  { fields: WINDOW_FIELDS, inputs: ['day', 'from', 'until', 'lastDay'] },
  ...TEXT_FIELDS.map(name => ({ fields: [name], inputs: [name] })),
];
const INPUT_OF_FIELD = {
  lat: 'pinSearch',
  lng: 'pinSearch',
  windowStart: 'from',
  windowEnd: 'until',
};

// The form holds text, and a `pin` that remembers which address it is for.
export const inputsOf = ({ address = '', lat = null, lng, ...task }) => ({
  ...Object.fromEntries(TEXT_FIELDS.map(name => [name, task[name] ?? ''])),
  ...windowValuesOf(task),
  address,
  pin: lat === null ? null : { lat, lng, address },
});

// `untouched` is what the inputs would hold had the admin typed nothing.
export const valuesOf = task => ({
  ...inputsOf(task),
  untouched: inputsOf(task),
  pinSearch: '',
});

const isTouched = (values, { inputs }) =>
  inputs.some(
    name =>
      JSON.stringify(values[name]) !== JSON.stringify(values.untouched[name]),
  );

export const hasTyping = values => PARTS.some(part => isTouched(values, part));

// The values that bring the form up to date with a changed task, as
// [name, value]. What the admin has typed stays.
export const updatesFor = (values, task) => {
  const latest = inputsOf(task);
  return PARTS.filter(part => !isTouched(values, part))
    .flatMap(part => part.inputs)
    .map(name => [name, latest[name]])
    .concat([['untouched', latest]]);
};

// A pin holds for its own address only. One chosen first takes the next typed.
export const pinInForce = ({ pin, address }) =>
  pin && ['', address.trim()].includes(pin.address) ? pin : null;

const bodyOf = values => {
  const { lat = null, lng = null } = pinInForce(values) ?? {};
  // A faulty day gives no window, so that its times show no fault of their own.
  const { day, lastDay } = windowFaults(values);
  return { ...values, lat, lng, ...windowOf(day || lastDay ? {} : values) };
};

// A react-hook-form resolver that gives the request body.
export const resolveTask = values => {
  const body = bodyOf(values);
  const { data, error } = newTaskBody.safeParse(body);
  const faults = [
    // Saving now would quietly leave the task without the pin that was meant.
    [
      'pinSearch',
      values.pinSearch.trim() && 'Choose a pin below, or clear this box',
    ],
    ...Object.entries(taskFaults(body)),
    ...Object.entries(windowFaults(values)),
    ...(error?.issues ?? []).map(({ path, message }) => [path[0], message]),
  ];
  const errors = faults
    .filter(([, message]) => message)
    .map(([name, message]) => [INPUT_OF_FIELD[name] ?? name, { message }]);
  return { values: data ?? {}, errors: Object.fromEntries(errors) };
};

// The form shows times to the minute, so finer ones are no difference.
const differs = (name, task, body) =>
  WINDOW_FIELDS.includes(name)
    ? toLocalInput(task[name]) !== toLocalInput(body[name])
    : task[name] !== body[name];

// The fields of each part in which the body differs from the task. A blank
// reference asks for no particular one.
export const changesTo = (task, { reference, ...rest }) => {
  const body = { ...rest, reference: reference ?? task.reference };
  return Object.fromEntries(
    PARTS.map(part => part.fields)
      .filter(fields => fields.some(name => differs(name, task, body)))
      .flat()
      .map(name => [name, (differs(name, task, body) ? body : task)[name]]),
  );
};
