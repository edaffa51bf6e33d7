import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { text as readText } from 'node:stream/consumers';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { buildApp } from '../../../server/app.js';
import { backUp } from '../../../server/backup/backUp.js';
import { restore } from '../../../server/backup/restore.js';
import { CHEAP_HASH } from '../../../server/testing/index.js';
import { storeCompany } from '../../../server/testing/startServer.js';

// Every commit is still synced, which costs nothing on a disk in memory.
const SCRATCH = existsSync('/dev/shm') ? '/dev/shm' : tmpdir();
const ADMIN_PASSWORD = 'a long admin passphrase';

const isUsingDisk = () =>
  process.getActiveResourcesInfo().some(name => /^(FS|Close)Req/.test(name));

// Until the server has done all that it can with the bytes it has so far.
const diskSettled = async () => {
  do {
    await nextTurn();
  } while (isUsingDisk());
};

// The real server and database, called in this process on a virtual clock.
// Tokens are short-lived, so that most days see one expire.
export const startSimulatedServer = async ({
  accessTokenSeconds = 90,
} = {}) => {
  const folder = await mkdtemp(join(SCRATCH, 'fleet-field-simulation-'));
  const [dataDir, backupDir] = [join(folder, 'data'), join(folder, 'backup')];
  let clock = { now: () => Date.UTC(2027, 0, 4, 8) };
  let reads = 0;
  let app;

  const boot = async () => {
    app = await buildApp({
      dataDir,
      now: () => clock.now(),
      hashCost: CHEAP_HASH,
      webRoot: null,
      accessTokenSeconds,
      // The link makes the heartbeats, on the virtual clock.
      heartbeatSeconds: 1e6,
    });
    const { database } = app.services;
    const { read } = database;
    database.read = work => {
      reads += 1;
      return read(work).finally(() => (reads -= 1));
    };
  };

  // Live events follow a reply, and time must not move until they are out.
  const inject = async options => {
    const reply = await app.inject(options);
    do {
      await nextTurn();
    } while (reads > 0);
    return reply;
  };

  const handle = async ({ method, url, params = {}, headers, data }) => {
    const given = Object.entries(params).filter(
      ([, value]) => (value ?? null) !== null,
    );
    const reply = await inject({
      method,
      url: given.length > 0 ? `${url}?${new URLSearchParams(given)}` : url,
      headers,
      payload: data,
    });
    return {
      status: reply.statusCode,
      headers: reply.headers,
      data: reply.body,
    };
  };

  // A request whose body comes a part at a time, and may never be finished.
  const openUpload = async request => {
    const body = new PassThrough();
    const reply = handle({ ...request, data: body });
    await diskSettled();
    return {
      write: bytes => {
        body.write(bytes);
        return diskSettled();
      },
      end: () => {
        body.end();
        return reply;
      },
      cut: () => {
        body.destroy(new Error('aborted'));
        return reply.then(diskSettled, diskSettled);
      },
    };
  };

  const openStream = async ({ url, headers, onText, onEnd }) => {
    const reply = await app.inject({ url, headers, payloadAsStream: true });
    if (reply.statusCode !== 200) {
      return { status: reply.statusCode, text: await readText(reply.stream()) };
    }
    reply
      .stream()
      .setEncoding('utf8')
      .on('data', onText)
      .on('end', onEnd)
      .on('error', onEnd);
    await inject({ url: '/health' });
    return { status: 200, close: () => reply.raw.res.destroy() };
  };

  // Gives admin(method, path, body), which throws on a refusal.
  const addCompanyAndSignIn = async () => {
    const email = `${randomUUID()}@example.com`;
    await storeCompany(app.services, {
      companyName: 'Couriers',
      email,
      password: ADMIN_PASSWORD,
    });
    const call = async (method, url, payload, cookie) => {
      const reply = await inject({ method, url, payload, headers: { cookie } });
      if (reply.statusCode >= 300) {
        throw new Error(`${method} ${url}: ${reply.statusCode} ${reply.body}`);
      }
      return reply;
    };
    let signedInAt = -Infinity;
    let signedInTo;
    let cookie = '';
    const asAdmin = async (...request) => {
      // A restore ends every session.
      if (app !== signedInTo || clock.now() - signedInAt > 3_600_000) {
        const login = { email, password: ADMIN_PASSWORD };
        const { headers } = await call('POST', '/admin/login', login, '');
        [cookie] = headers['set-cookie'][0].split(';');
        [signedInAt, signedInTo] = [clock.now(), app];
      }
      const [method, url, payload] = request;
      return call(method, url, payload, cookie);
    };
    const admin = async (method, path, body) => {
      const reply = await asAdmin(method, `/admin${path}`, body);
      return reply.body ? reply.json() : null;
    };
    admin.download = async url => (await asAdmin('GET', url)).rawPayload;
    return admin;
  };

  const restart = async whileDown => {
    await app.close();
    await whileDown?.();
    await boot();
  };
  const remove = path => rm(path, { recursive: true, force: true });

  await boot();
  return {
    now: () => clock.now(),
    follow: worldClock => {
      clock = worldClock;
    },
    handle,
    openUpload,
    openStream,
    addCompany: addCompanyAndSignIn,
    dataDir,
    restart,
    empty: () => restart(() => remove(dataDir)),
    backUp: async () => {
      await remove(backupDir);
      await backUp({ dataDir }, backupDir);
    },
    restore: () =>
      restart(async () => {
        await remove(dataDir);
        await restore(backupDir, { dataDir });
      }),
    stop: async () => {
      await app.close();
      await remove(folder);
    },
  };
};
