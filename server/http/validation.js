import * as z from 'zod';
import { id, requiredText, time } from '../../contract/fields.js';
import { DEFAULT_PAGE_SIZE, LIMITS } from '../../contract/limits.js';
import { invalid } from './errors.js';

const MOST_PAGES = 1_000_000;

// The parsed value, or a refusal that names the first fault of each field.
export const parse = (schema, value) => {
  const { success, data, error } = schema.safeParse(value);
  if (success) {
    return data;
  }
  const fields = {};
  for (const { path, message } of error.issues) {
    fields[path.join('.') || 'body'] ??= message;
  }
  throw invalid(fields);
};

export const withoutBlanks = values =>
  Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== ''),
  );

export const validateWithZod = app => {
  app.setValidatorCompiler(({ schema, httpPart }) => input => {
    const given = httpPart === 'querystring' ? withoutBlanks(input) : input;
    try {
      return { value: parse(schema, given ?? {}) };
    } catch (error) {
      return { error };
    }
  });
  // Reply schemas are for /openapi.json and the tests, and cost nothing here.
  app.setSerializerCompiler(() => JSON.stringify);

  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) =>
      parseJson(request, text || '{}', (error, body) =>
        done(error && invalid({ body: 'Must be valid JSON' }), body),
      ),
  );
};

export const wholeNumberText = (min, max) =>
  z.coerce
    .number('Must be a whole number')
    .int('Must be a whole number')
    .min(min, `Must be ${min} or more`)
    .max(max, `Must be ${max} or less`);

export const flagText = z.stringbool('Must be true or false').optional();

export const idParams = z.object({ id });
export const notModified = { 304: z.null().describe('Unchanged') };
export const noContent = { 204: z.null().describe('Done') };

const pageSize = wholeNumberText(1, LIMITS.pageSize);
export const pageQuery = z.object({
  page: wholeNumberText(1, MOST_PAGES).default(1),
  limit: pageSize.optional(),
});
export const periodQuery = pageQuery.extend({
  limit: pageSize.default(DEFAULT_PAGE_SIZE),
  from: time.optional(),
  to: time.optional(),
});

export const keyHeaders = z.looseObject({
  'idempotency-key': requiredText(LIMITS.name, 'Must not be blank').optional(),
});
