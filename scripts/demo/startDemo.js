import { generatePassword } from '../../server/auth/passwords.js';
import {
  addCompany,
  bodyOf,
  signInAgent,
  startServer,
} from '../../server/testing/index.js';
import { DAY, MINUTE, SECOND } from '../../server/times.js';
import { AGENTS, COMPANY, DISPATCHERS } from './company.js';
import { planWorkday } from './workday.js';

const addPeople = async server => {
  const company = await addCompany(server, {
    companyName: COMPANY.name,
    email: DISPATCHERS[0],
    password: generatePassword(),
  });
  await bodyOf(company.admin.patch('/admin/company', COMPANY));
  const second = await bodyOf(
    company.admin.post('/admin/admins', { email: DISPATCHERS[1] }),
  );
  const phones = await Promise.all(
    AGENTS.map(async agent =>
      signInAgent(server, await company.addAgent(agent), {
        model: 'Demo phone',
      }),
    ),
  );
  return { company, admins: [company, { ...second, ...second.admin }], phones };
};

const loginLine = ({ name = 'Admin', email, loginId = email, password }) =>
  `  ${name.padEnd(16)}${loginId.padEnd(23)}${password}`;

// A throwaway server whose company has worked a day, through the real API on a
// clock that is wound forward.
export const startDemo = async () => {
  const now = Date.now();
  let pastTime = now - 2 * DAY;
  const server = await startServer({
    databaseUrl: null,
    hashCost: undefined,
    accessTokenSeconds: (30 * DAY) / SECOND,
    now: () => pastTime ?? Date.now(),
  });
  try {
    const { company, admins, phones } = await addPeople(server);
    for (const { time, act } of await planWorkday({ company, phones, now })) {
      pastTime = Math.round(time);
      await act();
    }
    pastTime = null;

    // Without check-ins, the board would soon call every agent Quiet.
    const checkAllIn = () =>
      Promise.allSettled(phones.map(phone => phone.checkIn()));
    await checkAllIn();
    setInterval(checkAllIn, MINUTE).unref();

    const describe = url =>
      [
        `${COMPANY.name} is running. Ctrl-C stops it and deletes its data.\n`,
        `Dashboard    ${url}/dashboard/`,
        ...admins.map(loginLine),
        `\nAgents' app  ${url}/app/`,
        ...phones.map(loginLine),
      ].join('\n');
    return { server, describe };
  } catch (error) {
    await server.stop();
    throw error;
  }
};
