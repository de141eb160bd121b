/**
 * Generates the native projects of the Expo project in the working directory, and tests their
 * manifests. Needs no network, Xcode or Android SDK.
 */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { test } from 'node:test';

import type Plist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';

const require = createRequire(import.meta.url);
// An `import` of this CommonJS package yields its exports object, contrary to its types.
const { default: plist } = require('@expo/plist') as { default: typeof Plist };
const { Manifest, Scheme } = configPlugins.AndroidConfig;

/** A copy, because prebuild edits package.json. It is as deep as the original, for relative paths. */
const PROJECT_DIRECTORY = resolve('../../dist/prebuild');
const PROJECT_FILES = ['app.json', 'package.json', 'notification-icon.png'];
const PURPOSE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function generateNativeProjects(): void {
  rmSync(PROJECT_DIRECTORY, { recursive: true, force: true });
  for (const name of PROJECT_FILES) cpSync(name, join(PROJECT_DIRECTORY, name));

  const template = require.resolve('expo/template.tgz');
  execFileSync('expo', ['prebuild', PROJECT_DIRECTORY, '--no-install', '--template', template]);
}

function readIosFile(path: string): string {
  return readFileSync(join(PROJECT_DIRECTORY, 'ios/ColdChainFreight', path), 'utf8');
}

generateNativeProjects();
const infoPlist = plist.parse(readIosFile('Info.plist')) as Record<string, unknown>;
const androidManifest = await Manifest.readAndroidManifestAsync(
  join(PROJECT_DIRECTORY, 'android/app/src/main/AndroidManifest.xml'),
);

function listAndroidPermissions({ isBlocked }: { isBlocked: boolean }): string[] {
  return (androidManifest.manifest['uses-permission'] ?? [])
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isBlocked)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();
}

await test("iOS declares Expo's scene delegate", () => {
  assert.match(JSON.stringify(infoPlist.UIApplicationSceneManifest), /"EXExpoAppSceneDelegate"/);
});

await test('the iOS app delegate leaves starting React Native to the scene delegate', () => {
  assert.match(readIosFile('AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(readIosFile('AppDelegate.swift'), /startReactNative/);
});

await test('iOS launches with the splash screen', () => {
  assert.equal(infoPlist.UILaunchStoryboardName, 'SplashScreen');
});

await test('iOS declares only the expected purpose strings', () => {
  const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(keys.sort(), PURPOSE_KEYS);
});

for (const key of PURPOSE_KEYS) {
  await test(`${key} has English text that is not the plugin's default`, () => {
    assert.match(String(infoPlist[key]), /^[A-Z][^$]+\.$/);
  });

  await test(`${key} has Chinese text`, () => {
    const strings = readIosFile('Supporting/zh-Hans.lproj/InfoPlist.strings');
    assert.match(strings, new RegExp(`${key}"? = "\\p{Script=Han}`, 'u'));
  });
}

await test('iOS opens coldchain:// links', () => {
  assert.match(JSON.stringify(infoPlist.CFBundleURLTypes), /"coldchain"/);
});

await test('Android opens coldchain:// links', () => {
  assert.deepEqual(Scheme.getSchemesFromManifest(androidManifest), ['coldchain']);
});

await test('iOS offers the app for an .xlsx file', () => {
  assert.match(JSON.stringify(infoPlist.CFBundleDocumentTypes), /spreadsheetml\.sheet"/);
});

await test('Android offers the app for an .xlsx file', () => {
  const filters = Manifest.getMainActivityOrThrow(androidManifest)['intent-filter'];
  assert.match(JSON.stringify(filters), /"android:mimeType":"[^"]+spreadsheetml\.sheet"/);
});

await test('Android delivers a link to the running activity', () => {
  const { $: attributes } = Manifest.getMainActivityOrThrow(androidManifest);
  assert.equal(attributes['android:launchMode'], 'singleTask');
});

await test('Android requests only the expected permissions', () => {
  assert.deepEqual(listAndroidPermissions({ isBlocked: false }), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
});

await test('Android blocks the unused permissions that libraries declare', () => {
  assert.deepEqual(listAndroidPermissions({ isBlocked: true }), [
    'FOREGROUND_SERVICE',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'SYSTEM_ALERT_WINDOW',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

await test('Android backup is off', () => {
  const { $: attributes } = Manifest.getMainApplicationOrThrow(androidManifest);
  assert.equal(attributes['android:allowBackup'], 'false');
});
