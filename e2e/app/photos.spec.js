import sharp from 'sharp';
import { jpeg } from '../../server/testing/index.js';
import config from '../playwright.config.js';
import {
  addPhotos,
  button,
  chooseFromGallery,
  expect,
  expectAllSent,
  openTask,
  plainPhoto,
  test,
  text,
} from './testing/phone.js';

const { launchOptions } = config.use;
test.use({
  permissions: ['camera'],
  launchOptions: {
    ...launchOptions,
    args: [...launchOptions.args, '--use-fake-device-for-media-stream'],
  },
});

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
  agent,
  assign,
  company,
}) => {
  const task = await assign();
  await openTask(page, agent, task);
  await button(page, 'Start').click();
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

test('the camera stays open for more, previews each photo, and can remove one', async ({
  page,
  agent,
  assign,
  company,
}) => {
  const task = await assign();
  await openTask(page, agent, task);
  await button(page, 'Start').click();
  await button(page, 'Add photo').click();
  for (const count of [1, 2, 3, 4, 5]) {
    await button(page, 'Take photo').click();
    await expect(button(page, `Photo ${count}, Sent`)).toBeInViewport({
      ratio: 1,
    });
  }
  await expect(button(page, 'Take photo')).toBeDisabled();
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
  await button(page, 'Done').click();
  await expectAllSent(page);
  expect(await uploadsOf(company, task)).toHaveLength(4);
});

test('the agent is told of chosen photos that do not fit', async ({
  page,
  agent,
  assign,
}) => {
  await openTask(page, agent, await assign());
  await button(page, 'Start').click();
  await button(page, 'Add photo').click();
  await chooseFromGallery(page, Array(7).fill(await plainPhoto()));
  await expect(text(page, '2 photos left out. A task takes 5.')).toBeVisible();
  await expect(text(page, '5 of 5')).toBeVisible();
});
