import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { addCompany, bodyOf, client, runCli } from '../../testing/index.js';

// A company with something in every table and a task in every state.
export const addWorkday = async (server, scratch, details) => {
  const company = await addCompany(server, details);
  const agent = await company.signedInAgent({
    loginId: '+447400123456',
    password: 'an agent passphrase',
  });
  const colleague = await company.addAgent({ name: 'Søren 🚚' });
  const forAgent = (reference, fields) =>
    company.addTask({ reference, agentId: agent.id, ...fields });

  await bodyOf(agent.setAvailability('online', { key: 'first-switch' }));
  await bodyOf(agent.post('/devices', { token: 'abc', platform: 'android' }));
  await client(server).post('/auth/login', {
    loginId: colleague.loginId,
    password: 'not their password',
  });

  const delivered = await forAgent('DELIVERED', {
    address: '7 Rue de l’Église, Orléans',
    lat: 47.902964,
    lng: 1.909251,
    windowStart: '2026-03-02T09:00:00.123Z',
    windowEnd: '2026-03-02T11:00:00.000Z',
  });
  await agent.deliver(delivered, { note: 'Left with "Zoë" 📦' });

  const started = await forAgent('STARTED');
  await bodyOf(agent.start(await bodyOf(agent.problem(started))));
  await bodyOf(company.edit(started, { recipientName: 'Next door' }));
  await bodyOf(agent.upload(started));
  const blurred = await bodyOf(agent.upload(started));
  await bodyOf(agent.delete(`/tasks/${started.id}/photos/${blurred.id}`));

  const cancelled = await forAgent('CANCELLED');
  await bodyOf(company.cancel(cancelled));
  await agent.start(cancelled);
  await bodyOf(agent.upload(cancelled));

  await bodyOf(company.assign(await forAgent('REASSIGNED'), colleague));
  await company.addTask({ reference: 'UNASSIGNED' });
  // Caught up, so that nothing the admin sees depends on the phone's session.
  await agent.checkIn({ waiting: 1 });

  const file = join(scratch, 'addresses.csv');
  await writeFile(file, 'address,lat,lon\n3 Quay Road,50.1,-5.1\n');
  const importing = ['import', file, '--admin-email', company.email];
  await runCli(server, ['addresses', ...importing]);
  return { company, agent };
};

// What an admin can see of it, photos' bytes included.
export const seenBy = async admin => {
  const read = path => bodyOf(admin.get(path));
  const { tasks: listed } = await read('/admin/tasks?limit=100');
  const tasks = await Promise.all(
    listed.map(({ id }) => read(`/admin/tasks/${id}`)),
  );
  const photos = tasks.flatMap(task => [
    ...task.photos,
    ...task.lateWork.photos,
  ]);
  return {
    tasks,
    photos: await Promise.all(photos.map(({ storageUrl }) => read(storageUrl))),
    agents: await read('/admin/agents'),
    search: await read('/admin/tasks?q=orléans'),
    pins: await read('/admin/geocode?q=3 Quay Road'),
    earlierPins: await read('/admin/geocode?q=église'),
  };
};
