import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#346556';
const APPLICATION_ID = 'app.pinroute';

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
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: BRAND_COLOR },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    'expo-localization',
    'expo-sqlite',
    // Absolute paths, because the dev entry loads this file from another project root.
    `${__dirname}/plugins/withoutPushEntitlement.js`,
    [
      'expo-notifications',
      { icon: `${__dirname}/assets/notification-icon.png`, color: BRAND_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Pinroute imports the contacts that you choose, and changes them only when you write them back.',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Pinroute shows your position on the map, finds contacts nearby and starts routes there.',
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
