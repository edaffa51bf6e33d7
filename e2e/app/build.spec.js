import { gzipSync } from 'node:zlib';
import { button, expect, goBack, signOut, test } from './testing/phone.js';

test.use({ viewport: { width: 1280, height: 800 } });

test('the first load is under 600 KB of compressed script, and a wide window gets a phone’s column', async ({
  page,
}) => {
  const scripts = [];
  page.on('response', response => {
    if (response.request().resourceType() === 'script') {
      scripts.push(response.body());
    }
  });
  await page.goto('/app/');
  await expect(button(page, 'Sign in')).toBeVisible();

  const { length } = gzipSync(Buffer.concat(await Promise.all(scripts)));
  expect(length).toBeGreaterThan(100_000);
  expect(length).toBeLessThan(600_000);
  expect(await page.getByRole('main').boundingBox()).toMatchObject({
    x: 400,
    width: 480,
  });
});

test('a sheet, and Sign-in after a session, follow a window that shrinks', async ({
  page,
  openNewTask,
}) => {
  await page.setViewportSize({ width: 800, height: 1280 });
  await openNewTask();
  await button(page, 'Navigate').click();
  await expect(button(page, 'Copy address')).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(button(page, 'Copy address')).toBeInViewport({ ratio: 1 });

  await button(page, 'Close').click();
  await goBack(page);
  await signOut(page);
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.setViewportSize({ width: 1280, height: 500 });
  await expect(button(page, 'Sign in')).toBeInViewport({ ratio: 1 });
});
