import { randomUUID } from 'node:crypto';
import { taskFaults } from '../../contract/adminTaskSchemas.js';
import {
  EDITABLE_FIELDS,
  labelsOfFields,
  LOCATION_FIELDS,
} from '../../contract/taskStates.js';
import {
  claimIdempotencyKey,
  taskIdOfKey,
} from '../database/idempotencyKeys.js';
import { inserter, prepared } from '../database/prepared.js';
import { rememberPin } from '../geocode/pinned.js';
import { ApiError, invalid } from '../http/errors.js';
import { fromIso } from '../times.js';
import { prepareHandover } from './assignment.js';
import { byAdmin, changeTask, differences, recordEvent } from './changes.js';
import { findTask, updateTask } from './rows.js';
import { searchTextOf } from './searchText.js';
import { ACTIVE } from '../database/taskStages.js';
import { eventView, adminView, taskFieldsView } from './views.js';

const FIRST_REFERENCE = 1000;
const TIME_FIELDS = ['windowStart', 'windowEnd'];
const BLANK_FIELDS = Object.fromEntries(EDITABLE_FIELDS.map(f => [f, null]));

const insertTask = inserter('tasks');
const raisedTaskCounts = prepared((db, $) =>
  db
    .updateTable('companies')
    .set(eb => ({ taskCount: eb('taskCount', '+', eb.lit(1)) }))
    .where('id', '=', $.companyId)
    .returning('taskCount'),
);

// The editable fields that a request holds, as they are stored.
const fieldsSent = body =>
  Object.fromEntries(
    EDITABLE_FIELDS.filter(field => body[field] !== undefined).map(field => [
      field,
      TIME_FIELDS.includes(field) ? fromIso(body[field]) : body[field],
    ]),
  );

const refuseFaults = task => {
  const faults = taskFaults(taskFieldsView(task));
  if (Object.keys(faults).length > 0) {
    throw invalid(faults);
  }
};

export const createTask = async (trx, { admin, body, key }, now) => {
  const { companyId } = admin;
  const id = randomUUID();
  const keyed = { ownerId: companyId, key, taskId: id };
  if (key && !(await claimIdempotencyKey(trx, keyed))) {
    return findTask(trx, { id: await taskIdOfKey(trx, keyed), companyId });
  }

  const [{ taskCount: number }] = await raisedTaskCounts(trx, { companyId });
  const row = {
    id,
    companyId,
    number,
    ...BLANK_FIELDS,
    ...fieldsSent(body),
    reference: body.reference ?? `T-${FIRST_REFERENCE + number}`,
    agentId: body.agentId ?? null,
    status: 'assigned',
    stage: ACTIVE,
    version: 1,
    createdAt: now,
    updatedAt: now,
    startedAt: null,
    completedAt: null,
    completionNote: null,
    adminChangeSeq: 0,
  };
  refuseFaults(row);
  await prepareHandover(trx, { companyId }, body);
  await insertTask(trx, { ...row, searchText: searchTextOf(row) });

  const task = { ...row, events: [], photos: [] };
  const by = byAdmin(admin);
  await recordEvent(trx, task, { kind: 'created', by, now, tell: [] });
  if (task.agentId) {
    task.adminChangeSeq = await recordEvent(trx, task, {
      kind: 'assigned',
      previous: { agentId: null },
      by,
      now,
      tell: [task.agentId],
    });
    await updateTask(trx, { id, adminChangeSeq: task.adminChangeSeq });
  }
  await rememberPin(trx, companyId, task);
  return task;
};

const refuseIfStale = async (trx, task, fields, baseVersion) => {
  const changedSince = task.events
    .filter(event => event.version > baseVersion)
    .flatMap(event => eventView(event).changedFields);
  const clashing = Object.keys(fields).filter(f => changedSince.includes(f));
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

export const editTask = async (trx, task, body, { by, now }) => {
  const sent = fieldsSent(body);
  // A task always has a reference, so a blank one leaves it as it is.
  sent.reference ??= task.reference;
  await refuseIfStale(trx, task, differences(task, sent), body.baseVersion);

  // The old pin belongs to the old address.
  const hasMoved = 'address' in differences(task, sent);
  const fields = differences(task, {
    ...(hasMoved && { lat: null, lng: null }),
    ...sent,
  });
  if (Object.keys(fields).length === 0) {
    return;
  }
  const edited = { ...task, ...fields };
  refuseFaults(edited);

  const columns = { searchText: searchTextOf(edited) };
  if (LOCATION_FIELDS.some(field => field in fields)) {
    columns.locationVersion = task.version + 1;
  }
  const before = { ...task };
  await changeTask(trx, task, { kind: 'edited', fields, columns, by, now });
  await rememberPin(trx, task.companyId, task, before);
};

export const cancelTask = (trx, task, body, { by, now }) =>
  changeTask(trx, task, {
    kind: 'cancelled',
    fields: { status: 'cancelled' },
    by,
    now,
  });
