import { MESSAGES } from '../../../contract/messages.js';
import { ADMIN_KEY, queryClient } from './queryClient.js';

const TIMEOUT_MS = 15_000;

const failure = ({ message, ...details }) =>
  Object.assign(new Error(message), details);

// Tabs share one cookie. The server refuses a tab that names another admin than
// the cookie's, so an old tab cannot read or write the next company's data.
export const adminHeader = () => {
  const admin = queryClient.getQueryData(ADMIN_KEY);
  return admin ? { 'X-Admin-Id': admin.id } : {};
};

// Rejects with the server's {code, message, fields}. A failure that is not the
// server's own answer has a message but no code.
export const request = async (method, path, { body, query, headers } = {}) => {
  const search = new URLSearchParams(
    Object.entries(query ?? {}).filter(([, value]) => value),
  );
  let response;
  try {
    response = await fetch(`/admin${path}${search.size ? `?${search}` : ''}`, {
      method,
      headers: {
        ...adminHeader(),
        ...(body && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
  } catch {
    throw failure({
      message: `${MESSAGES.noConnection}. Check the network and try again.`,
    });
  }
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
