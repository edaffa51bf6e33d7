import assert from 'node:assert/strict';
import { test } from 'node:test';
import { outcomesOf, previewImport } from '../imports/testing/imports.js';
import { bodyOf, signInAdmin, startServer } from '../testing/index.js';
import { DISPATCHER, firstFormatStorage } from './testing/firstFormat.js';
import { rowsOf } from './testing/support.js';

const TASK_TABLES = [
  'tasks',
  'taskEvents',
  'agentEvents',
  'lostTasks',
  'photos',
  'lateActions',
  'idempotencyKeys',
];

// As 1.0.0 kept a completion by the agent who had lost the task.
const LATE_COMPLETION = `
  insert into lateActions
  select id, 'late', (select agentId from lostTasks where taskId = id), 'complete', 'In the porch', updatedAt, updatedAt
  from tasks where reference = 'REASSIGNED';
  update photos set taskId = (select taskId from lateActions where id = 'late') where state = 'late';
  update tasks set hasLateWork = 1 where reference = 'REASSIGNED'`;

test('an upgrade in place keeps every value of every task', async t => {
  const { storage, tables } = await firstFormatStorage(t, LATE_COMPLETION);
  const upgraded = await rowsOf(storage);
  for (const table of TASK_TABLES) {
    const columns = Object.keys(tables[table][0]).filter(
      name => name !== 'stage',
    );
    const textsOf = rows =>
      rows.map(row => JSON.stringify(row, columns)).sort();
    assert.deepEqual(
      textsOf(upgraded[table].map(text => JSON.parse(text))),
      textsOf(tables[table]),
    );
  }
});

test('late work from before the upgrade is in To check, and can be accepted', async t => {
  const server = await startServer(
    (await firstFormatStorage(t, LATE_COMPLETION)).storage,
  );
  try {
    const admin = await signInAdmin(server, DISPATCHER);
    const references = async query =>
      (await bodyOf(admin.get(`/admin/tasks?${query}`))).tasks.map(
        task => task.reference,
      );
    assert.deepEqual(await references('status=active'), [
      'UNASSIGNED',
      'REASSIGNED',
      'STARTED',
    ]);
    assert.deepEqual(await references('toCheck=true'), [
      'REASSIGNED',
      'CANCELLED',
    ]);

    const { toCheck } = await bodyOf(admin.get('/admin/board?timeZone=UTC'));
    const { id, lateWork } = toCheck.tasks.find(task => task.reportedDone);
    const [{ agentId }] = lateWork.actions;
    const { status, completionNote, photos } = await bodyOf(
      admin.post(`/admin/tasks/${id}/accept`, { agentId }),
    );
    assert.deepEqual([status, completionNote], ['completed', 'In the porch']);
    await bodyOf(admin.get(photos[0].storageUrl));
  } finally {
    await server.stop();
  }
});

test('an import knows a task that was edited before the upgrade as first entered', async t => {
  const edit = `
    update taskEvents set kind = 'edited',
      previous = '{"reference":"A1","address":"1 Quay","windowStart":"2031-05-20T09:00:00.000Z"}'
    where position = 0 and taskId = (select id from tasks where reference = 'UNASSIGNED')`;
  const server = await startServer((await firstFormatStorage(t, edit)).storage);
  try {
    const admin = await signInAdmin(server, DISPATCHER);
    const file = `Ref,Name,Address,Date
A1,Ann,1 Quay,2031-05-20
A1,Ann,1 Quay,2031-05-21`;
    assert.deepEqual(outcomesOf(await previewImport({ admin }, file)), [
      'duplicate',
      'new',
    ]);
  } finally {
    await server.stop();
  }
});
