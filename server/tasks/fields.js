import { taskFaults } from '../../contract/adminTaskSchemas.js';
import { EDITABLE_FIELDS, WINDOW_FIELDS } from '../../contract/taskStates.js';
import { invalid } from '../http/errors.js';
import { fromIso } from '../times.js';
import { taskFieldsView } from './views.js';

// The editable fields that a request holds, as they are stored.
export const fieldsSent = body =>
  Object.fromEntries(
    EDITABLE_FIELDS.filter(field => body[field] !== undefined).map(field => [
      field,
      WINDOW_FIELDS.includes(field) ? fromIso(body[field]) : body[field],
    ]),
  );

export const refuseFaults = task => {
  const faults = taskFaults(taskFieldsView(task));
  if (Object.keys(faults).length > 0) {
    throw invalid(faults);
  }
};
