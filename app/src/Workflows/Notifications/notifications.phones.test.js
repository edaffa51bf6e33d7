import {
  closeApp,
  closeScreens,
  launchApp,
  launchSignedIn,
  openScreens,
  press,
  signIn,
  withServer,
} from '../../../testing/app.js';
import { phone } from '../../../testing/phone.js';

const server = withServer();
const tray = phone.notifications;
const isAndroid = phone.platform === 'android';

const expectTitles = (app, ...titles) =>
  app.waitFor(() =>
    expect(tray.shown.map(({ title }) => title)).toEqual(titles),
  );
const expectDetail = ({ screen }, name) =>
  screen.findByRole('heading', { name });
const expectService = (app, isRunning) =>
  app.waitFor(() => expect(phone.services.running.size > 0).toBe(isRunning));

test('acceptance check 4: a tap opens the task from the background, the foreground and a cold start', async () => {
  let app = await launchSignedIn(server);
  phone.system.setState('background');
  for (const reference of ['A-1', 'A-2', 'A-3']) {
    await app.addTask({ reference });
    await app.waitFor(() => expect(tray.shown.at(-1).title).toMatch(reference));
  }
  await expectTitles(app, 'New task: A-1', 'New task: A-2', 'New task: A-3');
  const [first, second, third] = tray.shown;
  expect(first.body).toBe('Ben Okafor, 12 High Street, Leeds');

  tray.tap(first);
  await expectDetail(app, 'A-1');
  tray.tap(second);
  await expectDetail(app, 'A-2');
  await closeApp();
  tray.tap(third);
  app = await launchApp(server);
  await expectDetail(app, 'A-3');
  expect(tray.shown).toEqual([]);
});

test('a note under a task that a tap opened outlives the end of that other stop', async () => {
  const app = await launchSignedIn(server, { reference: 'N-1' });
  const { screen, user } = app;
  const writeReport = async note => {
    await press(app, 'Report a problem');
    await press(app, 'Other');
    await user.paste(screen.getByLabelText('Note'), note);
  };
  await press(app, /N-1/);
  await writeReport('The road is flooded');
  await app.addTask({ reference: 'N-2' });
  await expectTitles(app, 'New task: N-2');
  tray.tap(tray.shown[0]);
  await expectDetail(app, 'N-2');
  await writeReport('Too far for today');
  await press(app, 'Send report');

  await press(app, 'Keep writing');
  await screen.findByDisplayValue('The road is flooded');
});

test("each of the admin's changes is told once, and the agent's own are not", async () => {
  const app = await launchSignedIn(
    server,
    { reference: 'B-1' },
    { reference: 'B-2' },
  );
  const { company, tasks } = app;
  const told = [];
  const expectNext = async (change, title) => {
    await change;
    told.push(title);
    await expectTitles(app, ...told);
    return tray.shown.at(-1).body;
  };

  await expectNext(
    company.edit(tasks[0], { address: '3 Mill Lane' }),
    'Task updated: B-1',
  );
  await press(app, /B-1/);
  await press(app, 'Start');
  await app.waitFor(async () =>
    expect((await company.readTask(tasks[0])).status).toBe('in_progress'),
  );
  const body = await expectNext(
    company.edit(await company.readTask(tasks[0]), { address: '<b>R&D</b>' }),
    'Destination changed: B-1',
  );
  expect(body).toContain(isAndroid ? '&lt;b>R&amp;D&lt;/b>' : '<b>R&D</b>');
  await expectNext(company.cancel(tasks[0]), 'Task cancelled: B-1');
  await company.assign(tasks[1], null);
  await app.waitFor(() =>
    expect(JSON.stringify(tray.shown)).toContain('Task reassigned: B-2'),
  );
});

test('many changes in a gap make one summary, which opens the list', async () => {
  const app = await launchSignedIn(server);
  await press(app, 'Profile');
  phone.network.setSignal(false);
  await Promise.all(Array.from({ length: 6 }, () => app.addTask()));
  phone.network.setSignal(true);

  await expectTitles(app, '6 changes to your tasks');
  tray.tap(tray.shown[0]);
  await app.screen.findByRole('switch', { name: 'Availability' });
});

