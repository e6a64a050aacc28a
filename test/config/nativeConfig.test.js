import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

function introspectConfig(variant) {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', APP_VARIANT: variant };
  const config = JSON.parse(execFileSync(process.execPath, args, { cwd: ROOT_DIRECTORY, env, encoding: 'utf8' }));
  const { android, ios } = config._internal.modResults;
  return { config, manifest: android.manifest.manifest, infoPlist: ios.infoPlist };
}

/** Gradle merges the manifests of the native dependencies into the app's. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => path.join(ROOT_DIRECTORY, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .flatMap((manifestPath) => fs.readFileSync(manifestPath, 'utf8').match(/android\.permission\.\w+/g) ?? []);
}

function listMergedPermissions(manifest) {
  const entries = manifest['uses-permission'].map((entry) => entry.$);
  const names = new Set([...entries.map((entry) => entry['android:name']), ...listLibraryPermissions()]);
  entries.filter((entry) => entry['tools:node'] === 'remove').forEach((entry) => names.delete(entry['android:name']));
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

describe('the default configuration', () => {
  let release;
  beforeAll(() => {
    release = introspectConfig('');
  });

  test('keeps only the Android permissions for photos and haptics', () => {
    expect(listMergedPermissions(release.manifest)).toEqual([
      'CAMERA',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('turns off Android cloud backup', () => {
    expect(release.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('has iOS usage strings for the camera and the library only', () => {
    const usageKeys = Object.keys(release.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });

  test.each([
    ['en', /photo/],
    ['ja', /写真/],
  ])('translates the iOS usage strings into %s', (locale, expectedText) => {
    expect(release.config.locales[locale].ios).toEqual({
      NSCameraUsageDescription: expect.stringMatching(expectedText),
      NSPhotoLibraryUsageDescription: expect.stringMatching(expectedText),
    });
  });
});

test('the development configuration can reach Metro', () => {
  expect(listMergedPermissions(introspectConfig('development').manifest)).toContain('INTERNET');
});
