import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cp, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { parse as parsePlist } from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';
import { APP_SCHEME } from '../../contract/signInLink.js';
import { fonts } from '../src/Device/fonts.js';
import { FIREBASE_FILES } from './firebase.js';
import { readCode, syntaxErrorsIn } from './testing/nativeCode.mjs';
import {
  APP_ID,
  captures,
  inApp,
  missing,
  read,
  readJson,
  readScript,
  readXml,
  schemesAskedAbout,
} from './testing/projectFiles.mjs';

const SOURCES = 'ios/FleetField';
const PROJECT = 'ios/FleetField.xcodeproj';
const info = parsePlist(read(SOURCES, 'Info.plist'));
const swift = readCode(SOURCES, 'AppDelegate.swift');
const podfile = readScript('ios/Podfile');
const { objects } = xcode.project(inApp(PROJECT, 'project.pbxproj')).parseSync()
  .hash.project;

const unquoted = text => text.replaceAll('"', '');
const all = kind =>
  Object.values(objects[kind]).filter(each => typeof each === 'object');

test('the Swift parses', () => {
  const text = read(SOURCES, 'AppDelegate.swift');
  assert.deepEqual(syntaxErrorsIn('swift', text), []);
});

test('right-to-left is off', () => {
  assert.match(swift, /RCTI18nUtil\.sharedInstance\(\)\.allowRTL\(false\)/);
});

test('LSApplicationQueriesSchemes holds each scheme that the Navigate sheet asks about', () => {
  assert.deepEqual(info.LSApplicationQueriesSchemes, schemesAskedAbout('ios'));
});

test('a sign-in link reaches React Native', () => {
  assert.deepEqual(info.CFBundleURLTypes[0].CFBundleURLSchemes, [APP_SCHEME]);
  assert.match(swift, /launchOptions\[\.url] = /);
  assert.match(swift, /openURLContexts[^}]+RCTLinkingManager\.application/);
});

