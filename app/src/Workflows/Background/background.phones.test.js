import {
  closeApp,
  launchProcess,
  launchSignedIn,
  press,
  withServer,
} from '../../../testing/app.js';
import { phone } from '../../../testing/phone.js';

const server = withServer();
const { services, notifications: tray } = phone;
const MINUTE = 60_000;

const titles = () => tray.shown.map(({ title }) => title);
const expectServices = (app, ...names) =>
  app.waitFor(() => expect([...services.running]).toEqual(names));
const expectScheduled = (app, count) =>
  app.waitFor(() => expect(tray.scheduled.size).toBe(count));
const reopen = () => {
  phone.system.setState('background');
  phone.system.setState('active');
};

if (phone.platform === 'ios') {
  test('unsent work asks for background time, then for the agent, until it is sent', async () => {
    const app = await launchSignedIn(server, { reference: 'A-1' });
    await app.screen.findByText('A-1');
    expect(services.hasExtraTime).toBe(false);
    phone.network.setSignal(false);
    await press(app, 'Availability', 'switch');
    await press(app, /A-1/);
    await press(app, 'Start');
    await app.screen.findByRole('button', { name: 'Add photo' });
    expect(services.hasExtraTime).toBe(true);

    phone.system.setState('background');
    services.hasExtraTime = false;
    await tray.passTime(MINUTE);
    expect(titles()).toEqual(['Open Fleet Field to send 2 changes']);

    phone.system.setState('active');
    await app.waitFor(() => expect(services.hasExtraTime).toBe(true));
    await expectScheduled(app, 1);
    phone.network.setSignal(true);
    await app.waitFor(() => expect(services.hasExtraTime).toBe(false));
    await tray.passTime(MINUTE);
    expect(titles()).toEqual([]);
  });
} else {
  test('only an agent at work holds the wake lock, and each service returns without a crash after Android stops it', async () => {
    const app = await launchSignedIn(server);
    const expectToReturn = async name => {
      await expectServices(app, name);
      services.stopUnasked();
      reopen();
      await expectServices(app, name);
    };
    await expectToReturn('plain');
    await press(app, 'Availability', 'switch');
    await expectToReturn('wakeLock');
    reopen();
    reopen();
    await press(app, 'Availability', 'switch');
    await expectServices(app, 'plain');
    await expectScheduled(app, 0);

    await press(app, 'Profile');
    await press(app, /battery/i);
    expect(tray.batterySettingsOpened).toBe(1);
    await press(app, /Online/, 'switch');
    await expectServices(app);
  });

  test('after a kill, sync starts with no screen, and if Android will not restart it the agent is told', async () => {
    const first = await launchSignedIn(server);
    await press(first, 'Availability', 'switch');
    await first.addTask();
    await first.waitFor(() => expect(tray.shown.splice(0)).toHaveLength(1));

    const restarted = await launchProcess(server);
    services.redeliver();
    await first.addTask({ reference: 'B-1' });
    await restarted.waitFor(() => expect(titles()).toEqual(['New task: B-1']));
    await expectServices(restarted, 'wakeLock');

    // As after an app update. Showing the reminder starts the process too.
    await closeApp();
    tray.shown = [];
    await tray.passTime(6 * MINUTE);
    const woken = await launchProcess(server);
    await first.addTask({ reference: 'B-2' });
    await woken.waitFor(() =>
      expect(titles()).toEqual([
        'Open Fleet Field to get your tasks',
        'New task: B-2',
      ]),
    );
    expect(services.running.size).toBe(0);

    tray.tap(tray.shown[0]);
    await expectServices(woken, 'wakeLock');
  });
}
