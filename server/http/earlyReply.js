import { finished, PassThrough } from 'node:stream';

// Answers a caller who may still be sending. The text leaves at once, but the
// reply ends only when the rest has been read and thrown away: a connection
// closed any sooner loses the text, and nginx turns that into a 502.
export const sendEarly = (reply, text) => {
  const { raw: request } = reply.request;
  if (request.complete) {
    return reply.send(text);
  }
  const body = new PassThrough();
  body.write(text);
  finished(request.unpipe().resume(), () => body.end());
  return reply.header('content-length', Buffer.byteLength(text)).send(body);
};
