import { bodyOf } from '../../testing/index.js';

export const importForm = (content, options) => {
  const form = new FormData();
  form.set('file', new Blob([content]), 'orders');
  form.set(
    'options',
    JSON.stringify({ timeZone: 'Europe/London', ...options }),
  );
  return form;
};

export const sendImport = (company, content, { key, ...options } = {}) =>
  company.admin.post(
    '/admin/tasks/import',
    importForm(content, options),
    key && { 'idempotency-key': key },
  );

export const runImport = (...call) => bodyOf(sendImport(...call));

export const previewImport = (company, content, options) =>
  runImport(company, content, { ...options, dryRun: true });

export const outcomesOf = ({ rows }) => rows.map(row => row.outcome);

export const withoutNulls = task =>
  Object.fromEntries(
    Object.entries(task).filter(([, value]) => value !== null),
  );
