import { newTaskBody, taskFaults } from '../../contract/adminTaskSchemas.js';
import { COLUMN_LABELS, NEEDED_FIELDS } from '../../contract/importFields.js';
import { LIMITS } from '../../contract/limits.js';
import {
  joinAddress,
  quoted,
  withoutNumberFormat,
} from '../spreadsheets/cells.js';
import { mendPhone, mendPostcode, withoutExponent } from './lostDigits.js';
import { textOf } from './orders.js';
import { readRowPin } from './pins.js';
import { RowFault } from './RowFault.js';
import { readWindow, TIME_FIELDS } from './windows.js';

const FORMULA_ERROR =
  /^#(?:N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|ERROR!|#{3,})$/;

const orElse = (cells, others) => (cells.length > 0 ? cells : others);

// 1,001 and 1001.0 are a spreadsheet's doing. 24.001 may be the firm's own.
const readReference = cells =>
  withoutExponent(textOf(cells), 'reference').replace(
    /^(\d{1,3}(?:,\d{3})+|\d{3,})(?:\.00?)?$/,
    (_, number) => number.replaceAll(',', ''),
  );

const readPhones = (cells, context) =>
  cells.map(({ text }) => mendPhone(text, context)).join(' / ');

const readAddressCells = (cells, { country, warn }) => {
  const ownCountry = cells.find(({ kind }) => kind === 'country')?.text;
  const parts = [];
  cells.forEach(({ text, kind }, at) => {
    const part =
      kind === 'postcode'
        ? mendPostcode(text, { country: ownCountry ?? country, warn })
        : text;
    const followsHouse = kind === 'street' && cells[at - 1]?.kind === 'house';
    parts.push(followsHouse ? `${parts.pop()} ${part}` : part);
  });
  // Shops fill in the country even for an order that is collected.
  const isPlace = cells.some(
    ({ kind }) => !['region', 'country'].includes(kind),
  );
  return isPlace ? joinAddress(parts) : '';
};

const readTimes = (fields, context) =>
  readWindow(
    Object.fromEntries(
      TIME_FIELDS.map(field => [field, textOf(fields[field])]),
    ),
    { ...context, timeZone: context.zoneOf(textOf(fields.timeZone)) },
  );

const readStop = cells => {
  const text = withoutNumberFormat(textOf(cells));
  if (/\D/.test(text)) {
    throw new RowFault(`The stop ${quoted(text)} is not a whole number.`);
  }
  return text;
};

const formulaFaults = fields =>
  Object.entries(fields).flatMap(([field, cells]) =>
    cells
      .filter(({ text }) => FORMULA_ERROR.test(text))
      .map(
        ({ text }) =>
          `${COLUMN_LABELS[field]} is the spreadsheet error ${quoted(text)}.`,
      ),
  );

const ruleFaults = (task, columns) => {
  const issues = newTaskBody.safeParse(task).error?.issues ?? [];
  const faults = {
    ...taskFaults(task),
    ...Object.fromEntries(
      issues.map(({ path, message }) => [path[0], message]),
    ),
  };
  return Object.entries(faults).map(([field, message]) => {
    const label = COLUMN_LABELS[field];
    if (!NEEDED_FIELDS.includes(field) || task[field]) {
      return `${label}: ${message}.`;
    }
    return columns[field]
      ? `It has no ${label.toLowerCase()}.`
      : `No column is chosen for the ${label.toLowerCase()}.`;
  });
};

const judge = ({ fault, closedAs }, faults, warnings) => {
  if (closedAs && !fault) {
    return {
      outcome: 'skipped',
      message: `The file says that this order is ${closedAs}.`,
    };
  }
  // Once cells are out of place, their other faults would only mislead.
  return fault || faults.length > 0
    ? { outcome: 'invalid', message: fault ?? faults.join(' ') }
    : { outcome: 'new', message: warnings.join(' ') || null };
};

/**
 * Reads an order as the task that it would make, and names all of its faults.
 * Gives { line, outcome, task, message, pinSource, agent, stop, hasOwnDay }.
 */
export const readOrderRow = (order, settings) => {
  const { line, fields } = order;
  const faults = formulaFaults(fields);
  const warnings = [];
  const context = { ...settings, warn: warning => warnings.push(warning) };
  const read = (reader, cells) => {
    try {
      return reader(cells, context) || null;
    } catch (error) {
      if (!(error instanceof RowFault)) {
        throw error;
      }
      faults.push(error.message);
      return null;
    }
  };

  const pin = read(readRowPin, fields);
  const times = read(readTimes, fields);
  const driver = textOf(fields.agent).slice(0, LIMITS.loginId);
  const agent = read(settings.agents.of, driver);
  const stop = read(readStop, fields.stop);
  const task = {
    reference: read(readReference, fields.reference),
    senderName: textOf(fields.senderName) || null,
    senderPhone: read(readPhones, fields.senderPhone),
    senderAddress: read(readAddressCells, fields.senderAddress),
    recipientName:
      textOf(orElse(fields.recipientName, fields.fallbackName)) || null,
    recipientPhone: read(
      readPhones,
      orElse(fields.recipientPhone, fields.fallbackPhone),
    ),
    address: read(readAddressCells, fields.address),
    lat: pin?.lat ?? null,
    lng: pin?.lng ?? null,
    remarks: textOf(fields.remarks, '\n') || null,
    windowStart: times?.windowStart ?? null,
    windowEnd: times?.windowEnd ?? null,
    agentId: agent?.id ?? null,
  };
  faults.push(...ruleFaults(task, settings.columns));
  return {
    line,
    ...judge(order, faults, warnings),
    task,
    pinSource: pin && 'row',
    agent,
    stop: stop && Number(stop),
    hasOwnDay: times?.hasOwnDay,
  };
};
