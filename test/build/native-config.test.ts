import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST = 'ios/TastingJournal/Info.plist';
const ENTITLEMENTS = 'ios/TastingJournal/TastingJournal.entitlements';
const PRIVACY_MANIFEST = 'ios/TastingJournal/PrivacyInfo.xcprivacy';

let projectDirectory;

// Prebuild generates text files and images from the template inside the expo package. It needs no SDK.
beforeAll(async () => {
  projectDirectory = mkdtempSync(join(tmpdir(), 'native-config-'));
  for (const path of PREBUILD_INPUTS) cpSync(path, join(projectDirectory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  await promisify(execFile)(resolve('node_modules/.bin/expo'), ['prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}, 180_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

function readGeneratedFile(path) {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

function listPlistKeys(path) {
  return [...readGeneratedFile(path).matchAll(/<key>(.+?)<\/key>/g)].map(([, key]) => key);
}

function parsePermissions(manifest) {
  return [...manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g)].map(
    ([element, name]) => ({
      name,
      isBlocked: element.includes('tools:node="remove"'),
    }),
  );
}

function readLibraryManifests() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .map((packagePath) => join(packagePath, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .map((path) => readFileSync(path, 'utf8'));
}

/** Merges as Gradle does: every manifest's permissions, except those that are blocked. */
function listMergedPermissions() {
  const permissions = [readGeneratedFile(ANDROID_MANIFEST), ...readLibraryManifests()].flatMap(
    parsePermissions,
  );
  const blockedNames = permissions.filter(({ isBlocked }) => isBlocked).map(({ name }) => name);
  return [...new Set(permissions.map(({ name }) => name))]
    .filter((name) => !blockedNames.includes(name))
    .sort();
}

describe('Android', () => {
  test('requests only the permissions that the app uses', () => {
    expect(listMergedPermissions()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  test.each([
    ['Firebase Messaging', 'com.google.android.c2dm.permission.RECEIVE'],
    ['ShortcutBadger', 'android.permission.READ_APP_BADGE'],
    ['AndroidX Biometric', 'android.permission.USE_BIOMETRIC'],
    ['Install Referrer', 'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'],
  ])('blocks the permission of the Maven library %s', (_library, name) => {
    expect(parsePermissions(readGeneratedFile(ANDROID_MANIFEST))).toContainEqual({ name, isBlocked: true });
  });

  test('does not register with Firebase', () => {
    expect(readGeneratedFile(ANDROID_MANIFEST)).toContain(
      'android:name="firebase_messaging_auto_init_enabled" android:value="false"',
    );
  });
});

describe('iOS', () => {
  test('adopts the scene life cycle, without which a build from Xcode 27 does not launch', () => {
    expect(listPlistKeys(INFO_PLIST)).toContain('UIApplicationSceneManifest');
  });

  test('has permission texts only for picking a photo and saving a shared image', () => {
    const usageKeys = listPlistKeys(INFO_PLIST).filter((key) => key.endsWith('UsageDescription'));
    expect(usageKeys.sort()).toEqual(['NSPhotoLibraryAddUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });

  test('has no background mode', () => {
    expect(listPlistKeys(INFO_PLIST)).not.toContain('UIBackgroundModes');
  });

  test('has no entitlement', () => {
    expect(listPlistKeys(ENTITLEMENTS)).toEqual([]);
  });

  test('declares no tracking', () => {
    expect(readGeneratedFile(PRIVACY_MANIFEST)).toMatch(/<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  });

  test.each(['UserDefaults', 'FileTimestamp', 'DiskSpace', 'SystemBootTime'])(
    'declares its use of the %s APIs',
    (category) => {
      expect(readGeneratedFile(PRIVACY_MANIFEST)).toContain(`NSPrivacyAccessedAPICategory${category}`);
    },
  );
});
