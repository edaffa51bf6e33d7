import { browserSignInLink } from '../../contract/signInLink.js';
import { client, signInAgent } from '../../server/testing/index.js';
import {
  availability,
  button,
  cardOf,
  expect,
  expectAllSent,
  field,
  goBack,
  loseSignal,
  openApp,
  openTask,
  portalPage,
  regainSignal,
  signIn,
  signOut,
  SMALL_PHONE,
  submitSignIn,
  tapRepeatedly,
  test,
  text,
} from './testing/phone.js';

test('each fault is told beside its field, and nothing is sent', async ({
  page,
}) => {
  const sent = [];
  page.on(
    'request',
    request => request.method() === 'POST' && sent.push(request.url()),
  );
  await page.goto('/app/');
  await submitSignIn(page, { loginId: '07400 123456', password: 'short' });
  await expect(field(page, 'Login ID')).toHaveAccessibleDescription(
    /Start with \+ and the country code/,
  );
  await expect(field(page, 'Password')).toHaveAccessibleDescription(
    'Use 8 or more characters',
  );
  await expect(page.getByRole('alert')).toHaveCount(2);
  await expect(field(page, 'Login ID')).toBeFocused();
  await button(page, 'Use +44 7400 123456').click();
  await expect(field(page, 'Login ID')).toHaveValue('+44 7400 123456');
  await field(page, 'Password').clear();
  await expect(page.getByRole('alert')).toHaveText([/Enter a password/]);
  expect(sent).toEqual([]);

  await expect(field(page, 'Password')).toHaveAttribute('type', 'password');
  await button(page, 'Show password').click();
  await expect(field(page, 'Password')).toHaveJSProperty('type', 'text');
  await button(page, 'Forgot password').click();
  await expect(
    text(page, 'Ask your company admin to reset your password.'),
  ).toBeVisible();
});

