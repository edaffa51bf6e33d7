import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import pLimit from 'p-limit';

const WORTH_COMPRESSING_BYTES = 1024;
// A compression holds a third of a megabyte from the moment that it is asked for.
const inTurn = pLimit(4);
const compress = promisify(gzip);

export const takesGzip = ({ headers }) =>
  /\bgzip\b(?!;\s*q=0(\.0*)?\s*(,|$))/.test(headers['accept-encoding']);

// JSON that is ready to be sent, any number of times.
export const jsonBody = async (value, mayCompress) => {
  const plain = Buffer.from(JSON.stringify(value));
  const isGzipped = mayCompress && plain.length >= WORTH_COMPRESSING_BYTES;
  // Copied, since zlib gives a part of a larger buffer.
  const bytes = isGzipped ? Buffer.from(await inTurn(compress, plain)) : plain;
  return { bytes, isGzipped };
};

export const sendJsonBody = (reply, { bytes, isGzipped }) => {
  reply.type('application/json; charset=utf-8');
  if (isGzipped) {
    reply.header('content-encoding', 'gzip');
  }
  return bytes;
};
