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
  return global.outside.sharp((await company.admin.get(url)).body);
};

test('the camera rests during a call and returns by itself, and its photo reaches the admin lit, at 1600 pixels', async () => {
  phone.camera.scene = await plainPhoto(1440, 1920, 'white');
  phone.camera.isDark = true;
  const app = await openCamera();
  const camera = () => app.screen.UNSAFE_getByType('Camera').props;
  await app.waitFor(() => expect(camera().isActive).toBe(true));

  phone.system.setState('background');
  await app.waitFor(() => expect(camera().isActive).toBe(false));
  camera().onError(new Error('Another app has the camera'));
  await app.screen.findByText('The camera did not start');
  phone.system.setState('active');
  await app.waitFor(() => expect(camera().isActive).toBe(true));

  await press(app, 'Take photo');
  const photo = await receivedPhoto(app);
  expect(await photo.metadata()).toMatchObject({ width: 1200, height: 1600 });
  expect((await photo.stats()).channels[0].mean).toBeGreaterThan(240);
});

test('acceptance check 11: a refusal offers the settings and the gallery', async () => {
  phone.camera.answer = false;
  const app = await openCamera();
  await press(app, 'Open settings');
  expect(phone.system.settingsOpened).toBe(1);

  phone.camera.gallery = [await plainPhoto(800, 600)];
  await press(app, 'Choose from gallery');
  expect(await (await receivedPhoto(app)).metadata()).toMatchObject({
    width: 800,
  });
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
