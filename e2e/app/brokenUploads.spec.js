import { setTimeout } from 'node:timers/promises';
import sharp from 'sharp';
import { jpeg } from '../../server/testing/index.js';
import {
  addPhotos,
  button,
  expect,
  expectAllSent,
  openTask,
  test,
} from './testing/phone.js';

test('after a broken upload, the browser sends the photo in pieces', async ({
  page,
  agent,
  assign,
  company,
}) => {
  const task = await assign();
  await page.route('**/photos', route =>
    setTimeout(4500).then(() => route.abort('connectionreset')),
  );
  await openTask(page, agent, task);
  await button(page, 'Start').click();
  const secondPiece = page.waitForRequest(/uploads.*offset=[1-9]/);
  await addPhotos(page, [await jpeg({ width: 640, height: 480 })]);
  await secondPiece;
  await expectAllSent(page);

  const [{ storageUrl }] = (await company.readTask(task)).photos;
  const { body } = await company.admin.get(storageUrl);
  expect(await sharp(body).raw().toBuffer()).toHaveLength(640 * 480 * 3);
});
