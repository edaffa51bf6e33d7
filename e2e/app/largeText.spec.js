import {
  addPhotos,
  availability,
  button,
  cardOf,
  expect,
  goBack,
  loseSignal,
  signIn,
  tab,
  test,
  waitingCount,
} from './testing/phone.js';

test.use({ viewport: { width: 320, height: 800 } });

// Runs in the page. Doubles every text style, even those that a phone caps.
const doubleText = () => {
  window.doubled ??= new WeakSet();
  for (const rule of [...document.styleSheets].flatMap(s => [...s.cssRules])) {
    if (rule.style && !window.doubled.has(rule)) {
      window.doubled.add(rule);
      ['fontSize', 'lineHeight']
        .filter(size => rule.style[size].endsWith('px'))
        .forEach(size => {
          rule.style[size] = `${parseFloat(rule.style[size]) * 2}px`;
        });
    }
  }
};

// Runs in the page. Gives each word that is split in two or runs off the screen.
const findBrokenWords = () =>
  [...document.querySelectorAll('[dir=auto]')]
    .filter(element => element.checkVisibility({ visibilityProperty: true }))
    .filter(element => getComputedStyle(element).whiteSpace !== 'nowrap')
    // On a phone, titles and the connection strip stop growing at 150%.
    .filter(element => !element.closest('h1, [role=status]'))
    .flatMap(element => [...element.childNodes])
    .flatMap(node =>
      [...(node.data ?? '').matchAll(/(?<!\S)[\w:]{2,10}(?!\S)/g)].filter(
        word => {
          const range = new Range();
          range.setStart(node, word.index);
          range.setEnd(node, word.index + word[0].length);
          const [first, ...more] = range.getClientRects();
          return more.length > 0 || first.right > window.innerWidth;
        },
      ),
    )
    .map(([word]) => word);

test('with text at 200% on 320 points, a delivery can be made and no word is broken', async ({
  page,
  agent,
  assign,
}) => {
  const task = await assign({ reference: 'ORD20418', remarks: 'Ring twice' });
  const check = async landmark => {
    await expect(landmark).toBeVisible();
    await page.evaluate(doubleText);
    await expect.poll(() => page.evaluate(findBrokenWords)).toEqual([]);
  };

  await page.goto('/app/');
  await check(page.getByText('Forgot password'));
  await expect(page.getByText('Forgot password')).toHaveCSS(
    'font-size',
    '32px',
  );
  await expect(page.locator('img')).toBeInViewport({ ratio: 1 });
  await signIn(page, agent);
  await button(page, 'Not now').click();
  await check(cardOf(page, task));
  await loseSignal(page);
  await availability(page).click();

  await cardOf(page, task).click();
  await button(page, 'Start').click();
  await check(page.getByText('Pending').last());
  await button(page, 'Navigate').click();
  await check(button(page, 'Waze'));
  await button(page, 'Close').click();
  await button(page, 'Report a problem').click();
  await check(button(page, 'Send report'));
  await goBack(page);
  await addPhotos(page);
  await button(page, 'Complete').click();
  await check(page.getByLabel('Note'));
  await button(page, 'Confirm').click();

  await tab(page, 'History').click();
  await check(cardOf(page, task));
  await waitingCount(page).click();
  await check(page.getByText('Going Online'));
  await goBack(page);
  await button(page, 'Profile').click();
  await check(button(page, 'Change password'));
});

test('on 320 points, the four buttons of a task stand in two even columns', async ({
  page,
  startNewTask,
}) => {
  await startNewTask();
  await expect(button(page, 'Complete')).toBeVisible();
  const [navigate, photo, problem, complete] = await Promise.all(
    ['Navigate', 'Add photo', 'Report a problem', 'Complete'].map(name =>
      button(page, name).boundingBox(),
    ),
  );
  expect([photo.y, complete.y]).toEqual([navigate.y, problem.y]);
  expect(Math.abs(photo.width - complete.width)).toBeLessThan(1);
});
