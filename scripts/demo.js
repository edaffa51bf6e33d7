// A throwaway company on the real server, filled through its API.
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import sharp from 'sharp';
import { generatePassword } from '../server/auth/passwords.js';
import {
  addCompany,
  bodyOf,
  signInAgent,
  startServer,
} from '../server/testing/index.js';
import { HOUR } from '../server/times.js';
import { ADMIN_EMAIL, AGENTS, COMPANY, UNASSIGNED } from './demoCompany.js';

const PARCEL_AT_A_DOOR = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200">
  <path fill="#d9cfc0" d="M0 0h900v1200H0z"/><path fill="#8d8f94" d="M0 930h900v270H0z"/>
  <path fill="#fff" d="M190 70h520v860H190z"/><path fill="#1f4a5f" d="M225 105h450v825H225z"/>
  <path fill="#183b4c" d="M275 170h150v300H275zM475 170h150v300H475zM275 620h150v250H275zM475 620h150v250H475z"/>
  <path fill="#d8b24a" d="M370 525h160v40H370z"/>
  <path fill="#b9854a" d="M330 830h330v250H330z"/><path fill="#e0c291" d="M470 830h50v250h-50z"/>
  <path fill="#fff" d="M545 970h90v65h-90z"/></svg>`;

const addTask = (company, { hours, stage, note, ...fields }, agentId) => {
  const [windowStart, windowEnd] = hours.map(
    hour => new Date(new Date().setMinutes(0, 0, 0) + hour * HOUR),
  );
  return company.addTask({
    ...fields,
    recipientPhone: `+44 7700 900${randomInt(200, 999)}`,
    windowStart,
    windowEnd,
    agentId,
  });
};

const addAgent = async (server, company, { isOnline, tasks, ...details }) => {
  const agent = await company.addAgent(details);
  if (isOnline) {
    const phone = await signInAgent(server, agent, { model: 'Demo phone' });
    await bodyOf(phone.setAvailability('online'));
    for (const planned of tasks) {
      const task = await addTask(company, planned, agent.id);
      if (planned.stage) {
        await bodyOf(phone.start(task));
      }
      if (planned.stage === 'completed') {
        const drawing = sharp(Buffer.from(PARCEL_AT_A_DOOR));
        const bytes = await drawing.jpeg().toBuffer();
        await bodyOf(phone.upload(task, { bytes }));
        await bodyOf(phone.complete(task, { note: planned.note }));
      }
    }
    const { seq } = await bodyOf(phone.get('/agent'));
    await bodyOf(phone.post('/agent/check-in', { waiting: 0, seq }));
  }
  return agent;
};

// npm passes Ctrl-C on, so it can arrive twice.
const stopping = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => stopping.abort());
}
const stopped = once(stopping.signal, 'abort');

const server = await startServer({ databaseUrl: null, hashCost: undefined });
try {
  const company = await addCompany(server, {
    companyName: COMPANY,
    email: ADMIN_EMAIL,
    password: generatePassword(),
  });
  const agents = [];
  for (const agent of AGENTS) {
    agents.push(await addAgent(server, company, agent));
  }
  await Promise.all(UNASSIGNED.map(task => addTask(company, task)));

  const account = (name, loginId, password) =>
    `  ${name.padEnd(14)}${loginId.padEnd(23)}${password}`;
  console.log(
    [
      `${COMPANY} is running. Ctrl-C stops it and deletes its data.\n`,
      `Dashboard    ${server.url}/dashboard/`,
      account('Admin', company.email, company.password),
      `\nAgents' app  ${server.url}/app/`,
      ...agents.map(one => account(one.name, one.loginId, one.password)),
    ].join('\n'),
  );
  await stopped;
} finally {
  await server.stop();
}
