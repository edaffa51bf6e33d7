import { execFile, execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { appendFile, chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './freePort.js';
import { programPath } from './programs.js';

// PostgreSQL refuses to run as root.
const unprivileged = () => {
  const id = flag => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid?.() === 0 ? { uid: id('-u'), gid: id('-g') } : {};
};

// A throwaway cluster on loopback, in a temporary folder.
export const startCluster = async () => {
  const user = unprivileged();
  const folder = await mkdtemp(join(tmpdir(), 'fleet-field-postgres-'));
  const data = join(folder, 'data');
  const password = randomBytes(12).toString('hex');
  const port = await freePort();
  const pgCtl = (...words) =>
    promisify(execFile)(programPath('postgres'), ['-D', data, ...words], {
      ...user,
      cwd: folder,
    });
  const start = () => pgCtl('start', '--wait', '--log', 'server.log');
  // Immediate: no checkpoint, as in a crash.
  const crash = () => pgCtl('stop', '--wait', '--mode', 'immediate');

  await writeFile(join(folder, 'password'), password, { mode: 0o644 });
  if (user.uid) {
    await chown(folder, user.uid, user.gid);
  }
  await pgCtl(
    'initdb',
    '-o',
    '--username=postgres --pwfile=password --auth=scram-sha-256 --encoding=UTF8 --no-locale --no-sync',
  );
  await appendFile(
    join(data, 'postgresql.conf'),
    `listen_addresses = '127.0.0.1'
    port = ${port}
    unix_socket_directories = ''
    max_connections = 300
    `,
  );
  await start();

  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    start,
    crash,
    stop: async () => {
      await crash().finally(() => rm(folder, { recursive: true }));
    },
  };
};
