import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cleanUp } from '../cleanUp.js';
import {
  addCompany,
  client,
  signInAdmin,
  signInAgent,
} from '../testing/index.js';
import { answers, serverForTests, times } from '../testing/suite.js';
import { DAY, MINUTE } from '../times.js';

const CAP = 10;
const server = serverForTests({ requestsPerMinute: CAP });
const { clock } = server;
const stranger = client(server, { authorization: 'Bearer made-up' });
const refresh = ({ refreshToken }) =>
  client(server).post('/auth/refresh', { refreshToken });

test('requests with no valid token are capped, and shut out nobody at that address', async () => {
  const company = await addCompany(server);
  const backFromLeave = await company.signedInAgent();
  clock.advance(14 * DAY);
  await cleanUp(server.app.services);
  const working = await company.signedInAgent();

  await times(CAP, () => answers(stranger.get('/agent'), 'unauthorized'));
  await answers(stranger.get('/tasks?status=active'), 'too_many_tries');
  await answers(client(server).get('/admin/me'), 'too_many_tries');
  await times(CAP, () =>
    answers(refresh({ refreshToken: 'made-up' }), 'too_many_tries'),
  );

  await answers(working.get('/agent'), 200);
  // An expired token must still get the 401 that makes the app refresh it.
  await answers(backFromLeave.get('/agent'), 'unauthorized');
  await answers(refresh(backFromLeave), 200);
  await signInAgent(server, working);
  await signInAdmin(server, company);

  clock.advance(MINUTE);
  await answers(stranger.get('/agent'), 'unauthorized');
});

test('nor do sign-outs with no session stop anyone from signing out', async () => {
  clock.advance(MINUTE);
  const company = await addCompany(server);
  const phone = await company.signedInAgent();
  const madeUp = { refreshToken: 'made-up' };

  await times(CAP, () => answers(stranger.post('/auth/logout', madeUp), 204));
  await answers(stranger.post('/auth/logout', madeUp), 'too_many_tries');
  await times(CAP, () =>
    answers(stranger.post('/admin/logout', {}), 'too_many_tries'),
  );

  await answers(phone.post('/auth/logout', phone), 204);
  await answers(company.admin.post('/admin/logout', {}), 204);
});

test('requests that need no session are capped too', async () => {
  const statuses = [];
  while (statuses.length <= CAP) {
    statuses.push((await client(server).get('/admin/setup')).status);
  }
  assert.deepEqual(statuses, [...Array(CAP).fill(200), 429]);
});