test('a scene makes the window, and no pod targets an iOS that Xcode refuses', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  assert.deepEqual(
    captures(swift, /class (\w+):.*UIWindowSceneDelegate/g).map(
      name => `$(PRODUCT_MODULE_NAME).${name}`,
    ),
    [scene.UISceneDelegateClassName],
  );
  assert.deepEqual(captures(swift, /UIWindow\((\w+):/g), ['windowScene']);
  assert.match(podfile, /DEPLOYMENT_TARGET'] = min_ios_version_supported/);
});

test('with frameworks, which Firebase needs, React Native is built from source', () => {
  const prebuiltParts = captures(
    read('../node_modules/react-native/scripts/react_native_pods.rb'),
    /ENV\['(RCT_USE_\w+)'] == '0' \? '0' : '1'/g,
  );
  const [withFrameworks] = captures(podfile, /use_frameworks!(.+?)^end/gms);
  assert.ok(prebuiltParts.includes('RCT_USE_PREBUILT_RNCORE'));
  assert.deepEqual(
    captures(withFrameworks, /ENV\['(\w+)'] = '0'/g).sort(),
    prebuiltParts.sort(),
  );
});

test('each permission has a usage text, and plain HTTP stays off', () => {
  for (const use of ['Camera', 'PhotoLibrary', 'LocationWhenInUse']) {
    assert.match(info[`NS${use}UsageDescription`], /^Fleet Field \w/);
  }
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test('the app has one id, name and version throughout', () => {
  const { name, displayName } = readJson('app.json');
  const settings = all('XCBuildConfiguration')
    .map(({ buildSettings }) => buildSettings)
    .filter(({ INFOPLIST_FILE }) => INFOPLIST_FILE)
    .map(each => [
      each.PRODUCT_BUNDLE_IDENTIFIER,
      each.MARKETING_VERSION,
      `ios/${each.INFOPLIST_FILE}`,
    ]);
  const { version } = readJson('package.json');
  const expected = [APP_ID, version, `${SOURCES}/Info.plist`];
  assert.deepEqual(settings, [expected, expected]);
  assert.equal(info.CFBundleDisplayName, displayName);
  assert.ok(swift.includes(`Name: "${name}"`));
  assert.ok(podfile.includes(`target '${name}'`));
});

test('every object and file that the project names exists', () => {
  const scheme = `${PROJECT}/xcshareddata/xcschemes/FleetField.xcscheme`;
  assert.ok(readXml(scheme).Scheme);
  const defined = Object.assign({}, ...Object.values(objects));
  const text = read(PROJECT, 'project.pbxproj') + read(scheme);
  const ids = captures(text, /\b([0-9A-F]{24})\b/g);
  assert.deepEqual(
    ids.filter(id => !defined[id]),
    [],
  );
  // CocoaPods writes the .xcconfig files.
  const files = all('PBXFileReference')
    .filter(({ sourceTree }) => sourceTree === '"<group>"')
    .map(reference => `ios/${unquoted(reference.path)}`)
    .filter(file => !file.endsWith('.xcconfig'));
  const scripts = captures(text, /\$SRCROOT\/([\w.-]+)/g).map(f => `ios/${f}`);
  assert.deepEqual(scripts, ['ios/prepare-build.sh']);
  assert.deepEqual(missing([...files, ...scripts, 'ios/.xcode.env']), []);
});

test('the fonts, launch screen and privacy manifest are copied into the app', () => {
  const textFonts = Object.values(fonts).map(family => `${family}.ttf`);
  // The icon font's own pod copies that one.
  assert.deepEqual(info.UIAppFonts, [...textFonts, 'Ionicons.ttf']);
  const copied = all('PBXResourcesBuildPhase')[0].files.map(({ value }) => {
    const { fileRef } = objects.PBXBuildFile[value];
    return path.basename(unquoted(objects.PBXFileReference[fileRef].path));
  });
  assert.deepEqual(copied, [
    `${info.UILaunchStoryboardName}.storyboard`,
    'Images.xcassets',
    ...textFonts,
    'PrivacyInfo.xcprivacy',
  ]);
});

test('the icon is one that the App Store takes, and the launch logo exists', async () => {
  const imageOf = set => {
    const folder = `${SOURCES}/Images.xcassets/${set}`;
    const [{ filename }] = readJson(folder, 'Contents.json').images;
    return sharp(inApp(folder, filename)).metadata();
  };
  const icon = await imageOf('AppIcon.appiconset');
  assert.deepEqual([icon.width, icon.hasAlpha], [1024, false]);
  const [storyboard] = readXml(SOURCES, 'LaunchScreen.storyboard').document;
  const [{ name, width }] = storyboard.resources[0].image;
  assert.equal((await imageOf(`${name}.imageset`)).width, width * 3);
});

test('the privacy manifest declares what is collected, and no tracking', () => {
  const privacy = parsePlist(read(SOURCES, 'PrivacyInfo.xcprivacy'));
  const collected = privacy.NSPrivacyCollectedDataTypes.map(
    each => each.NSPrivacyCollectedDataType,
  );
  for (const kind of ['Name', 'PhotosorVideos', 'DeviceID']) {
    assert.ok(collected.includes(`NSPrivacyCollectedDataType${kind}`), kind);
  }
  assert.equal(privacy.NSPrivacyTracking, false);
});

test('the resizer is patched of what no longer builds', () => {
  const resizer = '../node_modules/@bam.tech/react-native-image-resizer';
  assert.doesNotMatch(
    read(resizer, 'react-native-image-resizer.podspec') +
      read(resizer, 'ios/ImageResizer.mm'),
    /RCT-Folly|AssetsLibrary/,
  );
});

test('the build phase refuses a release over http, and copies the Firebase file', async t => {
  const app = await mkdtemp(path.join(tmpdir(), 'fleet-field-ios-'));
  t.after(() => rm(app, { recursive: true }));
  for (const file of ['native/checkRelease.js', `${SOURCES}/Info.plist`]) {
    await cp(inApp(file), path.join(app, file));
  }
  const build = async (CONFIGURATION, serverUrl) => {
    const settings = JSON.stringify({ serverUrl });
    await writeFile(path.join(app, 'build-settings.json'), settings);
    return spawnSync('bash', [inApp('ios/prepare-build.sh')], {
      encoding: 'utf8',
      env: {
        PATH: process.env.PATH,
        CONFIGURATION,
        REACT_NATIVE_PATH: inApp('../node_modules/react-native'),
        SRCROOT: path.join(app, 'ios'),
        TARGET_BUILD_DIR: app,
      },
    });
  };

  assert.equal((await build('Debug', 'http://localhost:8080')).status, 0);
  const refused = await build('Release', 'http://localhost:8080');
  assert.equal(refused.status, 1);
  assert.match(refused.stderr, /needs an https server/);

  await writeFile(path.join(app, FIREBASE_FILES.ios), '');
  assert.equal((await build('Release', 'https://fleet.example')).status, 0);
  assert.ok((await readdir(app)).includes(path.basename(FIREBASE_FILES.ios)));
  assert.ok(podfile.includes(FIREBASE_FILES.ios.slice(4)));
});
