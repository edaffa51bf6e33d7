import { setTimeout } from 'node:timers/promises';
import sharp from 'sharp';
import { jpeg } from '../../server/testing/index.js';
import { addPhotos, expect, test } from './testing/phone.js';

test('after a broken upload, the browser sends the photo in pieces', async ({
  page,
  startNewTask,
  readSynced,
  company,
}) => {
  await page.route('**/photos', route =>
    setTimeout(4500).then(() => route.abort('connectionreset')),
  );
  const task = await startNewTask();
  const secondPiece = page.waitForRequest(/uploads.*offset=[1-9]/);
  await addPhotos(page, [await jpeg({ width: 640, height: 480 })]);
  await secondPiece;

  const [{ storageUrl }] = (await readSynced(task)).photos;
  const { body } = await company.admin.get(storageUrl);
  expect(await sharp(body).raw().toBuffer()).toHaveLength(640 * 480 * 3);
});
