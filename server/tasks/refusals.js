// Why an admin's change to a task may not go ahead.
import {
  isFinished,
  labelsOfFields,
  LOCATION_FIELDS,
  STATUS_LABELS,
  WINDOW_FIELDS,
} from '../../contract/taskStates.js';
import { waitsForOffice } from '../../contract/taskOrder.js';
import { ApiError } from '../http/errors.js';
import { taskClosed } from './agentAccess.js';
import { adminView, changedFieldsOf } from './views.js';

// Half of one of these from each of two admins would be right for neither.
const LINKED_FIELDS = [WINDOW_FIELDS, LOCATION_FIELDS];

export const refuseIfFinished = task => {
  if (isFinished(task)) {
    throw taskClosed(task);
  }
};

// Without a `baseVersion`, nothing counts as changed since.
const latestChange = (task, fields, baseVersion) =>
  task.events.findLast(
    event =>
      event.version > (baseVersion ?? task.version) &&
      changedFieldsOf(event).some(field => fields.includes(field)),
  );

export const refuseIfFieldsChanged = async (trx, task, fields, baseVersion) => {
  const clashing = fields.filter(field =>
    latestChange(
      task,
      LINKED_FIELDS.find(linked => linked.includes(field)) ?? [field],
      baseVersion,
    ),
  );
  if (clashing.length > 0) {
    const fault = 'Changed by someone else since you opened this task';
    throw new ApiError(
      'stale_edit',
      `${labelsOfFields(clashing).join(', ')}: ${fault.toLowerCase()}`,
      {
        fields: Object.fromEntries(clashing.map(field => [field, fault])),
        task: await adminView(trx, task),
      },
    );
  }
};

const describeState = ({ status, agentName, hasOpenProblem }) => {
  if (status !== 'assigned') {
    return STATUS_LABELS[status].toLowerCase();
  }
  if (hasOpenProblem) {
    return 'waiting with a problem';
  }
  return agentName ? `assigned to ${agentName}` : 'unassigned';
};

export const refuseIfHolderOrStatusChanged = async (trx, task, baseVersion) => {
  const change = latestChange(task, ['agentId', 'status'], baseVersion);
  if (change) {
    const view = await adminView(trx, task);
    throw new ApiError(
      'stale_edit',
      `${change.actorName} changed this task since you opened it. It is now ${describeState(view)}`,
      { task: view },
    );
  }
};

// A stale page must not dismiss a report that nobody has seen.
export const refuseIfReportedSince = async (trx, task, baseVersion) => {
  const report = latestChange(task, ['problems', 'reportedDone'], baseVersion);
  if (report && waitsForOffice(task)) {
    throw new ApiError(
      'stale_edit',
      `${report.actorName} reported on this task since you opened it`,
      { task: await adminView(trx, task) },
    );
  }
};
