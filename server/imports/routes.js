import multipart from '@fastify/multipart';
import * as z from 'zod';
import { FILE_LIMITS } from '../../contract/importFields.js';
import { importOptions, importReply } from '../../contract/importSchemas.js';
import { LIMITS } from '../../contract/limits.js';
import { ApiError, invalid } from '../http/errors.js';
import { forAdmin } from '../http/routeOptions.js';
import { keyHeaders, parse } from '../http/validation.js';
import {
  fileReply,
  formatQuery,
  sendTable,
} from '../spreadsheets/sendTable.js';
import { importTasks } from './importTasks.js';
import { overSizeLimit } from './orderFile.js';

const FORM_LIMITS = {
  fileSize: FILE_LIMITS.bytes,
  fieldSize: LIMITS.jsonBytes,
  parts: 2,
};

// It has no example row, which could be imported by mistake.
const TEMPLATE_HEADINGS = [
  'Reference',
  'Recipient name*',
  'Address*',
  'Recipient phone',
  'Date (YYYY-MM-DD)',
  'Time window (13:00-15:00)',
  'Agent (name or login ID)',
  'Remarks',
  'Pin (coordinates or map link)',
];

const badForm = () =>
  invalid({ file: 'Send file and options, as multipart/form-data' });

const bytesOf = async ({ file }) =>
  Buffer.concat(
    await file.once('limit', () => file.destroy(overSizeLimit())).toArray(),
  );

const readParts = async request => {
  const parts = new Map();
  for await (const part of request.parts()) {
    parts.set(part.fieldname, part.file ? await bytesOf(part) : part.value);
  }
  return parts;
};

// A part that is labelled as JSON arrives parsed.
const readOptions = (part = {}) => {
  try {
    return part.constructor === Object ? part : JSON.parse(part);
  } catch {
    throw invalid({ options: 'Must be valid JSON' });
  }
};

const readForm = async request => {
  const parts = await readParts(request).catch(error => {
    throw error instanceof ApiError ? error : badForm();
  });
  if (!Buffer.isBuffer(parts.get('file'))) {
    throw badForm();
  }
  return {
    bytes: parts.get('file'),
    options: parse(importOptions, readOptions(parts.get('options'))),
  };
};

export const importRoutes = (app, { database, now }) => {
  app.register(async forms => {
    await forms.register(multipart, { limits: FORM_LIMITS });
    forms.post(
      '/admin/tasks/import',
      forAdmin('Import tasks from a CSV or xlsx file, or preview that', {
        headers: keyHeaders,
        form: z.object({
          file: z.file(),
          options: z.string().describe('JSON, with timeZone at least'),
        }),
        response: { 200: importReply },
      }),
      async request => {
        const { admin, headers } = request;
        const key = headers['idempotency-key'];
        const form = await readForm(request);
        return importTasks(database, { ...form, admin, key }, now());
      },
    );
  });

  app.get(
    '/admin/tasks/template',
    forAdmin('An empty order file to fill in', {
      querystring: formatQuery,
      response: fileReply,
    }),
    ({ query: { format } }, reply) =>
      sendTable(reply, {
        name: 'orders-template',
        format,
        columns: Object.fromEntries(
          TEMPLATE_HEADINGS.map(heading => [heading, () => null]),
        ),
        batches: [],
      }),
  );
};
