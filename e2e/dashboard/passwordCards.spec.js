import { randomUUID } from 'node:crypto';
import { signInAgent } from '../../server/testing/index.js';
import {
  button,
  dialog,
  fill,
  link,
  loseReply,
  openSection,
  passwordOnCard,
} from '../support/dashboardSteps.js';
import { expect, test } from '../support/fixtures.js';

// Each opens its dialog, and gives the login ID that the card will be for.
const FORMS = {
  'Add agent': async page => {
    const loginId = `${randomUUID()}@example.com`;
    await button(page, 'Add agent').click();
    await fill(page, { Name: 'Ben Okafor', 'Login ID': loginId });
    return { loginId, url: '**/admin/agents' };
  },
  'Reset password': async (page, company) => {
    const { name, loginId } = await company.addAgent({ name: randomUUID() });
    await link(page, name).click();
    await button(page, 'Reset password').click();
    return { loginId, url: '**/password' };
  },
};

// Sends the form, and lets its request through only once `leave` has closed it.
const submitAndLeave = async (page, { title, url }, leave) => {
  let release;
  const left = new Promise(resolve => (release = resolve));
  await page.route(url, route => left.then(() => route.fallback()));
  await button(dialog(page), title).click();
  await leave();
  await expect(dialog(page)).toHaveCount(0);
  release();
};

for (const [title, openForm] of Object.entries(FORMS)) {
  test(`${title} ends with a working card after Cancel, Back or a lost reply`, async ({
    dashboard: page,
    company,
    server,
  }) => {
    const interruptions = [
      url =>
        submitAndLeave(page, { title, url }, () =>
          button(dialog(page), 'Cancel').click(),
        ),
      url => submitAndLeave(page, { title, url }, () => page.goBack()),
      async () => {
        await button(dialog(page), title).click();
        await passwordOnCard(page);
        await page.goBack();
        await expect(button(page, title)).toHaveCount(0);
      },
      async url => {
        await loseReply(page, url);
        await button(dialog(page), title).click();
        await expect(dialog(page)).toContainText('No reply came');
        await button(dialog(page), title).click();
      },
    ];
    for (const interrupt of interruptions) {
      await openSection(page, 'Live board');
      await openSection(page, 'Agents');
      const { loginId, url } = await openForm(page, company);
      await interrupt(url);
      const password = await passwordOnCard(page);
      expect(await signInAgent(server, { loginId, password })).toMatchObject({
        passwordIsTemporary: true,
      });
      await button(page, 'Done').click();
    }
  });
}

test('a refusal that comes after Cancel is told too', async ({
  dashboard: page,
  company,
}) => {
  const title = 'Add agent';
  const { loginId } = await company.addAgent();
  await openSection(page, 'Agents');
  const { url } = await FORMS[title](page);
  await fill(page, { 'Login ID': loginId });
  await submitAndLeave(page, { title, url }, () =>
    button(page, 'Cancel').click(),
  );
  await expect(dialog(page).getByRole('alert')).toHaveText(
    /Nothing was changed.*already in use/,
  );
});
