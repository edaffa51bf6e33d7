import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { APP_SCHEME } from '../../contract/signInLink.js';
import { fonts } from '../src/Device/fonts.js';
import { darkPalette, lightPalette } from '../src/Theme/palettes.js';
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

const MAIN = 'android/app/src/main';
const SOURCES = `${MAIN}/java/${APP_ID.replaceAll('.', '/')}`;
const [manifest] = readXml(MAIN, 'AndroidManifest.xml').manifest;
const [application] = manifest.application;
const [activity] = application.activity;
const appGradle = readScript('android/app/build.gradle');

const namesOf = elements => elements.map(element => element['android:name']);
const schemesOf = intents =>
  intents
    .filter(({ action }) => namesOf(action)[0] === 'android.intent.action.VIEW')
    .flatMap(({ data }) => data.map(each => each['android:scheme']));

test('the Kotlin parses', () => {
  for (const file of readdirSync(inApp(SOURCES))) {
    assert.deepEqual(syntaxErrorsIn('kotlin', read(SOURCES, file)), [], file);
  }
});

test('the HTTP client is set up before React Native loads', () => {
  const kotlin = readCode(SOURCES, 'MainApplication.kt');
  assert.match(
    kotlin,
    /setOkHttpClientFactory { createHttpClient\(\) }\s+loadReactNative/,
  );
  assert.match(kotlin, /protocols\(listOf\(Protocol\.HTTP_1_1\)\)/);
  assert.match(kotlin, /connectTimeout\(10, TimeUnit\.SECONDS\)/);
  assert.match(kotlin, /maxRequestsPerHost = 32/);
});

test('right-to-left is off', () => {
  assert.equal(application['android:supportsRtl'], 'false');
});

test('the manifest asks for what the app uses, and no more', () => {
  const asked = manifest['uses-permission'].filter(p => !p['tools:node']);
  assert.deepEqual(
    namesOf(asked).map(name => name.replace('android.permission.', '')),
    [
      'INTERNET',
      'CAMERA',
      'POST_NOTIFICATIONS',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_SPECIAL_USE',
      'WAKE_LOCK',
    ],
  );
  assert.equal(application['android:allowBackup'], 'false');
});

test('<queries> holds each scheme that the Navigate sheet asks about', () => {
  assert.deepEqual(
    schemesOf(manifest.queries[0].intent),
    schemesAskedAbout('android'),
  );
});

test('a sign-in link reaches the one running activity', () => {
  assert.deepEqual(schemesOf(activity['intent-filter']), [APP_SCHEME]);
  assert.ok(
    namesOf(activity['intent-filter'][1].category).includes(
      'android.intent.category.BROWSABLE',
    ),
  );
  assert.equal(activity['android:launchMode'], 'singleTask');
});

