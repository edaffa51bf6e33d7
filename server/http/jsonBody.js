import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

const WORTH_COMPRESSING_BYTES = 1024;
const compress = promisify(gzip);

// JSON that can be sent many times, and is compressed at most once.
export const jsonBody = value => ({
  bytes: Buffer.from(JSON.stringify(value)),
  gzipped: null,
});

export const sendJsonBody = async (request, reply, body) => {
  reply.type('application/json; charset=utf-8');
  if (
    body.bytes.length < WORTH_COMPRESSING_BYTES ||
    !/\bgzip\b(?!;\s*q=0(\.0*)?\s*(,|$))/.test(
      request.headers['accept-encoding'],
    )
  ) {
    return body.bytes;
  }
  body.gzipped ??= compress(body.bytes);
  const gzipped = await body.gzipped;
  reply.header('content-encoding', 'gzip');
  return gzipped;
};
