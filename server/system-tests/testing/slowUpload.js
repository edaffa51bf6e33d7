import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { photoForm } from '../../testing/index.js';

// Sends the first half of an upload. `outcome` is the reply, or the error code.
export const halfUpload = async (server, agent, task, bytes, key) => {
  const form = new Response(photoForm(bytes));
  const body = Buffer.from(await form.arrayBuffer());
  const half = Math.floor(body.length / 2);
  const call = request(`${server.url}/tasks/${task.id}/photos`, {
    method: 'POST',
    agent: false,
    headers: {
      ...agent.headers,
      ...(key && { 'idempotency-key': key }),
      'content-type': form.headers.get('content-type'),
      'content-length': body.length,
    },
  });
  const outcome = new Promise(resolve => {
    call.on('error', ({ code }) => resolve({ code }));
    call.on('response', async reply =>
      resolve({ status: reply.statusCode, body: await json(reply) }),
    );
  });
  call.write(body.subarray(0, half));
  return {
    outcome,
    sendRest: () => call.end(body.subarray(half)),
    hangUp: () => call.destroy(),
  };
};
