// `npm run test:watch -- server/tasks` reruns those tests when their code is saved.
import { spawnSync } from 'node:child_process';
import { testsIn } from './testFiles.js';

const named = process.argv.slice(2);
const paths = named.length > 0 ? named : ['contract', 'server'];

const [command, ...words] = paths[0].startsWith('app')
  ? ['npm', 'test', '-w', 'app', '--', '--watchAll', ...paths]
  : [process.execPath, '--test', '--watch', ...paths.flatMap(testsIn)];
spawnSync(command, words, { stdio: 'inherit' });
