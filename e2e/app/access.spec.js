import {
  addPhotos,
  availability,
  button,
  cardOf,
  expect,
  expectAccessible,
  goBack,
  loseSignal,
  signIn,
  submitSignIn,
  tab,
  test,
  waitingCount,
} from './testing/phone.js';

const LONG_NAME = `Maria-Magdalena ${'Wolfeschlegelsteinhausen'.repeat(7)}`;
const ARABIC_ADDRESS = 'شارع الشيخ زايد، برج الإمارات، الطابق ١٢، دبي';

// Runs in the page. The photo strip scrolls sideways, but one photo fits.
const findMisfits = () =>
  [
    ...document.querySelectorAll(
      '[dir=auto], button, [role=tab], [role=switch], input',
    ),
  ]
    .filter(element => element.checkVisibility({ visibilityProperty: true }))
    .filter(element => {
      const { left, right, width, height } = element.getBoundingClientRect();
      const isTarget = element.matches('button, [role=tab], [role=switch]');
      return (
        left < 0 ||
        right > window.innerWidth ||
        (isTarget && Math.min(width, height) < 47.5)
      );
    })
    .map(element => element.ariaLabel ?? element.textContent);

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme, viewport: { width: 320, height: 640 } });

    test('every screen is accessible, and fits 320 points with long and right-to-left text', async ({
      page,
      company,
      edit,
    }) => {
      const agent = await company.addAgent({ name: LONG_NAME });
      const task = await company.addTask({
        agentId: agent.id,
        reference: 'R'.repeat(200),
        recipientName: LONG_NAME,
        recipientPhone: '+971 50 123 4567',
        address: ARABIC_ADDRESS,
        senderName: LONG_NAME,
        senderAddress: ARABIC_ADDRESS,
        remarks: `https://example.com/${'x'.repeat(200)}`,
      });
      const check = async landmark => {
        await expect(landmark).toBeVisible();
        await expectAccessible(page);
        expect(await page.evaluate(findMisfits)).toEqual([]);
      };
      const open = async (name, landmark) => {
        await button(page, name).click();
        await check(button(page, landmark));
      };

      await page.goto('/app/');
      await submitSignIn(page, { loginId: 'ana@', password: '' });
      await check(page.getByRole('alert').first());
      await signIn(page, agent);
      await availability(page).click();
      await check(cardOf(page, task));

      await cardOf(page, task).click();
      await button(page, 'Start').click();
      await edit(task, { address: `${ARABIC_ADDRESS} ٢` });
      await check(button(page, 'Navigate again'));
      await expect(
        page.getByTestId('updated-address').getByText(ARABIC_ADDRESS),
      ).toHaveCSS('direction', 'rtl');
      await open('Report a problem', 'Send report');
      await goBack(page);
      await open('Add photo', 'Open settings');
      await goBack(page);
      await loseSignal(page);
      await addPhotos(page);
      await button(page, 'Photo 1, Pending').click();
      await check(page.getByRole('img', { name: 'Photo 1' }).first());
      await goBack(page);
      await open('Complete', 'Confirm');
      await button(page, 'Confirm').click();

      await tab(page, 'History').click();
      await check(cardOf(page, task));
      await waitingCount(page).click();
      await check(button(page, 'Sync now'));
      await goBack(page);
      await open('Profile', 'Sign out');
      await open('Change password', 'Save password');
      await goBack(page);
      await open('Sign out', 'Sign out anyway');
    });
  });
}
