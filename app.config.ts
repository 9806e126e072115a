// Lets this file import TypeScript modules.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { UNUSED_ANDROID_PERMISSIONS } from './plugins/unusedAndroidPermissions';
import { CATALOGS } from './src/i18n/catalogs';
import { permissions } from './src/i18n/locales/en/permissions';

const BRAND_COLOR = '#346556';
const APPLICATION_ID = 'app.pinroute';

const NATIVE_LOCALE_TAGS: Record<string, string> = { pt: 'pt-BR', zh: 'zh-Hans' };

const locales = Object.fromEntries(
  Object.entries(CATALOGS).map(([language, catalog]) => [
    NATIVE_LOCALE_TAGS[language] ?? language,
    {
      ios: {
        NSCameraUsageDescription: catalog.permissions.camera,
        NSContactsUsageDescription: catalog.permissions.contacts,
        NSLocationWhenInUseUsageDescription: catalog.permissions.location,
        NSPhotoLibraryUsageDescription: catalog.permissions.photos,
      },
    },
  ]),
);

const config: ExpoConfig = {
  name: 'Pinroute',
  slug: 'pinroute',
  scheme: 'pinroute',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  locales,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true, LSApplicationQueriesSchemes: ['tel'] },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: BRAND_COLOR },
    // Without it, Android 12 and later may deliver a reminder after its appointment has begun.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    ['expo-localization', { supportedLocales: { ios: Object.keys(locales) } }],
    'expo-sqlite',
    // Absolute paths, because the dev entry loads this file from another project root.
    `${__dirname}/plugins/withAndroidBackupRules.js`,
    `${__dirname}/plugins/withoutPushEntitlement.js`,
    [
      'expo-notifications',
      { icon: `${__dirname}/assets/notification-icon.png`, color: BRAND_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-contacts',
      {
        contactsPermission: permissions.contacts,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissions.camera,
        photosPermission: permissions.photos,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissions.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
      },
    ],
  ],
};

export default config;
