import { execFile } from 'node:child_process';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { APP, inApp } from './projectFiles.mjs';

export const MODULES = inApp('../node_modules');
export const CLI = path.join(MODULES, 'react-native/cli.js');
export const MAX_BYTECODE_BYTES = 6_000_000;
const HERMESC = path.join(
  MODULES,
  'hermes-compiler/hermesc',
  { linux: 'linux64-bin', darwin: 'osx-bin' }[process.platform],
  'hermesc',
);

const run = (file, args, env) =>
  promisify(execFile)(file, args, {
    cwd: APP,
    env: { ...process.env, ...env },
    maxBuffer: 2 ** 26,
  });
export const node = (...args) => run(process.execPath, args);

// Codegen never removes its temporary folders, so they go in `scratch`.
export const runCodegen = (platform, { folder, scratch }) =>
  run(
    process.execPath,
    [
      path.join(MODULES, 'react-native/scripts/generate-codegen-artifacts.js'),
      ...['--path', APP, '--targetPlatform', platform, '--outputPath', folder],
    ],
    { TMPDIR: scratch },
  );

// Builds into `folder`. Gives the bytecode's size and the source map's path.
export const buildRelease = async (platform, folder) => {
  const [bundle, map, bytecode] = ['js', 'map', 'hbc'].map(ending =>
    path.join(folder, `${platform}.${ending}`),
  );
  await node(
    ...[CLI, 'bundle', '--platform', platform, '--entry-file', 'index.js'],
    ...['--dev', 'false', '--minify', 'false', '--max-workers', '2'],
    ...['--bundle-output', bundle, '--sourcemap-output', map],
  );
  // With the flags that Gradle gives it.
  await run(HERMESC, [
    ...['-w', '-emit-binary', '-O', '-output-source-map'],
    ...['-out', bytecode, bundle],
  ]);
  return { size: (await stat(bytecode)).size, map };
};
