// `npm test` runs the quick stages. `npm test -- server lint` runs the stages
// or groups named.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { stripVTControlCharacters } from 'node:util';
import { missingPackages, settingsFor } from './programs.js';
import { GROUPS, STAGES } from './stages.js';
import { tally } from './tally.js';

// Each stage runs up to two workers, which spend much of their time waiting.
const STAGES_AT_ONCE = Math.max(2, Math.floor(availableParallelism() / 2));

// Ctrl-C reaches the running stages too. Staying alive lets them clean up.
let isInterrupted = false;
process.once('SIGINT', () => {
  isInterrupted = true;
});

const execute = async ([command, ...words], settings) => {
  const child = spawn(command, words, {
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }
  const [exitCode] = await once(child, 'close');
  return { exitCode, output: stripVTControlCharacters(output) };
};

const attempt = async ({ command, programs = [] }) => {
  try {
    return await execute(command(), settingsFor(programs));
  } catch (error) {
    return { exitCode: 1, output: error.message };
  }
};

const runStage = async (name, results) => {
  const stage = STAGES[name];
  const startedAt = Date.now();
  console.log(`${name}: started`);
  const outcome =
    isInterrupted || results.get(stage.after)?.failed
      ? { exitCode: 1, output: 'Not run, because an earlier stage failed.' }
      : await attempt(stage);
  const { passed, failed } = tally({ ...stage, ...outcome });
  if (failed > 0) {
    console.log(`\n${outcome.output.trim()}\n`);
  }
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  console.log(
    `${name}: ${failed > 0 ? 'FAILED' : 'ok'} (${passed} of ${passed + failed}, ${seconds} s)`,
  );
  results.set(name, { passed, failed });
};

const runStages = async names => {
  const results = new Map();
  const waiting = new Set(names);
  const running = new Set();
  const isReady = name =>
    !STAGES[name].after || results.has(STAGES[name].after);
  while (results.size < names.length) {
    const room = STAGES_AT_ONCE - running.size;
    for (const name of [...waiting].filter(isReady).slice(0, room)) {
      waiting.delete(name);
      const run = runStage(name, results).then(() => running.delete(run));
      running.add(run);
    }
    await Promise.race(running);
  }
  return results;
};

const refuse = message => {
  console.error(message);
  process.exit(2);
};

const stagesFor = words => {
  const named =
    words.length > 0
      ? words.flatMap(word => GROUPS[word] ?? word)
      : GROUPS.quick;
  const unknown = named.find(name => !GROUPS.all.includes(name));
  if (unknown) {
    const choices = [...GROUPS.all, ...Object.keys(GROUPS)];
    refuse(
      `No stage is called "${unknown}". Choose from: ${choices.join(' ')}`,
    );
  }
  const needed = named.flatMap(name => [name, STAGES[name].after]);
  return GROUPS.all.filter(name => needed.includes(name));
};

process.chdir(join(import.meta.dirname, '..'));
const chosen = stagesFor(process.argv.slice(2));
const missing = missingPackages(
  chosen.flatMap(name => STAGES[name].programs ?? []),
);
if (missing.length > 0) {
  refuse(
    `These tests need more programs. On Debian: sudo apt-get install ${missing.join(' ')}`,
  );
}
const results = [...(await runStages(chosen))];
const sum = kind => results.reduce((count, [, one]) => count + one[kind], 0);
const failedStages = results.filter(([, { failed }]) => failed > 0);
if (failedStages.length > 0) {
  const names = failedStages.map(([name]) => name).join(' ');
  console.log(`\nTo run the failed stages again: npm test -- ${names}`);
  process.exitCode = 1;
}
console.log(`\n${sum('passed')} passed, ${sum('failed')} failed`);
