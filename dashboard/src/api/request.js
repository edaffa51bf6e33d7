import { MESSAGES } from '../../../contract/messages.js';
import { ADMIN_KEY, queryClient } from './queryClient.js';

const TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 600_000;

const failure = ({ message, ...details }) =>
  Object.assign(new Error(message), details);

// Tabs share one cookie. The server refuses a tab that names another admin than
// the cookie's, so an old tab cannot read or write the next company's data.
export const adminHeader = () => {
  const admin = queryClient.getQueryData(ADMIN_KEY);
  // Once refused, a tab names nobody: a save may already be on its way.
  return admin === undefined ? {} : { 'X-Admin-Id': admin?.id ?? 'nobody' };
};

const noConnection = () => {
  throw failure({
    message: `${MESSAGES.noConnection}. Check the network and try again.`,
  });
};

const send = (method, path, { body, form, query, headers }, timeout) => {
  const search = new URLSearchParams(
    Object.entries(query ?? {}).filter(([, value]) => value),
  );
  return fetch(`/admin${path}${search.size ? `?${search}` : ''}`, {
    method,
    headers: {
      ...adminHeader(),
      ...(body && { 'Content-Type': 'application/json' }),
      ...headers,
    },
    body: form ?? JSON.stringify(body),
    signal: AbortSignal.timeout(timeout),
  }).catch(noConnection);
};

const readReply = async response => {
  if (response.status === 204) {
    return null;
  }
  const reply = await response.json().catch(() => null);
  if (response.ok && reply) {
    return reply;
  }
  throw failure(
    reply?.code
      ? reply
      : { message: 'The server is not answering. Try again in a moment.' },
  );
};

// Rejects with the server's {code, message, fields}. A failure that is not the
// server's own answer has a message but no code.
export const request = (method, path, call = {}) =>
  send(method, path, call, call.form ? FILE_TIMEOUT_MS : TIMEOUT_MS).then(
    readReply,
  );

// Saves a file once it has all arrived. A plain link would hide a refusal.
export const download = async (path, query) => {
  const response = await send('GET', path, { query }, FILE_TIMEOUT_MS);
  const [, name] =
    /filename="(.+)"/.exec(response.headers.get('Content-Disposition')) ?? [];
  if (!name) {
    await readReply(response);
  }
  const href = URL.createObjectURL(await response.blob().catch(noConnection));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), TIMEOUT_MS);
};
