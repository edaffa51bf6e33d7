import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lookUp } from '../geocode/testing/lookUps.js';
import { bodyOf, signInAdmin, startServer } from '../testing/index.js';
import { DISPATCHER, firstFormatStorage } from './testing/firstFormat.js';
import { owned } from './testing/support.js';

// As 1.0.0 stored them: a key with "c" for Calle, a cancelled task's pin on
// offer in place of an open task's, and a pin that no task has any more.
const OLD_ROWS = `
  insert into addresses select id, 'address_file', '7', '7cmayormadrid', '7 C/ Mayor, Madrid', 40.4, -3.7, 'a' from companies;
  insert into addresses select id, 'earlier_task', '4', '4milllane', '4 Mill Lane', 35.8, -1.5, null from companies;
  insert into addresses select id, 'earlier_task', '6', '6milllane', '6 Mill Lane', 36.8, -1.5, null from companies;
  update tasks set address = '4 Mill Lane', lat = 53.8, lng = -1.5 where reference = 'UNASSIGNED';
  update tasks set address = '4 Mill Lane', lat = 35.8, lng = -1.5 where reference = 'CANCELLED';`;

test('pins saved in the first format are found under today’s rules', async t => {
  const { storage } = await firstFormatStorage(t, OLD_ROWS);
  const server = await owned(t, startServer(storage));
  const admin = await signInAdmin(server, DISPATCHER);
  const pinsFor = async text =>
    (await lookUp({ admin }, text)).results.map(({ lat }) => lat);
  assert.deepEqual(await pinsFor('Calle Mayor 7, Madrid'), [40.4]);
  assert.deepEqual(await pinsFor('mill lane'), [53.8]);

  const { tasks } = await bodyOf(admin.get('/admin/tasks?q=UNASSIGNED'));
  await bodyOf(admin.post(`/admin/tasks/${tasks[0].id}/cancel`, {}));
  assert.deepEqual(await pinsFor('mill lane'), []);
  const { db } = server.app.services.database;
  assert.deepEqual(
    await db
      .selectFrom('addresses')
      .select('searchKey')
      .where('houseNumber', '=', '7')
      .where('source', '=', 'address_file')
      .execute(),
    [{ searchKey: '7callemayormadrid' }],
  );
});
