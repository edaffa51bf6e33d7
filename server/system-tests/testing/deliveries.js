import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { bodyOf, client, jpeg, photoForm } from '../../testing/index.js';
import { eventually } from './support.js';

const RETRY_MS = 25;

/**
 * Delivers task after task until finish(). Like a phone, it repeats a request
 * under the same key until it is answered, and never once it has been. So a
 * write that was acknowledged and lost stays lost, and check() sees it.
 */
export const keepDelivering = ({ servers, company, agent, drivers }) => {
  const run = { acknowledged: 0, interrupted: 0, faults: [], deliveries: [] };
  let isFinishing = false;
  let turn = 0;
  let outage;

  const attempt = async (headers, path, body) => {
    await outage;
    const server = servers[turn++ % servers.length];
    const answer = await client(server, headers)
      .post(path, body)
      .catch(error => {
        run.interrupted += Number(error.cause?.code !== 'ECONNREFUSED');
        throw error;
      });
    if (answer.status >= 500) {
      run.faults.push(answer.body.code);
      throw new Error(answer.body.message);
    }
    return answer;
  };

  const send = async (caller, path, body) => {
    const headers = { ...caller.headers, 'idempotency-key': randomUUID() };
    const once = () => attempt(headers, path, body);
    // One request may be cut off time after time, so until the trouble is over
    // only progress() has a deadline.
    let reply;
    while (!reply && !isFinishing) {
      reply = await once().catch(() => setTimeout(RETRY_MS));
    }
    reply ??= await eventually(once);
    run.acknowledged += 1;
    return bodyOf(reply);
  };

  const deliver = async () => {
    const { id } = await send(company.admin, '/admin/tasks', {
      recipientName: 'Ben Okafor',
      address: '12 High Street',
      agentId: agent.id,
      override: true,
    });
    const bytes = await jpeg({ width: 640, height: 480 });
    run.deliveries.push({ id, bytes });
    await send(agent, `/tasks/${id}/start`, { baseVersion: 1 });
    await send(agent, `/tasks/${id}/photos`, photoForm(bytes));
    await send(agent, `/tasks/${id}/complete`, { baseVersion: 1, note: id });
  };

  const driving = Promise.allSettled(
    Array.from({ length: drivers }, async () => {
      while (!isFinishing) {
        await deliver();
      }
    }),
  );

  // It comes back on a new port, since another test may take the old one.
  run.killAndRestart = server => {
    server.port = 0;
    outage = server.restart('SIGKILL');
    return outage;
  };
  run.progress = count => {
    const goal = run.acknowledged + count;
    return eventually(() => assert.ok(run.acknowledged >= goal));
  };
  run.finish = async () => {
    isFinishing = true;
    const failed = (await driving).filter(({ reason }) => reason);
    assert.deepEqual(failed, []);
  };
  run.check = async server => {
    const admin = client(server, company.admin.headers);
    for (const { id, bytes } of run.deliveries) {
      const task = await bodyOf(admin.get(`/admin/tasks/${id}`));
      assert.deepEqual(
        task.events.map(({ kind }) => kind),
        ['created', 'assigned', 'started', 'completed'],
      );
      assert.equal(task.completionNote, id);
      assert.deepEqual(task.lateWork, { actions: [], photos: [] });
      assert.equal(task.photos.length, 1);
      const kept = await bodyOf(admin.get(task.photos[0].storageUrl));
      assert.ok(kept.equals(bytes), 'The photo is not the one that was sent');
    }
    const doubled = await bodyOf(
      client(server, agent.headers).get('/tasks?status=active'),
    );
    assert.deepEqual(doubled.tasks, []);
  };
  return run;
};
