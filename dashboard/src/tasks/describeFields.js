import { formatPin } from '../../../contract/navigationLinks.js';
import { FIELD_LABELS, labelsOfFields } from '../../../contract/taskStates.js';
import { formatWindow } from '../time.js';

const describePin = task => (task.lat === null ? null : formatPin(task));
const FORMATS = {
  lat: describePin,
  lng: describePin,
  windowStart: formatWindow,
  windowEnd: formatWindow,
};

// The task's values for these fields, as [label, text], one for each label.
export const describeFields = (task, fields) =>
  labelsOfFields(fields).map(label => {
    const field = fields.find(name => FIELD_LABELS[name] === label);
    const value = field in FORMATS ? FORMATS[field](task) : task[field];
    return [label, value ?? 'empty'];
  });

// The task as it stood just before its event at `index`.
export const taskBefore = (task, index) =>
  task.events
    .slice(index)
    .reduceRight((later, event) => ({ ...later, ...event.previous }), task);
