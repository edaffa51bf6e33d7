import { waitsForOffice } from '../../contract/taskOrder.js';
import { LOCATION_FIELDS, WINDOW_FIELDS } from '../../contract/taskStates.js';
import { addDays, dayOf, daysBetween, wholeDayWindow } from '../days.js';
import { repin, withdrawPin } from '../geocode/pinned.js';
import { toIso } from '../times.js';
import {
  changeTask,
  differences,
  publishProof,
  setColumns,
} from './changes.js';
import { fieldsSent, refuseFaults } from './fields.js';
import {
  refuseIfFieldsChanged,
  refuseIfFinished,
  refuseIfReportedSince,
} from './refusals.js';
import { searchTextOf } from './searchText.js';

const RESCHEDULED = { stop: null, hasOpenProblem: false };

export const editTask = async (trx, task, body, context) => {
  refuseIfFinished(task);
  const sent = fieldsSent(body);
  // A task always has a reference, so a blank one leaves it as it is.
  sent.reference ??= task.reference;
  const changed = Object.keys(differences(task, sent));
  await refuseIfFieldsChanged(trx, task, changed, body.baseVersion);
  if (changed.length === 0) {
    return;
  }

  const changesAny = fields => fields.some(field => changed.includes(field));
  const fields = {
    // The old pin belongs to the old address.
    ...(changesAny(['address']) && { lat: null, lng: null }),
    ...sent,
    ...(changesAny(WINDOW_FIELDS) && RESCHEDULED),
  };
  const edited = { ...task, ...fields };
  refuseFaults(edited);

  const columns = { searchText: searchTextOf(edited) };
  if (changesAny(LOCATION_FIELDS)) {
    columns.locationVersion = task.version + 1;
  }
  const before = { ...task };
  await changeTask(trx, task, { kind: 'edited', fields, columns, ...context });
  await repin(trx, task, before);
};

const windowOn = (task, { date, timeZone }) => {
  const firstEnd = task.windowStart ?? task.windowEnd;
  if (firstEnd === null) {
    return wholeDayWindow(date, timeZone);
  }
  const days = daysBetween(dayOf(firstEnd, timeZone), date);
  const moved = time => (time === null ? null : addDays(time, days, timeZone));
  const [start, end] = [task.windowStart, task.windowEnd].map(moved);
  // A start in the hour that the clocks skip moves on, and may pass the end.
  const isReversed = start !== null && end !== null && start >= end;
  return {
    windowStart: start,
    windowEnd: isReversed ? start + task.windowEnd - task.windowStart : end,
  };
};

export const moveTask = async (trx, task, body, context) => {
  await refuseIfReportedSince(trx, task, body.baseVersion);
  const { windowStart, windowEnd } = windowOn(task, body);
  const edit = {
    baseVersion: body.baseVersion,
    windowStart: toIso(windowStart),
    windowEnd: toIso(windowEnd),
  };
  await editTask(trx, task, edit, context);
  // A move to the day that it already has means "try again after the others".
  if (task.hasOpenProblem) {
    await changeTask(trx, task, {
      kind: 'edited',
      fields: RESCHEDULED,
      ...context,
    });
  }
};

export const cancelTask = async (trx, task, body, context) => {
  refuseIfFinished(task);
  await changeTask(trx, task, {
    kind: 'cancelled',
    fields: { status: 'cancelled', hasOpenProblem: false, reportedDone: false },
    columns: { cancelledAt: context.now, cancellationToCheck: 1 },
    ...context,
  });
  await withdrawPin(trx, task);
};

export const markChecked = async (trx, task, body, context) => {
  await refuseIfReportedSince(trx, task, body.baseVersion);
  // The agent's phone must hear when a task no longer waits for the office.
  if (waitsForOffice(task)) {
    const fields = { hasOpenProblem: false, reportedDone: false };
    await changeTask(trx, task, { kind: 'edited', fields, ...context });
  }
  await setColumns(trx, task, {
    lateWorkToCheck: 0,
    locationToCheck: 0,
    cancellationToCheck: 0,
  });
  publishProof(trx, task);
};