test('a small phone shows both fields with a refusal, and then all of the empty message', async ({
  page,
  agent,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await page.goto('/app/');
  await submitSignIn(page, { ...agent, password: 'not the password' });
  await expect(page.getByRole('alert')).toBeVisible();
  for (const label of ['Login ID', 'Password']) {
    await expect(field(page, label)).toBeInViewport({ ratio: 1 });
  }

  await signIn(page, agent);
  await expect(button(page, 'Change password')).toBeVisible();
  await expect(text(page, /^No tasks assigned/)).toBeInViewport({ ratio: 1 });
});

test('no signal, a captive portal or a 5xx is never shown as a wrong password', async ({
  page,
  agent,
}) => {
  const SERVER_FAULT = 'The server has a problem. Try again in a moment.';
  await page.goto('/app/');
  for (const [answer, message] of [
    [route => route.abort(), 'No connection'],
    [route => route.fulfill(portalPage(502)), SERVER_FAULT],
    [route => route.fulfill(portalPage(200)), 'No connection'],
    [route => route.fulfill(portalPage(503)), SERVER_FAULT],
    [route => route.fulfill(portalPage(401)), 'No connection'],
    [route => route.fulfill(portalPage(500)), SERVER_FAULT],
    [route => route.fulfill(portalPage(403)), 'No connection'],
  ]) {
    await page.route('**/{auth/login,health}', answer);
    await submitSignIn(page, agent);
    await expect(text(page, message)).toBeVisible();
  }
  await page.unrouteAll();
  await expect(field(page, 'Password')).toHaveValue(agent.password);
  await field(page, 'Password').press('Enter');
  await expect(availability(page)).toBeVisible();
});

test('Sign in makes one request however often it is tapped', async ({
  page,
  agent,
  company,
}) => {
  await page.goto('/app/');
  await field(page, 'Login ID').fill(agent.loginId);
  await field(page, 'Password').fill(agent.password);
  await tapRepeatedly(button(page, 'Sign in'), 5);
  await expect(text(page, /^No tasks assigned/)).toBeVisible();
  const { body } = await company.admin.get(
    `/admin/agents/${agent.id}/sessions`,
  );
  expect(body.sessions).toHaveLength(1);
});

test('a throttled agent is told how long to wait, and when the wait is over', async ({
  page,
  agent,
  server,
}) => {
  for (let failure = 0; failure < 10; failure += 1) {
    await client(server).post('/auth/login', {
      loginId: agent.loginId,
      password: 'not the password',
    });
  }
  await page.clock.install();
  await page.goto('/app/');
  await submitSignIn(page, agent);
  await expect(page.getByRole('alert')).toHaveText(
    /Too many triesWait \d+ seconds, then try again/,
  );
  await page.clock.fastForward(30_000);
  await expect(text(page, 'You can try again now')).toBeVisible();
});

test('a disabled agent is out at once, and is told so again at Sign-in', async ({
  page,
  agent,
  company,
}) => {
  await openApp(page, agent);
  await company.admin.patch(`/admin/agents/${agent.id}`, { active: false });
  await expect(page.getByRole('status')).toContainText(
    'Your account is disabled',
  );
  await submitSignIn(page, agent);
  await expect(page.getByRole('alert')).toContainText(
    'Your account is disabled',
  );
});

test('a reset session says why and what waits, which goes out once the agent is back', async ({
  page,
  openNewTask,
  readSynced,
  agent,
  company,
}) => {
  const task = await openNewTask();
  await loseSignal(page);
  await button(page, 'Start').click();
  await expect(text(page, 'Pending')).toBeVisible();
  const reset = await company.admin.post(
    `/admin/agents/${agent.id}/password`,
    {},
  );

  await regainSignal(page);
  const undashed = reset.body.password.replaceAll('-', ' ');
  await submitSignIn(page, { ...agent, password: undashed });
  await expect(page.getByRole('alert')).toContainText('incorrect');
  await expect(field(page, 'Password')).toHaveAccessibleDescription(/dashes/);
  await expect(page.getByRole('status')).toHaveText(
    /password.*1 change waiting/,
  );
  await field(page, 'Password').fill('a new try');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await signIn(page, { ...agent, password: reset.body.password });
  await expect(cardOf(page, task)).toContainText('In progress');
  expect((await readSynced(task)).status).toBe('in_progress');
});

test('Sign out forces Offline and remembers the login ID, but not the password', async ({
  page,
  agent,
  company,
}) => {
  const onServer = async () => (await company.readAgent(agent)).availability;
  await openApp(page, agent);
  await availability(page).click();
  await expect.poll(onServer).toBe('online');
  await button(page, 'Profile').click();
  for (const fact of [
    agent.name,
    agent.loginId,
    company.companyName,
    /^\d+\.\d+\.\d+$/,
  ]) {
    await expect(text(page, fact)).toBeVisible();
  }

  await button(page, 'Sign out').click();
  await expect.poll(onServer).toBe('offline');
  await page.reload();
  await expect(field(page, 'Login ID')).toHaveValue(agent.loginId);
  await expect(field(page, 'Password')).toHaveValue('');
});

test('a card’s login ID waits for the home-screen app, and gives way to a newer one', async ({
  page,
  company,
  agent,
}) => {
  const link = browserSignInLink('', agent.loginId);
  await page.goto(link);
  await expect(field(page, 'Login ID')).toHaveValue(agent.loginId);
  await button(page, 'Forgot password').click();
  await page.goto('/app/');
  await expect(field(page, 'Login ID')).toHaveValue(agent.loginId);

  await page.goto(link);
  await signIn(page, agent);
  const edit = { name: 'Ana Costa', loginId: `new-${agent.loginId}` };
  await company.admin.patch(`/admin/agents/${agent.id}`, edit);
  await expect(text(page, edit.name)).toBeVisible();
  await signOut(page);
  await expect(field(page, 'Login ID')).toHaveValue(edit.loginId);
  await page.reload();
  await expect(field(page, 'Login ID')).toHaveValue(edit.loginId);
});

test('on a shared phone, unsent work is warned of, kept, and hidden from the next agent', async ({
  page,
  agent,
  assign,
  company,
}) => {
  const task = await assign({ reference: 'PRIVATE-1' });
  const nextAgent = await company.addAgent({ name: 'Chen Wei' });
  const status = async () => (await company.readTask(task)).status;
  await openTask(page, agent, task);
  await loseSignal(page);
  await button(page, 'Start').click();
  await goBack(page);

  await signOut(page);
  await expect(
    page.getByRole('dialog', { name: '1 change not sent yet' }),
  ).toBeVisible();
  await button(page, 'Stay signed in').click();
  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();
  await expect(text(page, /^This phone holds unsent work/)).toBeVisible();
  await expect(page.locator('body')).not.toContainText('PRIVATE-1');

  await regainSignal(page);
  await signIn(page, nextAgent);
  await expect(text(page, /^No tasks assigned/)).toBeVisible();
  await expectAllSent(page);
  await signOut(page);
  await expect(text(page, /^This phone holds unsent work/)).toBeVisible();
  expect(await status()).toBe('assigned');

  await signIn(page, agent);
  await expect.poll(status).toBe('in_progress');
});

test('the invitation to change a temporary password can be put off, or taken up', async ({
  page,
  agent,
}) => {
  const invitation = text(page, 'Your password is temporary');
  const save = async chosen => {
    await field(page, 'New password').fill(chosen);
    await button(page, 'Save password').click();
  };
  await openApp(page, agent);
  await button(page, 'Not now').click();
  await expect(invitation).toHaveCount(0);
  await signOut(page);
  await signIn(page, agent);

  await button(page, 'Change password').click();
  await save(agent.password);
  await expect(page.getByRole('alert')).toContainText('not your current one');
  await expect(field(page, 'Current password')).toHaveCount(0);
  await save('password123');
  await expect(field(page, 'New password')).toHaveAccessibleDescription(
    /common/,
  );
  await save('otter lantern marble');
  await expect(availability(page)).toBeVisible();
  await expect(invitation).toHaveCount(0);

  await signOut(page);
  await signIn(page, { ...agent, password: 'otter lantern marble' });
  await button(page, 'Profile').click();
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(agent.password);
  await save('another three words');
  await expect(field(page, 'Current password')).toHaveAccessibleDescription(
    /incorrect/,
  );
});

test('the agent is told of work on another phone, and that the admin set them Offline', async ({
  page,
  agent,
  company,
  server,
}) => {
  const other = await signInAgent(server, agent, { id: 'other' });
  const report = waiting => other.post('/agent/check-in', { waiting, seq: 0 });
  const elsewhere = text(page, 'Another phone holds unsent work');
  await other.setAvailability('online');
  await report(3);
  await openApp(page, agent);
  await expect(elsewhere).toBeVisible();
  await report(0);
  await expect(elsewhere).toHaveCount(0);

  const told = text(page, 'Your admin set you Offline');
  await company.admin.put(`/admin/agents/${agent.id}/availability`, {
    availability: 'offline',
  });
  await expect(told).toBeVisible();
  await button(page, 'Go Online').click();
  await expect(availability(page)).toBeChecked();
  await expect(told).toHaveCount(0);
});

test('a second tab waits for the first to close', async ({
  page,
  context,
  agent,
}) => {
  await openApp(page, agent);
  const second = await context.newPage();
  await second.goto('/app/');
  await expect(
    text(second, 'Fleet Field is open in another tab'),
  ).toBeVisible();
  await page.close();
  await expect(availability(second)).toBeVisible();
});

test('a browser that blocks storage is told so, and not sent to another tab', async ({
  page,
}) => {
  await page.addInitScript(() => {
    navigator.locks.request = () =>
      Promise.reject(new DOMException('Blocked', 'SecurityError'));
  });
  await page.goto('/app/');
  await expect(page.getByText(/storage is not full or blocked/)).toBeVisible();
  await expect(button(page, 'Try again')).toBeVisible();
});
