import type { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';

import germanLocale from '../../assets/locales/de.json';
import englishLocale from '../../assets/locales/en.json';
import { dependencies } from '../../package.json';
import { runExpo } from './runExpo';

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_CALENDAR',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WRITE_CALENDAR',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

interface NativeFiles {
  ios: { infoPlist: Record<string, unknown>; entitlements: object };
  android: {
    manifest: AndroidConfig.Manifest.AndroidManifest;
    gradleProperties: { key?: string; value?: string }[];
  };
}

function checkIosConfig({ infoPlist, entitlements }: NativeFiles['ios']): void {
  // expo-dev-client removes its local network entry from release builds.
  const usageEntries = Object.entries(infoPlist).filter(
    ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );
  assert.deepEqual(Object.fromEntries(usageEntries), englishLocale.ios);
  for (const locale of [englishLocale, germanLocale])
    assert.deepEqual(Object.keys(locale.ios).sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, false);
  assert.deepEqual(entitlements, {});
}

/** Gradle merges these into the app's manifest. Maven dependencies can add more, which only a build shows. */
function listLibraryPermissions(): string[] {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(
        /<uses-permission\s[^>]*android:name="([^"]+)"/g,
      ),
    ])
    .flatMap((match) => match[1] ?? []);
}

function checkAndroidConfig({
  manifest: { manifest },
  gradleProperties,
}: NativeFiles['android']): void {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission'] ?? []) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.equal(manifest.application?.[0]?.$['android:allowBackup'], 'true');
  assert.equal(
    gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB')?.value,
    '512',
  );
}

/** Checks the Info.plist, Android manifest and Gradle properties that the config plugins generate. */
export function checkNativeConfig(): void {
  const config = JSON.parse(runExpo(['config', '--type=introspect', '--json'])) as {
    _internal: { modResults: NativeFiles };
  };
  checkIosConfig(config._internal.modResults.ios);
  checkAndroidConfig(config._internal.modResults.android);
  console.log('Info.plist and Android manifest: permissions, storage and backup settings match');
}
