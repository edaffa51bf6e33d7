import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addCompany,
  bodyOf,
  startServer,
} from '../../../server/testing/index.js';
import { switchAdmin } from './queryClient.js';
import { adminHeader } from './request.js';

test('an old tab cannot write with the next admin’s cookie, even once it has been refused', async t => {
  const server = await startServer();
  t.after(server.stop);
  const [first, next] = [await addCompany(server), await addCompany(server)];
  const statusOfSave = async admin => {
    switchAdmin(admin);
    const task = { recipientName: 'Nora Quinn', address: '4 Mill Lane' };
    return (await next.admin.post('/admin/tasks', task, adminHeader())).status;
  };
  const adminOf = company => bodyOf(company.admin.get('/admin/me'));

  assert.equal(await statusOfSave(await adminOf(first)), 401);
  assert.equal(await statusOfSave(null), 401);
  assert.equal(await statusOfSave(await adminOf(next)), 201);
});
