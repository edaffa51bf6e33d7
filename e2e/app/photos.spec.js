import sharp from 'sharp';
import { bodyOf, jpeg, signInAgent } from '../../server/testing/index.js';
import {
  addPhotos,
  button,
  cardOf,
  chooseFromGallery,
  deliver,
  expect,
  expectAllSent,
  field,
  goBack,
  loseSignal,
  plainPhoto,
  prepareDelivery,
  refuseNextPhoto,
  regainSignal,
  tab,
  test,
  text,
  WITH_CAMERA,
} from './testing/phone.js';

test.use(WITH_CAMERA);

const uploadsOf = async (company, task) =>
  Promise.all(
    (await company.readTask(task)).photos.map(
      async ({ storageUrl }) => (await company.admin.get(storageUrl)).body,
    ),
  );

// Stored on its side with a tag that says so: upright, the red half is on top.
const sidewaysPhoto = () =>
  sharp({
    create: { width: 2000, height: 3000, channels: 3, background: 'red' },
  })
    .extend({ right: 2000, background: 'blue' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
    })
    .jpeg()
    .toBuffer();

test('a photo arrives upright, at 1600 px, under 1 MB and without its location', async ({
  page,
  startNewTask,
  company,
}) => {
  const task = await startNewTask();
  await addPhotos(page, [
    await sidewaysPhoto(),
    await jpeg({ width: 1600, height: 1600 }),
  ]);
  await expectAllSent(page);

  const uploads = await uploadsOf(company, task);
  const [upright, noise] = uploads.toSorted((a, b) => a.length - b.length);
  const { width, height, exif, orientation } = await sharp(upright).metadata();
  expect({ width, height, exif, orientation }).toEqual({
    width: 1200,
    height: 1600,
  });
  const [red, , blue] = await sharp(upright)
    .extract({ left: 1100, top: 100, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(red - blue).toBeGreaterThan(200);
  expect(noise.length).toBeLessThanOrEqual(1024 * 1024);
});

const untilListening = async starting => {
  const worker = await starting;
  await expect
    .poll(() => worker.evaluate(() => Boolean(self.onmessage)))
    .toBe(true);
  return worker;
};

test('the camera’s photo is encoded by a worker, or by the page until that has loaded', async ({
  page,
  context,
  startNewTask,
  company,
}) => {
  const task = await startNewTask();
  const asked = new Promise(resolve => context.route(/jpegWorker/, resolve));
  await button(page, 'Add photo').click();
  await button(page, 'Take photo').click();
  await expect(button(page, 'Photo 1, Sent')).toBeVisible();

  const starting = page.waitForEvent('worker');
  await (await asked).fallback();
  await untilListening(starting);
  await page.evaluate(() => delete window.OffscreenCanvas);
  await button(page, 'Take photo').click();
  await expect(button(page, 'Photo 2, Sent')).toBeVisible();

  const uploads = await uploadsOf(company, task);
  const photo = { format: 'jpeg', width: 1600, height: 900 };
  expect(
    await Promise.all(uploads.map(one => sharp(one).metadata())),
  ).toMatchObject([photo, photo]);
});

test('where the worker cannot encode a photo, trying again works', async ({
  page,
  startNewTask,
}) => {
  await startNewTask();
  const starting = page.waitForEvent('worker');
  await button(page, 'Add photo').click();
  const worker = await untilListening(starting);
  await worker.evaluate(() => delete self.OffscreenCanvas);
  await button(page, 'Take photo').click();
  await expect(text(page, /could not be taken. Try again/)).toBeVisible();
  await button(page, 'Take photo').click();
  await expect(button(page, 'Photo 1, Sent')).toBeVisible();
});

test('the camera stays open for more, previews each photo, and can remove one', async ({
  page,
  startNewTask,
  company,
}) => {
  const task = await startNewTask();
  await button(page, 'Add photo').click();
  const shutter = await button(page, 'Take photo').boundingBox();
  for (const count of [1, 2, 3, 4, 5]) {
    await button(page, 'Take photo').click();
    await expect(button(page, `Photo ${count}, Sent`)).toBeInViewport({
      ratio: 1,
    });
  }
  await expect(button(page, 'Take photo')).toBeDisabled();
  expect(await button(page, 'Take photo').boundingBox()).toEqual(shutter);
  await button(page, 'Remove photo 1').click();
  await button(page, 'Remove photo').click();
  await expect(text(page, 'Proof photos · 4 of 5')).toBeVisible();

  await chooseFromGallery(page, [Buffer.from('not a picture')]);
  await expect(page.getByRole('alert')).toContainText(
    'Your browser cannot read this file as a photo',
  );
  const heicHeader = '\0\0\0\x18ftypheic\0\0\0\0mif1heic';
  await chooseFromGallery(page, [Buffer.from(heicHeader)]);
  await expect(page.getByRole('alert')).toContainText(
    'Your browser cannot read this HEIC file as a photo',
  );
  await goBack(page);
  await expectAllSent(page);
  expect(await uploadsOf(company, task)).toHaveLength(4);
});

test('the agent is told of chosen photos that do not fit', async ({
  page,
  startNewTask,
}) => {
  await startNewTask();
  await button(page, 'Add photo').click();
  await chooseFromGallery(page, Array(7).fill(await plainPhoto()));
  await expect(text(page, '2 photos left out. A task takes 5.')).toBeVisible();
  await expect(text(page, '5 of 5')).toBeVisible();
});

test('after the only photo of a pending Complete is removed, new ones wait for a new Confirm', async ({
  page,
  openNewTask,
  readSynced,
  company,
}) => {
  await refuseNextPhoto(page);
  const task = await openNewTask();
  await deliver(page, 'In the porch');
  await expect(text(page, 'Saved in History, but not sent')).toBeVisible();
  await tab(page, 'History').click();
  await cardOf(page, task).click();
  await button(page, 'Remove').click();
  await button(page, 'Remove photo').click();

  await button(page, 'Add photo').click();
  for (const count of [1, 2, 3]) {
    await button(page, 'Take photo').click();
    await expect(button(page, `Photo ${count}, Sent`)).toBeVisible();
  }
  expect((await company.readTask(task)).status).toBe('in_progress');
  await button(page, 'Complete').click();
  await expect(field(page, 'Note')).toHaveValue('In the porch');
  await button(page, 'Confirm').click();
  const { status, photos } = await readSynced(task);
  expect([status, photos.length]).toEqual(['completed', 3]);
});

test('the camera stops, and says why, when another phone completes the task', async ({
  page,
  startNewTask,
  agent,
  server,
}) => {
  const task = await startNewTask();
  await button(page, 'Add photo').click();
  await expect(button(page, 'Take photo')).toBeVisible();

  await (await signInAgent(server, agent)).deliver(task);
  await expect(text(page, 'This task is already completed')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
});

test('on Confirm, a photo loses its cross when the task is cancelled', async ({
  page,
  openNewTask,
  company,
}) => {
  const task = await openNewTask();
  await prepareDelivery(page);
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await bodyOf(company.cancel(task));
  await expect(text(page, 'This task was changed by your admin')).toBeVisible();
  await expect(button(page, 'Remove photo 1')).toHaveCount(0);
});

test('a finished task’s photo says when it needs a signal, then loads and zooms', async ({
  page,
  openNewTask,
}) => {
  const photo = page.getByRole('img', { name: 'Photo 1' }).last();
  const message = text(page, 'This photo is not on the phone');
  const task = await openNewTask();
  await deliver(page);
  await expectAllSent(page);
  await loseSignal(page);
  await tab(page, 'History').click();
  await cardOf(page, task).click();
  await button(page, 'Photo 1, Sent').click();
  await expect(message).toBeVisible();
  await expect(button(page, 'Try again')).toBeVisible();

  await regainSignal(page);
  await expect(photo).toHaveJSProperty('naturalWidth', 640);
  await expect(text(page, 'Chosen from the gallery')).toBeVisible();
  const widthOnScreen = async () => (await photo.boundingBox()).width;
  const fitted = await widthOnScreen();
  await page.mouse.dblclick(195, 250);
  await expect.poll(widthOnScreen).toBeGreaterThan(fitted * 1.5);
});
