import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { plainPhoto } from '../../testing/doubles/camera.js';
import { phone } from '../../testing/phone.js';
import { requestCameraAccess } from './Camera';
import { pickFromGallery } from './gallery';
import { device } from './index.js';

const { sharp } = global.outside;
const { photoFiles, secrets, links } = device;

const keep = async bytes => {
  await photoFiles.keep(`file://${phone.files.addTemporary(bytes)}`, 'a.jpg');
  return phone.files.read(photoFiles.uriOf('a.jpg'));
};

describe('a kept photo', () => {
  test('is an upright JPEG of 1600 pixels with no location', async () => {
    // The tag says to turn it clockwise, which brings the left edge to the top.
    const sky = { input: await plainPhoto(200, 1500, 'blue'), top: 0, left: 0 };
    const sideways = await sharp(await plainPhoto(2000, 1500, 'black'))
      .composite([sky])
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N' } })
      .toBuffer();
    const kept = sharp(await keep(sideways));
    const { exif, ...shape } = await kept.metadata();
    expect(shape).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
    expect(exif).toBeUndefined();
    const topCentre = { left: 600, top: 10, width: 1, height: 1 };
    const [, , blue] = await kept.extract(topCentre).raw().toBuffer();
    expect(blue).toBeGreaterThan(240);
  });

  test('is not enlarged, and is a JPEG whatever it was', async () => {
    const png = await sharp(await plainPhoto(300, 200))
      .png()
      .toBuffer();
    const kept = await sharp(await keep(png)).metadata();
    expect(kept).toMatchObject({ format: 'jpeg', width: 300, height: 200 });
  });

  test('fits in 1 MB however noisy, leaving no drafts or source behind', async () => {
    const raw = { width: 1600, height: 1600, channels: 3 };
    const noise = sharp(randomBytes(1600 * 1600 * 3), { raw });
    const kept = await keep(await noise.jpeg({ quality: 100 }).toBuffer());
    expect(kept.length).toBeLessThanOrEqual(1024 * 1024);
    expect(phone.files.items.size).toBe(1);
  });

  test('leaves a source alone that is not a temporary copy', async () => {
    phone.files.items.set('/Pictures/own.jpg', await plainPhoto());
    await photoFiles.keep('file:///Pictures/own.jpg', 'a.jpg');
    expect(phone.files.items.has('/Pictures/own.jpg')).toBe(true);
  });

  test('leaves no copy behind when it cannot be read', async () => {
    await expect(keep(Buffer.from('not a picture'))).rejects.toThrow();
    expect(phone.files.items.size).toBe(0);
  });

  test('is listed until removed, and removing twice is fine', async () => {
    expect(await photoFiles.list()).toEqual([]);
    await keep(await plainPhoto());
    expect(await photoFiles.list()).toEqual(['a.jpg']);
    await photoFiles.remove('a.jpg');
    await photoFiles.remove('a.jpg');
    expect(await photoFiles.exists('a.jpg')).toBe(false);
  });
});

test('the gallery gives the chosen photos, and none on Cancel', async () => {
  expect(await pickFromGallery(2)).toEqual([]);
  phone.camera.gallery = Array(2).fill(await plainPhoto());
  expect(await pickFromGallery(2)).toHaveLength(2);
});

test('the gallery’s copies are all removed, but none that is still to be kept', async () => {
  phone.camera.gallery = [await plainPhoto()];
  const uris = [...(await pickFromGallery(1)), ...(await pickFromGallery(1))];
  await photoFiles.keep(uris[0], 'a.jpg');
  await photoFiles.keep(uris[1], 'b.jpg');
  expect([...phone.files.items.keys()]).toEqual(phone.files.kept());
});

if (phone.platform === 'ios') {
  test('saved tasks and photos stay out of iCloud', async () => {
    jest.isolateModules(() => require('./storage'));
    await keep(await plainPhoto());
    expect([...phone.files.notBackedUp]).toEqual([
      '/app/Library/Application Support',
      '/app/Documents/photos',
    ]);
  });
}

test('a first refusal of the camera is a no, and the settings can undo it', async () => {
  phone.camera.answer = false;
  expect(await requestCameraAccess()).toBe(false);
  phone.camera.status = 'authorized';
  expect(await requestCameraAccess()).toBe(true);
});

test('a change still shows for an agent who never clears the tray', async () => {
  const ids = Array.from({ length: 60 }, (_, index) => `change-${index}`);
  const data = { agentId: 'agent' };
  await device.notifier.requestPermission();
  for (const id of ids) {
    await device.notifier.show({ id, title: 'New task', body: 'Leeds', data });
  }
  const shown = phone.notifications.shown.map(({ id }) => id);
  expect(shown.slice(-15)).toEqual(ids.slice(-15));
});

test('a secret stays on this device, and a keychain fault is not "none"', async () => {
  await secrets.write('session', 'token');
  expect(await secrets.read('session')).toBe('token');
  expect(await secrets.read('other')).toBeNull();
  expect([...phone.keychain.items.values()][0].accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
  phone.keychain.failReads = true;
  await expect(secrets.read('session')).rejects.toThrow();
});

test('the signal is reported when it changes, also during a suspension', async () => {
  const reported = [];
  const stop = device.onConnectivityChange(connected =>
    reported.push(connected),
  );
  phone.network.setSignal(true);
  phone.network.setSignal(false);
  phone.network.connected = true;
  phone.system.setState('active');
  await new Promise(setImmediate);
  stop();
  expect(reported).toEqual([false, true]);
});

test('a call fails on a device that cannot place one, but not by being cancelled', async () => {
  phone.system.confirmsCall = false;
  await expect(links.call('07400123456')).resolves.toBeUndefined();
  phone.system.schemes = [];
  await expect(links.call('07400123456')).rejects.toThrow('Unable to open');
});

describe('the stream', () => {
  let server;
  afterEach(() => server.close().closeAllConnections());

  const openStream = async (respond, signal = new AbortController().signal) => {
    server = createServer((_request, reply) => respond(reply));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const pieces = [];
    const result = await device.openStream({
      url: `http://127.0.0.1:${server.address().port}`,
      headers: {},
      signal,
      onText: text => {
        pieces.push(text);
        server.emit('received');
      },
    });
    return { ...result, pieces };
  };
  const writeThen = next => reply => {
    reply.writeHead(200, { 'content-type': 'text/event-stream' }).write('one');
    server.once('received', () => next(reply));
  };

  test('passes on each piece once, as it arrives', async () => {
    expect(await openStream(writeThen(reply => reply.end('two')))).toEqual({
      status: 200,
      pieces: ['one', 'two'],
    });
  });

  test('does not take a Wi-Fi login page for events', async () => {
    expect(await openStream(reply => reply.end('<html>'))).toEqual({
      status: 200,
      text: '<html>',
      pieces: [],
    });
  });

  test('rejects when cut off', async () => {
    const cut = writeThen(reply => reply.destroy());
    await expect(openStream(cut)).rejects.toThrow('cut off');
  });

  test('rejects when aborted', async () => {
    const controller = new AbortController();
    const abort = writeThen(() => controller.abort());
    await expect(openStream(abort, controller.signal)).rejects.toThrow();
  });
});
