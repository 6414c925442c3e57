import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { runExpo } from './expo';

const project = await mkdtemp(path.join(tmpdir(), 'pencilled-native-'));
const read = (file) => readFile(path.join(project, file), 'utf8');
const matches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);
let manifest;
let infoPlist;

beforeAll(async () => {
  for (const part of ['app.json', 'package.json', 'assets', 'config', 'locales']) {
    await cp(path.join('app', part), path.join(project, part), { recursive: true });
  }
  await symlink(path.resolve('node_modules'), path.join(project, 'node_modules'), 'junction');
  await runExpo(project, ['prebuild', '--no-install']);
  manifest = await read('android/app/src/main/AndroidManifest.xml');
  infoPlist = await read('ios/Pencilled/Info.plist');
}, 180_000);

afterAll(() => rm(project, { recursive: true }));

test('the Android manifest asks only for these permissions', () => {
  expect(
    matches(manifest, /<uses-permission android:name="android\.permission\.(\w+)"\/>/g),
  ).toEqual([
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_CALENDAR',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_CALENDAR',
  ]);
});

test("libraries' broad permissions are removed on Android", () => {
  expect(matches(manifest, /android\.permission\.(\w+)" tools:node="remove"/g)).toEqual([
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test.each(['density', 'orientation', 'screenLayout', 'screenSize', 'smallestScreenSize'])(
  'a change of %s does not restart the Android activity',
  (change) => {
    expect(matches(manifest, /android:configChanges="(.*?)"/g)[0].split('|')).toContain(change);
  },
);

test.each([
  'android:allowBackup="false"',
  'android:usesCleartextTraffic="false"',
  'android:screenOrientation="unspecified"',
  'android:scheme="pencilled"',
  'android:name="io.sentry.anr.enable" android:value="false"',
])('the Android manifest sets %s', (setting) => {
  expect(manifest).toContain(setting);
});

test.each(['SEND', 'SEND_MULTIPLE'])('Android offers Pencilled for %s of a letter', (action) => {
  const [filter] = matches(
    manifest,
    new RegExp(`action\\.${action}"/>(.*?)</intent-filter>`, 'gs'),
  );

  expect(matches(filter, /mimeType="(.*?)"/g)).toEqual([
    'text/*',
    'image/*',
    'audio/*',
    'application/pdf',
  ]);
});

test('the iOS share extension takes files, pictures, text and links', async () => {
  const plist = await read('ios/PencilledInbox/ShareExtension-Info.plist');

  expect(matches(plist, /NSExtensionActivationSupports([A-Z][a-z]+)/g).sort()).toEqual([
    'File',
    'Image',
    'Text',
    'Web',
  ]);
});

test('iOS allows no clear-text traffic', () => {
  expect(infoPlist).toMatch(/<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
});

test('iOS turns every way', () => {
  expect(new Set(matches(infoPlist, /<string>UIInterfaceOrientation(\w+)/g))).toEqual(
    new Set(['Portrait', 'PortraitUpsideDown', 'LandscapeLeft', 'LandscapeRight']),
  );
});

test('the iOS app is made for iPad too', async () => {
  expect(await read('ios/Pencilled.xcodeproj/project.pbxproj')).toContain(
    'TARGETED_DEVICE_FAMILY = "1,2"',
  );
});

test('an iPad may split its screen', () => {
  expect(infoPlist).toMatch(/<key>UIRequiresFullScreen<\/key>\s*<false\/>/);
});

test("no iOS usage text is a library's default", () => {
  expect(infoPlist).not.toContain('Allow $(PRODUCT_NAME)');
});

test('each iOS usage text has a Russian one', async () => {
  const russian = await read('ios/Pencilled/Supporting/ru.lproj/InfoPlist.strings');
  // The development client adds this one, and takes it out of a release.
  const needed = matches(infoPlist, /<key>(?!NSLocalNetwork)(NS\w+UsageDescription)</g);

  expect(matches(russian, /(NS\w+UsageDescription)/g).sort()).toEqual(needed.sort());
});
