import { openEvents } from './events.js';

const isRaw = body =>
  body === undefined ||
  typeof body === 'string' ||
  body instanceof Uint8Array ||
  body instanceof FormData;

/**
 * Calls the API with the given headers. Each call gives { status, body,
 * headers }, and first goes through `server.checkReply` if there is one.
 */
export const client = (server, ownHeaders = {}) => {
  const call = async (method, path, body, headers) => {
    const response = await fetch(server.url + path, {
      method,
      redirect: 'manual',
      body: isRaw(body) ? body : JSON.stringify(body),
      headers: {
        ...(!isRaw(body) && { 'content-type': 'application/json' }),
        ...ownHeaders,
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    const reply = {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
    server.checkReply?.(method, path, reply);
    return reply;
  };

  return {
    headers: ownHeaders,
    call,
    get: (path, headers) => call('GET', path, undefined, headers),
    post: (path, body, headers) => call('POST', path, body, headers),
    put: (path, body, headers) => call('PUT', path, body, headers),
    patch: (path, body, headers) => call('PATCH', path, body, headers),
    delete: (path, headers) => call('DELETE', path, undefined, headers),
    events: (path, headers) =>
      openEvents(server.url + path, { ...ownHeaders, ...headers }),
  };
};

// The body of a reply that must have succeeded.
export const bodyOf = async call => {
  const { status, body } = await call;
  if (status >= 300) {
    throw new Error(`Got ${status}: ${JSON.stringify(body)}`);
  }
  return body;
};
