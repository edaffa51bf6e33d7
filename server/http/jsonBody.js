import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import pLimit from 'p-limit';

const WORTH_COMPRESSING_BYTES = 1024;
// A compression holds a third of a megabyte from the moment that it is asked for.
const limit = pLimit(4);
const compress = promisify(gzip);

const takesGzip = ({ headers }) =>
  /\bgzip\b(?!;\s*q=0(\.0*)?\s*(,|$))/.test(headers['accept-encoding']);

// What a route returns to send JSON, gzipped if that is wanted and worth it.
export const jsonBody = async (request, reply, json) => {
  reply.type('application/json; charset=utf-8');
  if (json.length < WORTH_COMPRESSING_BYTES || !takesGzip(request)) {
    return json;
  }
  const bytes = await limit(compress, json);
  reply.header('content-encoding', 'gzip');
  return bytes;
};
