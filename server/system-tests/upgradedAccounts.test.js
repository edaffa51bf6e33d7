import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hashToken } from '../auth/tokens.js';
import {
  bodyOf,
  client,
  signInAdmin,
  signInAgent,
  startServer,
} from '../testing/index.js';
import { ANA, DISPATCHER, firstFormatStorage } from './testing/firstFormat.js';

// Upgrades 1.0.0's data, after the SQL in `changes`, on the day of its last use.
const afterUpgrade = async (t, changes, check) => {
  const { storage, tables } = await firstFormatStorage(t, changes);
  const now = () => Math.max(...tables.agents.map(agent => agent.lastSeenAt));
  const server = await startServer({ ...storage, now });
  await check(server).finally(server.stop);
};

const deviceTokens = ({ app }) =>
  app.services.database.db.selectFrom('deviceTokens').select('token').execute();

test("a phone and a browser stay known, and the phone's count stays its own", t =>
  afterUpgrade(
    t,
    `update agents set waiting = 3 where sessionCount > 0;
     update sessions set deviceId = 'her phone';
     update adminSessions set tokenHash = '${hashToken('old')}'`,
    async server => {
      const afterStrangers = async (path, body, headers) => {
        const guess = { ...body, password: 'not the password', device: null };
        while ((await client(server).post(path, guess)).status === 401);
        return bodyOf(client(server).post(path, body, headers));
      };
      await afterStrangers('/admin/login', DISPATCHER, {
        cookie: 'fleet_field_admin=old',
      });
      const other = await signInAgent(server, ANA, { id: 'another phone' });
      const { agent } = await afterStrangers('/auth/login', {
        ...ANA,
        device: { id: 'her phone' },
      });
      assert.deepEqual(
        [other.waitingElsewhere, agent.waitingElsewhere],
        [3, 0],
      );
    },
  ));

test('a phone stays signed in and Online, and its device token ends with its session', t =>
  afterUpgrade(
    t,
    `update refreshTokens set tokenHash = '${hashToken('old')}'`,
    async server => {
      const { accessToken, refreshToken } = await bodyOf(
        client(server).post('/auth/refresh', { refreshToken: 'old' }),
      );
      const phone = client(server, { authorization: `Bearer ${accessToken}` });
      assert.equal((await bodyOf(phone.get('/agent'))).availability, 'online');
      assert.deepEqual(await deviceTokens(server), [{ token: 'abc' }]);
      await bodyOf(phone.post('/auth/logout', { refreshToken, waiting: 0 }));
      assert.deepEqual(await deviceTokens(server), []);
    },
  ));

test('an agent who was left Online with no phone is Offline, with no device token', t =>
  afterUpgrade(
    t,
    "update sessions set endReason = 'password_reset'",
    async server => {
      const admin = await signInAdmin(server, DISPATCHER);
      const [ana] = (await bodyOf(admin.get('/admin/agents'))).agents;
      assert.equal(ana.availability, 'offline');
      assert.deepEqual(await deviceTokens(server), []);
    },
  ));
