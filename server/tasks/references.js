import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { prepared } from '../database/prepared.js';

const FIRST_REFERENCE = 1000;
// No vowels, so that a prefix spells no word.
const PREFIX_LETTERS = 'BCDFGHJKLMNPQRSTVWXZ';

// References are compared, and indexed, whatever their case.
export const LOWER_REFERENCE = sql`lower("tasks"."reference")`;

const raisedTaskCounts = prepared((db, $) =>
  db
    .updateTable('companies')
    .set(eb => ({ taskCount: eb('taskCount', '+', $.count) }))
    .where('id', '=', $.companyId)
    .returning(['taskCount', 'referencePrefix']),
);

// The company's next `count` numbers, each with the reference that it makes.
const takeNumbers = async (trx, companyId, count) => {
  const [company] = await raisedTaskCounts(trx, { companyId, count });
  return Array.from({ length: count }, (_, index) => {
    const number = company.taskCount - count + index + 1;
    const reference = `${company.referencePrefix}-${FIRST_REFERENCE + number}`;
    return { number, reference };
  });
};

const unusedAmong = async (trx, companyId, references, typed) => {
  const lowered = references.map(reference => reference.toLowerCase());
  const rows = await trx
    .selectFrom('tasks')
    .select('reference')
    .where('companyId', '=', companyId)
    .where(LOWER_REFERENCE, 'in', lowered)
    .execute();
  const used = new Set(
    [...rows, ...typed].map(({ reference }) => reference.toLowerCase()),
  );
  return references.filter((_, index) => !used.has(lowered[index]));
};

/**
 * Locks the company, and gives { number, reference } for each new task. A task
 * that brings no reference gets one that no other has.
 */
export const numberTasks = async (trx, companyId, bodies) => {
  const numbers = await takeNumbers(trx, companyId, bodies.length);
  const typed = bodies.filter(body => body.reference);
  const generated = [];
  let offers = numbers.filter((_, index) => !bodies[index].reference);
  while (offers.length > 0) {
    const references = offers.map(offer => offer.reference);
    const unused = await unusedAmong(trx, companyId, references, typed);
    generated.push(...unused);
    const missing = offers.length - unused.length;
    offers = missing > 0 ? await takeNumbers(trx, companyId, missing) : [];
  }
  return numbers.map(({ number }, index) => ({
    number,
    reference: bodies[index].reference ?? generated.shift(),
  }));
};

// A restore cannot know how far the counter had gone since the backup, so
// references go on under a new prefix, such as TKQF-1034.
export const startNewReferenceSeries = trx => {
  const letter = () => PREFIX_LETTERS[randomInt(PREFIX_LETTERS.length)];
  return trx
    .updateTable('companies')
    .set({ referencePrefix: `T${letter()}${letter()}${letter()}` })
    .execute();
};