test('a restored activity forgets the tap or link that first opened it, and keeps a new one', () => {
  const kotlin = readCode(SOURCES, 'MainActivity.kt');
  assert.match(kotlin, /isFromRecents = .+LAUNCHED_FROM_HISTORY/);
  assert.match(
    kotlin,
    /savedInstanceState != null \|\| isFromRecents\) {\s+setIntent\(Intent\(/,
  );
  assert.match(kotlin, /onNewIntent\(intent: Intent\) {\s+setIntent\(intent\)/);
});

test('a phone stays upright, as on iOS, since the fixed header and footer need its height', () => {
  assert.equal(activity['android:screenOrientation'], 'portrait');
});

test('each service is declared with the type that the app starts it with', () => {
  assert.deepEqual(namesOf(application.service), [
    'app.notifee.core.ForegroundService',
    'com.asterinet.react.bgactions.RNBackgroundActionsTask',
  ]);
  for (const service of application.service) {
    assert.equal(service['android:foregroundServiceType'], 'specialUse');
    assert.deepEqual(namesOf(service.property), [
      'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
    ]);
  }
  const [notifee] = application.service;
  assert.equal(notifee['tools:replace'], 'android:foregroundServiceType');
});

test('the app has one id and one name throughout', () => {
  const { name, displayName } = readJson('app.json');
  assert.deepEqual(captures(appGradle, /(?:namespace|applicationId) "(.+)"/g), [
    APP_ID,
    APP_ID,
  ]);
  for (const className of namesOf([application, activity])) {
    const source = readCode(SOURCES, `${className.slice(1)}.kt`);
    assert.ok(source.startsWith(`package ${APP_ID}\n`));
    assert.ok(source.includes(`\nclass ${className.slice(1)} : `));
  }
  assert.ok(
    readCode(SOURCES, 'MainActivity.kt').includes(`String = "${name}"`),
  );
  assert.ok(read(MAIN, 'res/values/strings.xml').includes(`>${displayName}<`));
});

test('every resource parses, and each one that is named exists', () => {
  const files = readdirSync(inApp(MAIN, 'res'), { recursive: true });
  const defined = new Set();
  let xml = read(MAIN, 'AndroidManifest.xml');
  for (const file of files.filter(path.extname)) {
    const { dir, name, ext } = path.parse(file);
    defined.add(`${dir.split('-')[0]}/${name}`);
    if (ext === '.xml') {
      const { resources = [{}] } = readXml(MAIN, 'res', file);
      for (const type of ['string', 'color', 'style']) {
        resources[0][type]?.forEach(it => defined.add(`${type}/${it.name}`));
      }
      xml += read(MAIN, 'res', file);
    }
  }
  const [smallIcon] = captures(
    read('src/Device/notifier.js'),
    /SMALL_ICON = '(\w+)'/g,
  );
  const named = [...captures(xml, /[">]@(\w+\/\w+)/g), `drawable/${smallIcon}`];
  // AppCompat supplies the abc_ ones.
  const unknown = named.filter(it => !defined.has(it) && !it.includes('/abc_'));
  assert.deepEqual(unknown, []);
});

test('the window has the colours of the palette', () => {
  const colorsIn = folder =>
    captures(read(MAIN, 'res', folder, 'colors.xml'), />(#\w+)</g);
  const { header, primary, page } = lightPalette;
  assert.deepEqual(colorsIn('values'), [header, primary, page]);
  assert.deepEqual(colorsIn('values-night'), [
    darkPalette.primary,
    darkPalette.page,
  ]);
});

test('every path that Gradle names exists', () => {
  const scripts = ['settings.gradle', 'build.gradle', 'app/build.gradle'];
  const paths = scripts.flatMap(script =>
    captures(readScript('android', script), /"((?:\.\.|app)\/[^"]+)"/g).map(
      named => path.posix.join('android', path.dirname(script), named),
    ),
  );
  assert.ok(paths.includes(FIREBASE_FILES.android));
  const required = paths.filter(file => file !== FIREBASE_FILES.android);
  assert.deepEqual(missing([...required, 'android/gradlew']), []);
});

test("a release stops without https or the user's own key, and never takes the debug key", () => {
  assert.match(
    appGradle,
    /"preReleaseBuild"\) {\s+task.dependsOn\(checkRelease\)/,
  );
  const [check] = captures(appGradle, /^def checkRelease = (.+?)^}/gms);
  assert.match(check, /native\/checkRelease\.js/);
  assert.match(check, /if \(!releaseKeystore\) {\s+throw /);
  assert.deepEqual(captures(appGradle, /signingConfigs\.(\w+)/g), ['release']);
});

test('each font is among the assets under its family name', () => {
  const [assets] = captures(appGradle, /assets\.srcDir\(file\("(.+)"\)\)/g);
  const files = Object.values(fonts).map(family =>
    path.join('android/app', assets, `fonts/${family}.ttf`),
  );
  assert.deepEqual(missing(files), []);
});

test("Firebase's Gradle plugins are the versions that its library asks for", () => {
  const wanted = readJson(
    '../node_modules/@react-native-firebase/app/package.json',
  ).sdkVersions.android;
  assert.deepEqual(
    captures(readScript('android/build.gradle'), /"com\.google\..+:([\d.]+)"/g),
    [wanted.gmsGoogleServicesGradle, wanted.firebaseCrashlyticsGradle],
  );
});
