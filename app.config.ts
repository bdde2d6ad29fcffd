import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withEntitlementsPlist,
  withGradleProperties,
  type ConfigPlugin,
} from 'expo/config-plugins';

import englishLocale from './assets/locales/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'at.gipfelplus.app';
const BRAND_COLOR = '#12122E';
/** Android's default of 6 MB holds about 7,000 visits of a family; an account allows 200,000 records. */
const STORAGE_SIZE_MEGABYTES = 512;

const config: ExpoConfig = {
  name: 'Gipfelplus',
  slug: 'gipfelplus',
  version,
  scheme: 'gipfelplus',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  locales: { de: './assets/locales/de.json', en: './assets/locales/en.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...englishLocale.ios,
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Declared by libraries or the template, for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    ['expo-calendar', { remindersPermission: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: ['de', 'en'] }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-media-library', { granularPermissions: [] }],
    ['expo-notifications', { icon: './assets/brand/notification-icon.png', color: '#1F6B66' }],
    [
      'expo-splash-screen',
      { image: './assets/brand/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
  ],
};

const withStorageSize: ConfigPlugin = (baseConfig) =>
  withGradleProperties(baseConfig, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_SIZE_MEGABYTES),
    );
    return gradleConfig;
  });

/** expo-notifications adds the push entitlement, which local notifications do not need. */
const withoutPushEntitlement: ConfigPlugin = (baseConfig) =>
  withEntitlementsPlist(baseConfig, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

export default withStorageSize(withoutPushEntitlement(config));
