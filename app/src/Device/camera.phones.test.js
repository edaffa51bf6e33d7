import { launchSignedIn, press, withServer } from '../../testing/app.js';
import { plainPhoto } from '../../testing/doubles/camera.js';
import { phone } from '../../testing/phone.js';

const server = withServer();

const openCamera = async () => {
  const app = await launchSignedIn(server, { reference: 'P-1' });
  await press(app, /P-1/);
  await press(app, 'Start');
  await press(app, 'Add photo');
  return app;
};

const receivedPhoto = async ({ company, tasks, waitFor }) => {
  const url = await waitFor(
    async () => (await company.readTask(tasks[0])).photos[0].storageUrl,
  );
  return global.outside.sharp((await company.admin.get(url)).body).metadata();
};

test('a photo from the camera reaches the admin at 1600 pixels', async () => {
  phone.camera.scene = await plainPhoto(1440, 1920);
  const app = await openCamera();
  await press(app, 'Take photo');
  expect(await receivedPhoto(app)).toMatchObject({ width: 1200, height: 1600 });
});

test('acceptance check 11: a refusal offers the settings and the gallery', async () => {
  phone.camera.answer = false;
  const app = await openCamera();
  await press(app, 'Open settings');
  expect(phone.system.settingsOpened).toBe(1);

  phone.camera.gallery = [await plainPhoto(800, 600)];
  await press(app, 'Choose from gallery');
  expect(await receivedPhoto(app)).toMatchObject({ width: 800 });
});

test('coming back from the settings opens the camera only if it was allowed there', async () => {
  phone.camera.answer = false;
  const app = await openCamera();
  const visitSettings = async () => {
    await press(app, 'Open settings');
    phone.system.setState('background');
  };

  await visitSettings();
  phone.system.setState('active');
  await visitSettings();
  phone.camera.status = 'authorized';
  phone.system.setState('active');
  expect(
    await app.screen.findByRole('button', { name: 'Take photo' }),
  ).toBeEnabled();
});
