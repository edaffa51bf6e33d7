// The steps of a phone build that need neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { hasFirebase } from './firebase.js';
import { inApp, missing, readJson } from './testing/projectFiles.mjs';
import {
  buildRelease,
  CLI,
  MAX_BYTECODE_BYTES,
  MODULES,
  node,
  runCodegen,
} from './testing/releaseBundle.mjs';

const output = await mkdtemp(path.join(tmpdir(), 'fleet-field-native-'));
after(() => rm(output, { recursive: true }));

const isFirebase = name => name.startsWith('@react-native-firebase/');
const dependencies = Object.keys(readJson('package.json').dependencies);
const nativeLibraries = platform =>
  dependencies
    .filter(name => missing([`../node_modules/${name}/android`]).length === 0)
    .filter(name => hasFirebase(platform) || !isFirebase(name))
    .sort();

for (const platform of ['android', 'ios']) {
  test(`${platform}: every native library is autolinked, and Firebase only with its file`, async () => {
    const { stdout } = await node(CLI, 'config', '--platform', platform);
    const config = JSON.parse(stdout);
    const linked = Object.values(config.dependencies)
      .filter(({ platforms }) => platforms[platform])
      .map(({ name }) => name);
    assert.deepEqual(linked.sort(), nativeLibraries(platform));
    assert.equal(config.project[platform].sourceDir, inApp(platform));
  });

  test(`${platform}: codegen accepts every library's specs`, async () => {
    const folder = path.join(output, `codegen-${platform}`);
    await runCodegen(platform, { folder, scratch: output });
    const files = (await readdir(folder, { recursive: true })).join('\n');
    assert.match(files, /ImageResizerSpec/);
  });

  test(`${platform}: the release bundle builds and compiles to Hermes bytecode`, async t => {
    const { size, map } = await buildRelease(platform, output);
    t.diagnostic(`${platform} bytecode: ${(size / 1e6).toFixed(2)} MB`);
    assert.ok(size < MAX_BYTECODE_BYTES, `${size} bytes of bytecode`);
    const { sources } = JSON.parse(await readFile(map));
    const holds = pattern => sources.some(source => pattern.test(source));
    assert.equal(holds(/@react-native-firebase/), hasFirebase(platform));
    assert.equal(holds(/Device\/\w+\.web\.js/), false);
    // The sheet library installs an older copy, which has no native half here.
    const libraries = new Set(
      sources.map(
        source => /.*node_modules\/react-native[^/]*/.exec(source)?.[0],
      ),
    );
    const worklets = [...libraries].filter(name => name?.endsWith('-worklets'));
    assert.deepEqual(worklets, [path.join(MODULES, 'react-native-worklets')]);
  });
}