test('a round that is moved in bulk makes one notification, on either phone', async () => {
  const app = await launchSignedIn(server);
  const { company } = app;
  const other = await company.addAgent();
  const round = await Promise.all(
    Array.from({ length: 14 }, () => company.addTask({ agentId: other.id })),
  );
  for (const { id: agentId } of [app.agent, other]) {
    await company.bulk(
      round.map(({ id }) => ({ id })),
      { action: 'assign', agentId, override: true },
    );
    await expectTitles(app, '14 changes to your tasks');
    tray.tap(tray.shown[0]);
    await expectTitles(app);
  }
});

test('an imported round makes one notification', async () => {
  const app = await launchSignedIn(server);
  const options = { timeZone: 'UTC', agentId: app.agent.id, override: true };
  // Written out, since FormData here is React Native's, which fetch cannot send.
  const part = (name, content) =>
    `--part\r\nContent-Disposition: form-data; name="${name}"; filename="${name}"\r\n\r\n${content}\r\n`;
  await app.company.admin.post(
    '/admin/tasks/import',
    part('options', JSON.stringify(options)) +
      part('file', `Name,Address${'\nAnn,1 Quay'.repeat(30)}`) +
      '--part--',
    { 'content-type': 'multipart/form-data; boundary=part' },
  );
  await expectTitles(app, expect.stringMatching(/^30 /));
});

test('with permission denied, the list still updates and Profile offers the settings', async () => {
  tray.answer = false;
  const app = await launchSignedIn(server);
  await app.addTask({ reference: 'C-1' });
  await app.screen.findByRole('button', { name: /C-1/ });
  expect(tray.shown).toEqual([]);

  await press(app, 'Profile');
  await press(app, 'Allow notifications');
  await app.waitFor(() => expect(phone.system.settingsOpened).toBe(1));
});

test("signing out clears the tray and the service, and the next agent opens none of the last one's", async () => {
  const app = await launchSignedIn(server);
  await expectService(app, isAndroid);
  await app.addTask({ reference: 'D-1' });
  await expectTitles(app, 'New task: D-1');
  const [lastAgents] = tray.shown;

  await press(app, 'Profile');
  await press(app, 'Sign out');
  await app.screen.findByLabelText('Login ID');
  expect(tray.shown).toEqual([]);
  await expectService(app, false);

  tray.tap(lastAgents);
  await signIn(app, await app.company.addAgent());
  await press(app, 'Profile');
  await press(app, /test notification/i);
  await expectTitles(app, 'Notifications work');
  expect(
    phone.network.requests.filter(({ url }) =>
      url.includes(lastAgents.data.taskId),
    ),
  ).toEqual([]);
});

test('the phone is registered, trying again until the server has it', async () => {
  const statuses = [];
  phone.network.intercept = async ({ url }, send) => {
    if (!url.endsWith('/devices')) {
      return send();
    }
    if (statuses.length === 0) {
      statuses.push('lost');
      throw new Error('The network connection was lost.');
    }
    const reply = await send();
    statuses.push(reply.status);
    return reply;
  };
  const app = await launchSignedIn(server);
  await app.waitFor(() => expect(statuses).toEqual(['lost', 204]));
});

if (isAndroid) {
  test('swiped away, the app still tells of a task, and a tap opens it in the same session', async () => {
    const first = await launchSignedIn(server);
    await expectService(first, true);
    await closeScreens();
    await first.addTask({ reference: 'E-1' });
    await expectTitles(first, 'New task: E-1');

    tray.tap(tray.shown[0]);
    await expectDetail(await openScreens(), 'E-1');
    expect(
      phone.network.requests.filter(({ url }) => url.endsWith('/devices')),
    ).toHaveLength(1);
  });

  test('with only the tasks channel turned off, Profile offers the settings too', async () => {
    tray.blocked = ['tasks'];
    const app = await launchSignedIn(server);
    await press(app, 'Profile');
    await press(app, 'Allow notifications');
    await app.waitFor(() => expect(phone.system.settingsOpened).toBe(1));
  });
}
