// Runs a test command against a throwaway PostgreSQL cluster:
//   node scripts/withPostgres.js node --test server/tasks/steps.test.js
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startCluster } from './postgres.js';

// Ctrl-C reaches the command too. Staying alive lets the cluster be removed.
process.on('SIGINT', () => {});

const [command, ...words] = process.argv.slice(2);
const cluster = await startCluster();
try {
  const child = spawn(command, words, {
    env: { ...process.env, FLEET_FIELD_TEST_DATABASE_URL: cluster.url },
    stdio: 'inherit',
  });
  const [exitCode] = await once(child, 'close');
  process.exitCode = exitCode ?? 1;
} finally {
  await cluster.stop();
}
