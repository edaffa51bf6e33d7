import { IMPORT_FIELDS } from '../../contract/importFields.js';
import { foldText } from '../../contract/plainText.js';
import { withPauses } from '../batches.js';
import { shapeFault, withoutTextMark } from '../spreadsheets/cells.js';
import { refuseUndecoded } from './orderFile.js';
import { TIME_FIELDS } from './windows.js';

// Rows with one reference are two orders if they disagree on any of these.
const IDENTITY = ['recipientName', 'address', 'agent', ...TIME_FIELDS];
// So many of a reference's latest orders are tried, which bounds the work.
const MOST_COMPARED = 20;
// What programs and people write for "nothing". Free text is kept as it is.
const PLACEHOLDER = /^(?:[-–—]+|n\/a|null|NaN|\\N)$/i;
const FREE_TEXT = ['recipientName', 'senderName', 'agent', 'remarks'];

const CLOSED = {
  status:
    /^(?:wc-)?(fulfill?ed|completed?|delivered|cancell?ed|refunded|voided)$/,
  paymentStatus: /^(?:fully )?(cancell?ed|refunded|voided)$/,
};

// For each field, its filled cells as [{ text, kind }].
const cellsOfFields = (cells, columnsOfField) =>
  Object.fromEntries(
    IMPORT_FIELDS.map(field => [
      field,
      (columnsOfField[field] ?? [])
        .map(({ at, kind }) => ({
          text: withoutTextMark(cells[at] ?? '').replace(/\r\n?/g, '\n'),
          kind,
        }))
        .filter(
          ({ text }) =>
            text && (FREE_TEXT.includes(field) || !PLACEHOLDER.test(text)),
        ),
    ]),
  );

export const textOf = (cells, separator = ' ') =>
  cells.map(({ text }) => text).join(separator);

// The word by which a row's status cells say that it needs no delivery.
const closedAs = cells =>
  cells
    .map(({ text, kind }) =>
      kind === 'cancelledAt'
        ? 'cancelled'
        : (CLOSED[kind] ?? CLOSED.status).exec(foldText(text))?.[1],
    )
    .find(Boolean) ?? null;

// A line of totals, or of dashes, under the table.
const isFooter = (cells, fields) =>
  !cells.some(cell => /[\p{L}\p{N}]/u.test(cell)) ||
  (fields.address.length === 0 &&
    /^(?:(?:grand |sub)?totals?|sum):?$/i.test(cells.find(Boolean)));

const continues = (row, order) =>
  IDENTITY.every(field => {
    const [one, other] = [row, order].map(({ fields }) =>
      textOf(fields[field]),
    );
    return !one || !other || one === other || foldText(one) === foldText(other);
  });

const addRow = (order, { fields, closedAs: closed }) => {
  // An order with one item still open is open.
  if (fields.status.length > 0) {
    const hasStatus = order.fields.status.length > 0;
    order.closedAs = hasStatus ? closed && order.closedAs : closed;
  }
  const { remarks } = order.fields;
  remarks.push(
    ...fields.remarks.filter(
      ({ text }) => !remarks.some(known => known.text === text),
    ),
  );
  for (const field of IMPORT_FIELDS) {
    if (order.fields[field].length === 0) {
      order.fields[field] = fields[field];
    }
  }
};

/**
 * Makes one order of the rows that shops write for its items. Gives
 * [{ line, fields, closedAs, fault }].
 */
export const readOrders = async (file, columns) => {
  const byHeading = new Map(file.columns.map(one => [one.heading, one]));
  const columnsOfField = Object.fromEntries(
    Object.entries(columns).map(([field, headings]) => [
      field,
      headings.map(heading => byHeading.get(heading)),
    ]),
  );
  const used = Object.values(columnsOfField).flat();
  const orders = [];
  const byReference = new Map();
  for await (const { line, cells } of withPauses(file.rows)) {
    refuseUndecoded({ line, cells: used.map(({ at }) => cells[at]) });
    const fields = cellsOfFields(cells, columnsOfField);
    if (isFooter(cells, fields)) {
      continue;
    }
    const fault = shapeFault(cells, file.width);
    const row = { line, fields, closedAs: closedAs(fields.status), fault };
    const standsAlone = fault || file.isTaskExport;
    const reference = standsAlone ? '' : foldText(textOf(fields.reference));
    const earlier = (reference && byReference.get(reference)) || [];
    const order = earlier.find(one => continues(row, one));
    if (order) {
      addRow(order, row);
    } else {
      orders.push(row);
      byReference.set(reference, [row, ...earlier].slice(0, MOST_COMPARED));
    }
  }
  return orders;
};
