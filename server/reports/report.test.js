import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCompany, bodyOf } from '../testing/index.js';
import { refusesFields, serverForTests } from '../testing/suite.js';

const server = serverForTests({ accessTokenSeconds: 10 * 24 * 3600 });

const goTo = time =>
  server.clock.advance(Date.parse(time) - server.clock.now());
const begin = async time => {
  goTo(time);
  const company = await addCompany(server);
  return { company, agent: await company.signedInAgent() };
};
const work = async (agent, from, to, ending) => {
  goTo(from);
  await bodyOf(agent.setAvailability('online'));
  goTo(to);
  await bodyOf(agent.setAvailability('offline', ending));
};
const ask = (company, from, to, { path = '', ...query } = {}) =>
  company.admin.get(
    `/admin/report${path}?${new URLSearchParams({ from, to, timeZone: 'Europe/London', ...query })}`,
  );
const hoursOf = async (...query) =>
  (await bodyOf(ask(...query))).rows.map(row => [
    row.date,
    row.onlineMinutes,
    ...row.marks,
  ]);

test("a shift is split at the chosen zone's midnight", async () => {
  const { company, agent } = await begin('2031-06-02T08:00Z');
  await work(agent, '2031-06-02T08:00Z', '2031-06-02T11:30Z');
  await work(agent, '2031-06-02T21:00Z', '2031-06-03T02:00Z');
  assert.deepEqual(await hoursOf(company, '2031-06-01', '2031-06-04'), [
    ['2031-06-02', 210 + 120],
    ['2031-06-03', 180],
  ]);
  assert.deepEqual(
    await hoursOf(company, '2031-06-01', '2031-06-04', {
      timeZone: 'America/New_York',
    }),
    [['2031-06-02', 210 + 300]],
  );
});

test('a day with a clock change has its true length', async () => {
  for (const [before, day, after, hours] of [
    ['2031-10-25', '2031-10-26', '2031-10-27', 25],
    ['2032-03-27', '2032-03-28', '2032-03-29', 23],
  ]) {
    const { company, agent } = await begin(before);
    await work(agent, `${before}T12:00Z`, `${after}T12:00Z`);
    assert.deepEqual(await hoursOf(company, day, day), [
      [day, hours * 60, 'long_shift'],
    ]);
  }
});

test('long, approximate and unfinished shifts are marked, by their whole length', async () => {
  const { company, agent } = await begin('2033-01-03');
  await work(agent, '2033-01-03T06:00Z', '2033-01-03T18:00Z');
  await work(agent, '2033-01-04T23:00Z', '2033-01-05T11:01Z');
  await work(agent, '2033-01-06T09:00Z', '2033-01-06T10:00Z', {
    timeIsApproximate: true,
  });
  goTo('2033-01-07T09:00Z');
  await agent.setAvailability('online');
  goTo('2033-01-07T09:20Z');
  await agent.setAvailability('online');
  goTo('2033-01-07T09:45Z');
  assert.deepEqual(await hoursOf(company, '2033-01-03', '2033-01-04'), [
    ['2033-01-03', 720],
    ['2033-01-04', 60, 'long_shift'],
  ]);
  assert.deepEqual(await hoursOf(company, '2033-01-05', '2033-01-09'), [
    ['2033-01-05', 661, 'long_shift'],
    ['2033-01-06', 60, 'approximate'],
    ['2033-01-07', 45, 'still_online'],
  ]);
});

test('a stop and a problem count for who did them, on that day, and download', async () => {
  const { company, agent: ana } = await begin('2033-07-04T22:30Z');
  const ben = await company.signedInAgent({ name: '=Ben' });
  const task = await company.addTask({ agentId: ana.id });
  await bodyOf(
    ana.post(`/tasks/${task.id}/problem`, {
      baseVersion: 1,
      reason: 'refused',
    }),
  );
  await ana.deliver(await company.addTask({ agentId: ana.id }));
  await company.cancel(await company.addTask({ agentId: ana.id }));
  goTo('2033-07-04T23:00Z');
  await ben.deliver(await bodyOf(company.assign(task, ben)));

  const { body, headers } = await ask(company, '2033-07-04', '2033-07-05', {
    path: '/export',
  });
  assert.match(
    headers.get('content-disposition'),
    /report-2033-07-04-to-2033-07-05\.csv/,
  );
  assert.deepEqual(String(body).trim().split('\r\n'), [
    'Date,Agent,Login ID,Completed,Problems,Online minutes,Online hours,Check',
    `2033-07-04,Ana Silva,${ana.loginId},1,1,0,0,`,
    `2033-07-05,'=Ben,${ben.loginId},1,0,0,0,`,
  ]);
  assert.deepEqual(
    await hoursOf(await addCompany(server), '2033-07-04', '2033-07-05'),
    [],
  );
});

test('a period that is backwards, too long or in no zone is refused', async () => {
  const company = await addCompany(server);
  await refusesFields(ask(company, '2033-07-05', '2033-07-04'), 'to');
  await refusesFields(ask(company, '2031-01-01', '2033-01-01'), 'to');
  await refusesFields(
    ask(company, 'May', '2033-01-01', { timeZone: 'Mars' }),
    'from',
    'timeZone',
  );
});
