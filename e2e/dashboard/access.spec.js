import { addPhone } from '../support/agentPhone.js';
import {
  button,
  card,
  field,
  heading,
  link,
} from '../support/dashboardSteps.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';

const MARKUP = `<img src=x onerror="throw 1"><b>${'W'.repeat(120)}</b>`;
const TABLET = { width: 768, height: 1024 };

for (const [colorScheme, viewport] of [
  ['light', { width: 360, height: 740 }],
  ['dark', { width: 1280, height: 800 }],
]) {
  test(`every page is accessible, fits a tablet and ${viewport.width} px and shows text as text in ${colorScheme}`, async ({
    dashboard: page,
    company,
  }) => {
    const phone = await addPhone(company, { name: MARKUP });
    const task = await phone.receiveTask({
      reference: MARKUP,
      recipientName: MARKUP,
      senderName: MARKUP,
      address: MARKUP,
      remarks: MARKUP,
    });
    await company.addTask({ recipientName: MARKUP });
    await phone.start(task);
    await phone.upload(task);
    await phone.problem(task, { reason: 'other', note: MARKUP });
    await phone.checkIn({ waiting: 1 });
    await company.admin.patch('/admin/company', { name: MARKUP });
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);

    for (const path of [
      '',
      '?show=check',
      'tasks',
      `tasks/${task.id}`,
      `tasks/${task.id}/edit`,
      'company',
      'agents',
      `agents/${phone.id}`,
    ]) {
      await page.goto(`/dashboard/${path}`);
      const main = page.getByRole('main');
      await expect(
        main
          .getByText(MARKUP)
          .or(main.locator(`[value='${MARKUP}']`))
          .first(),
      ).toBeVisible();
      await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(
        0,
      );
      // Checks a button's colours under the pointer too.
      await main.locator('.mantine-Button-root').first().hover();
      await expectAccessible(page);
      for (const size of [TABLET, viewport]) {
        await page.setViewportSize(size);
        const overflowing = await page
          .locator('html, [role=region]')
          .evaluateAll(boxes =>
            boxes
              .filter(box => box.scrollWidth > box.clientWidth)
              .map(box => box.tagName),
          );
        expect(overflowing, `/${path} at ${size.width} px`).toEqual([]);
      }
    }
  });
}

test('a task is created, assigned and cancelled by keyboard alone', async ({
  dashboard: page,
  company,
}) => {
  await addPhone(company, { name: 'Ana Silva' });
  await addPhone(company, { name: 'Ben Okafor' });
  await expect(link(page, 'Ben Okafor')).toBeVisible();
  const { keyboard } = page;
  const tabTo = async target => {
    await expect(target).toBeVisible();
    await expect(async () => {
      await keyboard.press('Tab');
      expect(await target.evaluate(node => node.matches(':focus'))).toBe(true);
    }).toPass({ intervals: [0], timeout: 15_000 });
  };
  const press = async target => {
    await tabTo(target);
    await keyboard.press('Enter');
  };

  await press(link(page, 'Skip to the page'));
  await press(link(page, 'New task'));
  await expect(field(page, 'Recipient name')).toBeFocused();
  await keyboard.type('Nora Quinn');
  await tabTo(field(page, 'Address'));
  await keyboard.type('4 Mill Lane');
  await tabTo(page.getByRole('combobox', { name: 'Agent' }));
  await keyboard.type('ben');
  await expect(page.getByRole('option')).toHaveText([/Ben Okafor/]);
  await keyboard.press('Enter');
  await press(button(page, 'Save'));
  await expect(card(page, 'Job')).toContainText('Ben Okafor');

  await press(button(page, 'Cancel task'));
  await expect(button(page, 'Keep task')).toBeFocused();
  await keyboard.press('Escape');
  await expect(button(page, 'Cancel task')).toBeFocused();
  await keyboard.press('Enter');
  await press(button(page.getByRole('dialog'), 'Cancel task'));
  await expect(heading(page).locator('..')).toContainText('Cancelled');
});
