import { launchApp, press, signIn, withServer } from '../../testing/app.js';
import { phone } from '../../testing/phone.js';

const server = withServer();

test('Call shows the number that it dials, offers a choice of two, and is absent when none is sure', async () => {
  const company = await server.addCompany();
  await company.admin.patch('/admin/company', {
    phone: '0113 496 0000',
    country: 'GB',
  });
  const agent = await company.addAgent();
  const task = await company.addTask({
    agentId: agent.id,
    reference: 'P-1',
    recipientPhone: 'Apt 4: 07700 900123 (2nd floor)',
    senderPhone: '07700900123/07700900456',
  });
  const app = await launchApp(server);
  const find = name => app.screen.queryByRole('button', { name });
  await signIn(app, agent);
  await press(app, /P-1/);

  await press(app, 'Call recipient');
  await app.screen.findByText('07700 900123');
  await press(app, 'Call office');
  await press(app, 'Call sender');
  await press(app, '07700 900456');
  await app.waitFor(() =>
    expect(phone.system.opened).toEqual([
      'tel:+447700900123',
      'tel:+441134960000',
      'tel:+447700900456',
    ]),
  );

  await company.edit(task, { recipientPhone: 'Flat 4, after 5pm' });
  await app.screen.findByText('Flat 4, after 5pm');
  expect(find('Call recipient')).toBeNull();
});
